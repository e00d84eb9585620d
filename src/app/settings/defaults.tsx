export { DefaultsScreen as default } from '@/components/business/defaults-screen';
export { ScreenError as ErrorBoundary } from '@/components/shell/screen-error';
