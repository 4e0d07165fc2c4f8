import { resolve } from 'node:path';
import { startSharedServer, TEST_WEB_ROOT } from './testServer';

export default async function buildAndServe() {
  const { build } = await import('vite');
  await build({
    configFile: 'web/vite.config.mts',
    logLevel: 'error',
    build: { outDir: resolve(TEST_WEB_ROOT) },
  });
  return startSharedServer();
}
