import react from '@vitejs/plugin-react';
import { defineConfig } from 'vite';

export default defineConfig({
  root: import.meta.dirname,
  publicDir: '../../backoffice/public',
  cacheDir: '../../.cache/vite-backoffice',
  plugins: [react()],
});
