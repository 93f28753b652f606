import { mkdirSync, writeFileSync } from 'node:fs';
import { collectNotices } from './collectNotices';

mkdirSync('src/generated', { recursive: true });
writeFileSync(
  'src/generated/libraryNotices.json',
  JSON.stringify(collectNotices(process.cwd())),
);
