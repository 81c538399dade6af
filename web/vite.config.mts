import react from '@vitejs/plugin-react';
import { defineConfig } from 'vite';
import { VitePWA } from 'vite-plugin-pwa';
import { gzipPlugin } from './gzipPlugin.mjs';
import { workletsPlugin } from './workletsPlugin.mjs';

/** A `.web` twin wins over the phone's file. */
const extensions = ['.web.tsx', '.web.ts', '.web.js', '.tsx', '.ts', '.mjs', '.js', '.json'];
const LARGEST_CACHED_FILE = 6 * 1024 * 1024;

const offline = VitePWA({
  registerType: 'autoUpdate',
  injectRegister: false,
  workbox: {
    globPatterns: ['**/*.{html,js,mjs,css,ttf,svg,geojson}'],
    maximumFileSizeToCacheInBytes: LARGEST_CACHED_FILE,
    skipWaiting: true,
    clientsClaim: true,
  },
  manifest: {
    name: 'NYC Line Tracker',
    short_name: 'Lines',
    theme_color: '#14161A',
    background_color: '#14161A',
    icons: [
      { src: 'icon-192.png', sizes: '192x192', type: 'image/png' },
      { src: 'icon.svg', sizes: 'any', type: 'image/svg+xml' },
    ],
  },
});

export default defineConfig(({ mode }) => ({
  root: import.meta.dirname,
  base: '/app/',
  plugins: [workletsPlugin(), react(), offline, gzipPlugin()],
  define: { __DEV__: JSON.stringify(mode === 'development'), global: 'globalThis' },
  resolve: { extensions, alias: [{ find: /^react-native$/, replacement: 'react-native-web' }] },
  optimizeDeps: { rolldownOptions: { resolve: { extensions }, plugins: [workletsPlugin()] } },
  build: {
    outDir: '../dist/web',
    emptyOutDir: true,
    chunkSizeWarningLimit: 2500,
    rolldownOptions: {
      checks: { bundlerTimings: false },
      // One character beyond Latin-1 makes the browser hold a whole script at two bytes each.
      output: { minify: { compress: true, mangle: true, codegen: { asciiOnly: true } } },
    },
  },
}));
