import path from 'node:path';

import { transformAsync } from '@babel/core';
import { defineConfig, type Plugin } from 'vite';

/** Libraries ship their own browser implementations under these extensions. */
const EXTENSIONS = ['.mjs', '.js', '.ts', '.tsx', '.json'];
const RESOLVED_EXTENSIONS = [...EXTENSIONS.map((extension) => `.web${extension}`), ...EXTENSIONS];

const ENTRY_PAGES = ['index.html', 'app.html'].map((page) => path.join(import.meta.dirname, page));

/** Applies the Babel transform that Metro applies to Reanimated and gesture callbacks. */
const workletsPlugin: Plugin = {
  name: 'worklets',
  transform: {
    filter: {
      id: /(apps\/mobile\/src|react-native-(gesture-handler|keyboard-controller))\/.*\.[jt]sx?$/,
      code: /worklet|reanimated|gesture-handler/,
    },
    async handler(source, filename) {
      const result = await transformAsync(source, {
        filename,
        babelrc: false,
        configFile: false,
        sourceMaps: true,
        parserOpts: { plugins: ['jsx', 'typescript'] },
        plugins: ['react-native-worklets/plugin'],
      });
      return { code: result?.code ?? source, map: result?.map };
    },
  },
};

export default defineConfig(({ mode }) => {
  const define = {
    __DEV__: String(mode === 'development'),
    global: 'globalThis',
    'process.env.JEST_WORKER_ID': 'undefined',
  };

  return {
    root: import.meta.dirname,
    publicDir: '../assets',
    appType: 'mpa',
    clearScreen: false,
    define,
    plugins: [workletsPlugin],
    oxc: { jsx: { runtime: 'automatic' } },
    resolve: {
      alias: [{ find: /^react-native$/, replacement: 'react-native-web' }],
      extensions: RESOLVED_EXTENSIONS,
    },
    optimizeDeps: {
      rolldownOptions: {
        plugins: [workletsPlugin],
        resolve: { extensions: RESOLVED_EXTENSIONS },
        transform: { define },
      },
    },
    build: {
      outDir: 'build',

      reportCompressedSize: false,
      chunkSizeWarningLimit: Infinity,
      rolldownOptions: { input: ENTRY_PAGES },
    },
    server: {
      proxy: {
        '/api': {
          target: `http://127.0.0.1:${process.env.PORT ?? 3000}`,
          rewrite: (url) => url.replace(/^\/api/, ''),
        },
      },
    },
  };
});
