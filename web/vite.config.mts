import { readFileSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { fileURLToPath } from 'node:url';
import { gzipSync } from 'node:zlib';
import react from '@vitejs/plugin-react';
import tailwind from 'tailwindcss';
import { defineConfig, type Plugin } from 'vite';
import { VitePWA } from 'vite-plugin-pwa';
import palette from '../src/shared/ui/theme/palette.json' with { type: 'json' };

const fromHere = (path: string): string =>
  fileURLToPath(new URL(path, import.meta.url));

const FOLDERS_WITHOUT_SIDE_EFFECTS = [
  '../core/',
  '../src/features/',
  '../src/shared/',
].map(fromHere);

// React Native libraries ship their browser code as `.web` files.
const extensions = ['.web', ''].flatMap(platform =>
  ['.mjs', '.js', '.ts', '.tsx', '.json'].map(type => platform + type),
);

/** Keeps every screen's code. A new release takes over once the old one's tabs are closed, so no open form is reloaded. */
const serviceWorker = (): Plugin[] =>
  VitePWA({
    injectRegister: 'script-defer',
    workbox: {
      globPatterns: ['**/*.{html,js,css,woff2}', 'favicon.png'],
      maximumFileSizeToCacheInBytes: 8_000_000,
      clientsClaim: true,
    },
    manifest: {
      name: 'Plinthbook',
      short_name: 'Plinthbook',
      theme_color: palette.light.primary,
      background_color: palette.light.page,
      icons: [
        { src: 'icon-192.png', sizes: '192x192' },
        { src: 'icon-512.png', sizes: '512x512' },
        { src: 'icon-maskable-512.png', sizes: '512x512', purpose: 'maskable' },
      ],
    },
  });

/** The server sends a file's `.gz` copy to a browser that takes it. */
const gzippedCopies = (): Plugin => ({
  name: 'gzipped-copies',
  writeBundle({ dir = '' }, bundle) {
    for (const name of Object.keys(bundle)) {
      if (/\.(js|css)$/.test(name)) {
        const file = join(dir, name);
        writeFileSync(`${file}.gz`, gzipSync(readFileSync(file)));
      }
    }
  },
});

export default defineConfig(({ mode }) => {
  const define = {
    __DEV__: String(mode !== 'production'),
    global: 'globalThis',
  };
  // NativeWind publishes JSX in `.js` files.
  const moduleTypes = { '.js': 'jsx' } as const;
  return {
    root: fromHere('.'),
    base: '/app/',
    cacheDir: '../.cache/vite',
    plugins: [
      react({ jsxImportSource: 'nativewind' }),
      serviceWorker(),
      gzippedCopies(),
    ],
    define,
    resolve: {
      alias: { 'react-native': 'react-native-web' },
      extensions,
      mainFields: ['browser', 'module', 'main'],
    },
    optimizeDeps: {
      rolldownOptions: {
        moduleTypes,
        resolve: { extensions },
        transform: { define },
      },
    },
    css: {
      postcss: { plugins: [tailwind(fromHere('../tailwind.config.cjs'))] },
    },
    build: {
      outDir: '../dist/web',
      emptyOutDir: true,
      rolldownOptions: {
        moduleTypes,
        output: {
          // A file for each screen would make hundreds, and each costs a request.
          codeSplitting: {
            groups: [
              { name: 'start', tags: ['$initial'] },
              { name: 'kit', test: /src[\\/]shared|lucide/ },
              { name: id => /features[\\/](\w+)/.exec(id)?.[1] },
            ],
          },
        },
        treeshake: {
          // So an index brings in only what is used from it.
          moduleSideEffects: id =>
            FOLDERS_WITHOUT_SIDE_EFFECTS.some(folder => id.startsWith(folder))
              ? false
              : undefined,
        },
      },
    },
  };
});
