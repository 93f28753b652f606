import { transformAsync } from '@babel/core';
import react from '@vitejs/plugin-react';
import { defaultClientConditions, defineConfig, type Plugin } from 'vite';

// Libraries ship their browser code as .web.* files. The app has none.
const EXTENSIONS = [
  '.web.tsx',
  '.web.ts',
  '.web.js',
  '.tsx',
  '.ts',
  '.mjs',
  '.js',
  '.json',
];

const WORKLET_SOURCE_PATTERN =
  /'worklet'|react-native-(reanimated|worklets|gesture-handler|keyboard-controller)/;

/** Reanimated reads an animation's dependencies from the closure that this Babel plugin records. */
function createWorkletsPlugin(): Plugin {
  return {
    name: 'worklets',
    enforce: 'pre',
    transform: {
      filter: {
        id: { include: /\.tsx?$/, exclude: /node_modules/ },
        code: WORKLET_SOURCE_PATTERN,
      },
      async handler(code, filename) {
        const result = await transformAsync(code, {
          filename,
          configFile: false,
          parserOpts: { plugins: ['typescript', 'jsx'] },
          plugins: ['react-native-worklets/plugin'],
          sourceMaps: true,
        });
        return { code: result?.code ?? code, map: result?.map };
      },
    },
  };
}

export default defineConfig(({ mode }) => ({
  root: import.meta.dirname,
  cacheDir: '../../.cache/vite-preview',
  plugins: [createWorkletsPlugin(), react()],
  define: { __DEV__: mode === 'development', global: 'globalThis' },
  resolve: {
    alias: { 'react-native': 'react-native-web' },
    // Selects the Firebase builds that Metro selects. Auth's is CommonJS, so
    // Vite finds its exports only through the `require` entry of firebase/auth.
    conditions: ['react-native', 'require', ...defaultClientConditions],
    extensions: EXTENSIONS,
  },
  optimizeDeps: { rolldownOptions: { resolve: { extensions: EXTENSIONS } } },
}));
