const path = require('node:path');
const { transformSync } = require('esbuild');

const LOADERS = { '.js': 'js', '.mjs': 'js', '.ts': 'ts', '.tsx': 'tsx' };

// Unlike babel-jest, this transformer does not hoist jest.mock calls.
module.exports = {
  process(sourceText, sourcePath) {
    const { code, map } = transformSync(sourceText, {
      loader: LOADERS[path.extname(sourcePath)],
      format: 'cjs',
      target: 'node20',
      jsx: 'automatic',
      supported: { 'dynamic-import': false },
      sourcefile: sourcePath,
      sourcemap: true,
    });
    return { code, map };
  },
};
