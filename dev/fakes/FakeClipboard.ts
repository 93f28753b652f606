import type { Clipboard } from '../../src/platform/clipboard';

export class FakeClipboard implements Clipboard {
  copiedText: string | null = null;

  copyText(text: string): void {
    this.copiedText = text;
  }
}
