import { convertAppUrlToPath } from '@/lib/links/app-url';

/** The router decodes the query of a full URL twice, which cuts a search for "A&B" at the "&". */
export function redirectSystemPath({ path }: { path: string }): string {
  return convertAppUrlToPath(path) ?? path;
}
