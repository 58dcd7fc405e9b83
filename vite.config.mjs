import { defineConfig } from 'vite';

const extensions = ['.web.jsx', '.web.js', '.web.mjs', '.jsx', '.js', '.mjs', '.json'];

export default defineConfig(({ mode }) => ({
  root: 'web',
  base: './',
  define: { global: 'globalThis', __DEV__: String(mode !== 'production') },
  resolve: { alias: { 'react-native': 'react-native-web' }, extensions },
  optimizeDeps: { rolldownOptions: { resolve: { extensions } } },
  // One script, so that nothing is left to fetch once the page has loaded.
  build: {
    outDir: '../dist',
    emptyOutDir: true,
    chunkSizeWarningLimit: 1200,
    rolldownOptions: { checks: { moduleLevelDirective: false } },
  },
}));
