import path from 'node:path';
import {defineConfig, transformWithOxc} from 'vite';

const PREVIEW_DIRECTORY = import.meta.dirname;
const BUILD_DIRECTORY = path.resolve(PREVIEW_DIRECTORY, '../../build');

// React Native libraries ship their browser code in .web.js files, and JSX in .js files.
const extensions = ['.web.js', '.mjs', '.js', '.json'];
const moduleTypes = {'.js': 'jsx'};

const projectJsxPlugin = {
  name: 'project-jsx',
  enforce: 'pre',
  transform: {
    filter: {id: {include: /\.js$/, exclude: [/node_modules/, /vite-cache/]}},
    handler: (code, id) => transformWithOxc(code, id, {lang: 'jsx'}),
  },
};

export default defineConfig(() => ({
  root: PREVIEW_DIRECTORY,
  cacheDir: path.join(BUILD_DIRECTORY, 'vite-cache'),
  logLevel: 'error',
  plugins: [projectJsxPlugin],
  define: {
    global: 'globalThis',
    __DEV__: process.env.NODE_ENV !== 'production',
  },
  resolve: {alias: {'react-native': 'react-native-web'}, extensions},
  optimizeDeps: {rolldownOptions: {moduleTypes, resolve: {extensions}}},
  server: {host: '127.0.0.1'},
  build: {
    outDir: path.join(BUILD_DIRECTORY, 'preview'),
    emptyOutDir: true,
    minify: false,
    rolldownOptions: {
      input: path.join(PREVIEW_DIRECTORY, 'phone.html'),
      moduleTypes,
    },
  },
}));
