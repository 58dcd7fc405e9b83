import { defineConfig } from 'vite';
import { VitePWA } from 'vite-plugin-pwa';

const extensions = ['.web.jsx', '.web.js', '.web.mjs', '.jsx', '.js', '.mjs', '.json'];

// A bundle runs a required module at its first use. The dev server has no `require`, so imports it.
const requireAsImport = {
  name: 'require-as-import',
  apply: 'serve',
  transform: {
    filter: { id: { exclude: /node_modules/ }, code: "require('." },
    handler(source) {
      const paths = [];
      const code = source.replace(
        /require\(('\.[^']+')\)/g,
        (_, path) => `required${paths.push(path)}`,
      );
      const imports = paths.map((path, index) => `import * as required${index + 1} from ${path};`);
      return { code: `${code}\n${imports.join('')}`, map: null };
    },
  },
  enforce: 'pre',
};

const icon = side => ({ src: `icon-${side}.png`, sizes: `${side}x${side}`, type: 'image/png' });

// An update is fetched whole in the background, and shows at the next start. No page is ever reloaded.
const installable = VitePWA({
  injectRegister: 'inline',
  workbox: { globPatterns: ['**/*.{html,js,woff2,png}'], skipWaiting: true, clientsClaim: true },
  manifest: {
    name: 'Lathe Calc',
    short_name: 'Lathe Calc',
    description: 'Offline calculator for CNC lathe work',
    theme_color: '#FFFFFF',
    background_color: '#ECEFF0',
    icons: [icon(192), icon(512), { ...icon(512), purpose: 'maskable' }],
  },
});

export default defineConfig(({ mode }) => ({
  root: 'web',
  base: './',
  plugins: [requireAsImport, installable],
  define: { global: 'globalThis', __DEV__: String(mode !== 'production') },
  resolve: { alias: { 'react-native': 'react-native-web' }, extensions },
  optimizeDeps: { rolldownOptions: { resolve: { extensions } } },
  // One script, so that an open page has nothing left to fetch when an update replaces the files.
  build: {
    outDir: '../dist',
    emptyOutDir: true,
    chunkSizeWarningLimit: 1200,
    rolldownOptions: { checks: { moduleLevelDirective: false } },
  },
}));
