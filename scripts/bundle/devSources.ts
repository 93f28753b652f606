import { readFileSync } from 'node:fs';
import { dirname, relative, resolve, sep } from 'node:path';
import * as v from 'valibot';

const sourceMapSchema = v.object({ sources: v.array(v.string()) });

/** Throws when the source map lists a file in this project's dev/ directory. */
export function assertNoDevSources(sourceMapPath: string): void {
  const sourceMap: unknown = JSON.parse(readFileSync(sourceMapPath, 'utf8'));
  const devPaths = v
    .parse(sourceMapSchema, sourceMap)
    .sources.map(source =>
      relative('.', resolve(dirname(sourceMapPath), source)),
    )
    .filter(path => path.startsWith(`dev${sep}`));
  if (devPaths.length > 0) {
    throw new Error(`${sourceMapPath} includes ${devPaths.join(', ')}`);
  }
}
