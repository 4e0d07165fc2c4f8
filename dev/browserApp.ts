import { resolve } from 'node:path';
import type { InlineConfig } from 'vite';

/** Vite's settings for the browser app with its dev entry, in front of an API. */
export const devBrowserApp = (apiUrl: string, port: number): InlineConfig => ({
  configFile: 'web/vite.config.mts',
  root: resolve('dev/app'),
  publicDir: resolve('web/public'),
  cacheDir: resolve('.cache/vite'),
  server: {
    host: '127.0.0.1',
    port,
    strictPort: true,
    proxy: { '^/(?!app/)': apiUrl },
  },
});
