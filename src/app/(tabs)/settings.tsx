export { SettingsScreen as default } from '@/components/settings/settings-screen';
export { ScreenError as ErrorBoundary } from '@/components/shell/screen-error';
