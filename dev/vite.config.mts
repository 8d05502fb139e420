import { transformAsync } from '@babel/core';
import { defineConfig, type Plugin, type Rolldown } from 'vite';

const SOURCE_EXTENSIONS = ['.tsx', '.ts', '.mjs', '.js', '.jsx'];

// The `.web.*` files are the libraries' own browser implementations.
const RESOLVED_EXTENSIONS = [
  ...SOURCE_EXTENSIONS.map(extension => `.web${extension}`),
  ...SOURCE_EXTENSIONS,
  '.json',
];

const WORKLET_PACKAGE_PATTERN =
  /react-native-(reanimated|worklets|gesture-handler|keyboard-controller)|@gorhom.bottom-sheet/;

/** Runs the Babel plugin that records each worklet's closure, as Metro does for the phones. */
function compileWorklets(pathPattern: RegExp, codePattern: RegExp): Plugin {
  return {
    name: 'compile-worklets',
    transform: {
      filter: { id: { include: pathPattern, exclude: /\.json$/ }, code: codePattern },
      async handler(code, filename) {
        const result = await transformAsync(code, {
          filename,
          babelrc: false,
          configFile: false,
          sourceMaps: true,
          parserOpts: { plugins: ['jsx'] },
          plugins: [['react-native-worklets/plugin', { omitNativeOnlyData: true }]],
        });
        return { code: result?.code ?? code, map: result?.map };
      },
    },
  };
}

const LIBRARY_OPTIONS = {
  moduleTypes: { '.js': 'jsx' },
  resolve: { extensions: RESOLVED_EXTENSIONS },
  plugins: [compileWorklets(WORKLET_PACKAGE_PATTERN, /worklet|animated|useDerivedValue/i)],
} satisfies Rolldown.RolldownOptions;

export default defineConfig({
  root: import.meta.dirname,
  server: { host: '127.0.0.1', port: 5173, strictPort: true },
  define: { __DEV__: 'true', global: 'globalThis' },
  plugins: [compileWorklets(/\.tsx?$/, WORKLET_PACKAGE_PATTERN)],
  oxc: { jsx: { runtime: 'automatic' } },
  resolve: {
    alias: [{ find: /^react-native$/, replacement: 'react-native-web' }],
    extensions: RESOLVED_EXTENSIONS,
    // Vite's default adds `jsnext:main`, which loads a second moment that has no locales.
    mainFields: ['browser', 'module'],
  },
  optimizeDeps: {
    include: ['react/jsx-runtime', 'react/jsx-dev-runtime'],
    rolldownOptions: LIBRARY_OPTIONS,
  },
  // The minifier rewrites `light-dark()` into a form that ignores an inline `color-scheme`.
  build: { cssMinify: false, rolldownOptions: LIBRARY_OPTIONS },
});
