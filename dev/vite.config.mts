import { defineConfig } from 'vite';
import { createWorkletsPlugin } from './createWorkletsPlugin.mts';

/** Libraries ship their browser implementations as .web files. */
const EXTENSIONS = ['.web.tsx', '.web.ts', '.web.js', '.tsx', '.ts', '.mjs', '.js', '.json'];

export default defineConfig(({ mode }) => {
  const define = { __DEV__: String(mode === 'development'), global: 'globalThis' };
  const moduleTypes = { '.js': 'jsx' } as const;

  return {
    root: import.meta.dirname,
    define,
    plugins: [createWorkletsPlugin()],
    // JSON.parse reads the catalog several times faster than a JavaScript literal is compiled.
    json: { stringify: true, namedExports: false },
    oxc: { jsx: { runtime: 'automatic' } },
    resolve: { alias: { 'react-native': 'react-native-web' }, extensions: EXTENSIONS },
    optimizeDeps: {
      rolldownOptions: {
        moduleTypes,
        resolve: { extensions: EXTENSIONS },
        transform: { define, jsx: { runtime: 'automatic' } },
        plugins: [createWorkletsPlugin()],
      },
    },
    build: {
      outDir: '../build/preview',
      emptyOutDir: true,
      chunkSizeWarningLimit: Infinity,
      rolldownOptions: { moduleTypes },
    },
    server: { host: '127.0.0.1' },
    preview: { host: '127.0.0.1' },
  };
});
