export { JobsScreen as default } from '@/components/jobs/jobs-screen';
export { ScreenError as ErrorBoundary } from '@/components/shell/screen-error';
