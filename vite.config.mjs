import { defineConfig } from 'vite';
import { VitePWA } from 'vite-plugin-pwa';

const extensions = ['.web.jsx', '.web.js', '.web.mjs', '.jsx', '.js', '.mjs', '.json'];

// What comes after Home is fetched at once, though run later: the network may be gone by then.
const preloadEveryScript = {
  name: 'preload-every-script',
  apply: 'build',
  transformIndexHtml: (html, { bundle }) =>
    Object.keys(bundle)
      .filter(file => file.endsWith('.js') && !html.includes(file))
      .map(file => ({
        tag: 'link',
        injectTo: 'head',
        attrs: { rel: 'modulepreload', crossorigin: true, href: `./${file}` },
      })),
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
  plugins: [preloadEveryScript, installable],
  define: { global: 'globalThis', __DEV__: String(mode !== 'production') },
  resolve: { alias: { 'react-native': 'react-native-web' }, extensions },
  optimizeDeps: { rolldownOptions: { resolve: { extensions } } },
  build: {
    outDir: '../dist',
    emptyOutDir: true,
    modulePreload: { polyfill: false },
    chunkSizeWarningLimit: 1200,
    rolldownOptions: { checks: { moduleLevelDirective: false } },
  },
}));
