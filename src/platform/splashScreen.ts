export interface SplashScreen {
  /** The launch screen covers the app until this is called. Idempotent. */
  hideSplashScreen(): Promise<void>;
}
