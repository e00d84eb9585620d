export { SavedCostsScreen as default } from '@/components/saved-costs/saved-costs-screen';
export { ScreenError as ErrorBoundary } from '@/components/shell/screen-error';
