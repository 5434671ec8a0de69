import path from 'node:path';
import {rnw} from 'vite-plugin-rnw';

// Babel is slow, and only these hold the animations that need its plugin.
const HAS_WORKLETS =
  /src\/screens|reanimated|worklets|gesture-handler|bottom-sheet/;
const babel = file => ({
  plugins: HAS_WORKLETS.test(file) ? ['react-native-worklets/plugin'] : [],
});

/** The preview reaches the API under /api, so the server needs no CORS for it. */
export const previewConfig = ({apiUrl}) => ({
  configFile: false,
  root: import.meta.dirname,
  cacheDir: path.join(import.meta.dirname, '../../node_modules/.vite'),
  logLevel: 'error',
  plugins: [rnw({babel})],
  server: {
    host: '127.0.0.1',
    strictPort: true,
    proxy: {'/api': {target: apiUrl, rewrite: url => url.slice('/api'.length)}},
  },
});
