export interface Application {
  version: string;
  hideSplashScreen(): void;
  /** Restarts the JavaScript runtime and its native modules. */
  reloadApp(): Promise<void>;
  /** Opens this app's page in the system settings. */
  openSystemSettings(): Promise<void>;
  /** Reports each move to the foreground or background. Returns the unsubscribe function. */
  subscribeToForeground(listener: (isForeground: boolean) => void): () => void;
}
