export { BusinessDetailsScreen as default } from '@/components/business/business-details-screen';
export { ScreenError as ErrorBoundary } from '@/components/shell/screen-error';
