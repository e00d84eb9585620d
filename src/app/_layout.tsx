export { RootLayout as default } from '@/components/shell/root-layout';
export { ScreenError as ErrorBoundary } from '@/components/shell/screen-error';

/** Puts the tabs beneath a screen that a link opens, so that Back leads to Jobs. */
export const unstable_settings = { anchor: '(tabs)' };
