export { InsightsScreen as default } from '@/components/insights/insights-screen';
export { ScreenError as ErrorBoundary } from '@/components/shell/screen-error';
