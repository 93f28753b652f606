import { mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join, relative, resolve } from 'node:path';
import { assertNoDevSources } from './devSources';

const outputDirectory = mkdtempSync(join(tmpdir(), 'sorrel-source-map-'));

function writeSourceMap(sources: string[]): string {
  const sourceMapPath = join(outputDirectory, 'index.js.map');
  writeFileSync(sourceMapPath, JSON.stringify({ sources }));
  return sourceMapPath;
}

afterAll(() => rmSync(outputDirectory, { recursive: true }));

it.each([
  ['an absolute', resolve('dev/testLogins.ts')],
  ['a relative', relative(outputDirectory, 'dev/testLogins.ts')],
])('rejects %s path into dev/', (_kind, source) => {
  const sourceMapPath = writeSourceMap([resolve('App.tsx'), source]);

  expect(() => assertNoDevSources(sourceMapPath)).toThrow(
    'includes dev/testLogins.ts',
  );
});

it("accepts a dependency's own dev directory", () => {
  const sourceMapPath = writeSourceMap([
    resolve('node_modules/example/dev/index.js'),
  ]);

  expect(() => assertNoDevSources(sourceMapPath)).not.toThrow();
});
