import type { LinkOpener } from '../../src/platform/linkOpener';

export class FakeLinkOpener implements LinkOpener {
  readonly openedUrls: string[] = [];
  settingsOpenCount = 0;

  async openUrl(url: string): Promise<void> {
    this.openedUrls.push(url);
  }

  async openSettings(): Promise<void> {
    this.settingsOpenCount += 1;
  }
}
