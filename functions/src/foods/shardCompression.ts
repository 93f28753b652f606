import { gunzipSync, gzipSync } from 'node:zlib';

export function compressShard(lines: string[]): Buffer {
  return gzipSync(lines.join('\n'));
}

export function decompressShard(gzippedLines: Uint8Array): string[] {
  return gunzipSync(gzippedLines).toString('utf8').split('\n');
}
