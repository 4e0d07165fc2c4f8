import { tsImport } from 'tsx/esm/api';

export default async function startServer() {
  const { startSharedServer } = await tsImport(
    './testServer.ts',
    import.meta.url,
  );
  global.stopSharedServer = await startSharedServer();
}
