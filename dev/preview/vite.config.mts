import { transformAsync } from '@babel/core';
import react from '@vitejs/plugin-react';
import { fileURLToPath } from 'node:url';
import { defineConfig, type Plugin } from 'vite';

const previewDirectory = fileURLToPath(new URL('.', import.meta.url));
const projectDirectory = fileURLToPath(new URL('../..', import.meta.url));
const port = Number(process.env.PREVIEW_PORT ?? 5173);

// Libraries ship `.web.*` variants; the project itself has none.
const EXTENSIONS = ['.tsx', '.ts', '.mjs', '.js', '.jsx', '.json'];
const extensions = [...EXTENSIONS.map(name => `.web${name}`), ...EXTENSIONS];
const moduleTypes = { '.js': 'jsx' } as const;

/** Reanimated finds the dependencies of an animated style through its Babel plugin. */
const worklets = (): Plugin => ({
  name: 'worklets',
  enforce: 'pre',
  transform: {
    filter: {
      id: `${projectDirectory}src/**`,
      code: 'react-native-reanimated',
    },
    handler: async (code, filename) => {
      const result = await transformAsync(code, {
        filename,
        configFile: false,
        parserOpts: { plugins: ['jsx', 'typescript'] },
        plugins: ['react-native-worklets/plugin'],
        sourceMaps: true,
      });
      return { code: result?.code ?? code, map: result?.map };
    },
  },
});

export default defineConfig(({ command }) => ({
  root: previewDirectory,
  // One cache per port lets several previews run from one checkout.
  cacheDir: `${projectDirectory}node_modules/.vite/${port}`,
  plugins: [worklets(), react()],
  define: {
    global: 'globalThis',
    __DEV__: command === 'serve',
    'import.meta.env.API_URL': JSON.stringify(
      process.env.API_URL ?? 'http://127.0.0.1:8000',
    ),
  },
  resolve: { alias: { 'react-native': 'react-native-web' }, extensions },
  optimizeDeps: { rolldownOptions: { resolve: { extensions }, moduleTypes } },
  build: { rolldownOptions: { moduleTypes }, chunkSizeWarningLimit: 10_000 },
  server: { host: '127.0.0.1', port, strictPort: true },
  preview: { port },
}));
