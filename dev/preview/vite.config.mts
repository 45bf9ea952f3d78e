import path from 'node:path';

import react from '@vitejs/plugin-react';
import {defineConfig} from 'vite';

import {API_PORT, PREVIEW_PORT} from '../Ports';
import {createPdfPrintPlugin} from './pdfPrintPlugin';

const root = import.meta.dirname;

// Libraries publish their own browser variants as `.web` files, and some publish JSX in `.js`.
const extensions = ['.web.tsx', '.web.ts', '.web.js', '.tsx', '.ts', '.mjs', '.js', '.json'];
const moduleTypes = {'.js': 'jsx', '.png': 'dataurl'} as const;

export default defineConfig(({command}) => ({
  root,
  plugins: [react(), createPdfPrintPlugin()],
  define: {
    __DEV__: JSON.stringify(command === 'serve'),
    global: 'globalThis',
    'import.meta.env.VITE_API_URL': JSON.stringify(`http://127.0.0.1:${API_PORT}`),
  },
  resolve: {alias: {'react-native': 'react-native-web'}, extensions},
  optimizeDeps: {
    // react-native-dropdownalert has a `.tsx` entry that calls `require`, so it needs bundling too.
    extensions: ['.tsx'],
    rolldownOptions: {resolve: {extensions}, moduleTypes},
  },
  server: {port: PREVIEW_PORT, strictPort: true},
  preview: {port: PREVIEW_PORT, strictPort: true},
  build: {
    outDir: path.join(root, '../../.artifacts/preview'),
    emptyOutDir: true,
    chunkSizeWarningLimit: 5000,
    rolldownOptions: {
      input: [path.join(root, 'index.html'), path.join(root, 'app.html')],
      moduleTypes,
    },
  },
}));
