import type { SplashScreen } from '../../src/platform/splashScreen';

export class FakeSplashScreen implements SplashScreen {
  isVisible = true;

  async hideSplashScreen(): Promise<void> {
    this.isVisible = false;
  }
}
