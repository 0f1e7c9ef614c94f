import {transformAsync} from '@babel/core';
import {defineConfig, type Plugin} from 'vite';

// The libraries ship .web.* files; the app's own source has none.
const EXTENSIONS = ['.tsx', '.ts', '.mjs', '.js', '.json'];
const extensions = [
  ...EXTENSIONS.map(extension => `.web${extension}`),
  ...EXTENSIONS,
];

const WORKLET_MODULE_PATTERN =
  /(\/src\/(components|hooks)\/|node_modules\/react-native-(reanimated|worklets|gesture-handler)\/).*\.[jt]sx?$/;
const WORKLET_SOURCE_PATTERN =
  /['"]worklet['"]|react-native-(reanimated|worklets|gesture-handler)/;

function createWorkletsPlugin(): Plugin {
  return {
    name: 'worklets',
    enforce: 'pre',
    transform: {
      filter: {id: WORKLET_MODULE_PATTERN, code: WORKLET_SOURCE_PATTERN},
      async handler(source, filename) {
        const result = await transformAsync(source, {
          filename,
          babelrc: false,
          configFile: false,
          sourceMaps: true,
          parserOpts: {plugins: filename.endsWith('.ts') ? [] : ['jsx']},
          presets: ['@babel/preset-typescript'],
          plugins: [
            ['react-native-worklets/plugin', {omitNativeOnlyData: true}],
          ],
        });
        return {code: result?.code ?? source, map: result?.map};
      },
    },
  };
}

export default defineConfig(({mode}) => {
  const define = {
    __DEV__: JSON.stringify(mode !== 'production'),
    global: 'globalThis',
  };
  return {
    root: import.meta.dirname,
    base: './',
    publicDir: '../assets/audio',
    define,
    plugins: [createWorkletsPlugin()],
    resolve: {
      alias: [{find: /^react-native$/, replacement: 'react-native-web'}],
      extensions,
    },
    optimizeDeps: {
      rolldownOptions: {
        plugins: [createWorkletsPlugin()],
        resolve: {extensions},
        transform: {define},
      },
    },
    server: {host: '127.0.0.1'},
    preview: {host: '127.0.0.1'},
    build: {
      outDir: '../dist/web',
      emptyOutDir: true,
      assetsInlineLimit: 0,
      chunkSizeWarningLimit: 3000,
    },
  };
});
