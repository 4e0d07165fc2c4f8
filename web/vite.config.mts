import { fileURLToPath } from 'node:url';
import react from '@vitejs/plugin-react';
import tailwind from 'tailwindcss';
import { defineConfig } from 'vite';

const fromHere = (path: string): string =>
  fileURLToPath(new URL(path, import.meta.url));

// React Native libraries ship their browser code as `.web` files.
const extensions = ['.web', ''].flatMap(platform =>
  ['.mjs', '.js', '.ts', '.tsx', '.json'].map(type => platform + type),
);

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
    plugins: [react({ jsxImportSource: 'nativewind' })],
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
      rolldownOptions: { moduleTypes },
    },
  };
});
