export interface LinkOpener {
  /** Rejects when no installed app handles `url`, e.g. `tel:` on a tablet. */
  openUrl(url: string): Promise<void>;
  /** Opens this app's page in the OS settings. Never rejects. */
  openSettings(): Promise<void>;
}
