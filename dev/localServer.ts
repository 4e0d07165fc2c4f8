import { startServer, type RunningServer } from '../server/app/startServer';
import { databasePhotoStorage } from '../server/features/photos';
import type { ServerPorts } from '../server/shared/ports';
import { readSettings } from '../server/shared/settings';
import { ensureDatabase, explainSetupFault } from './localDatabase';
import { localEnvironment } from './localEnvironment';
import { timeTravelPorts } from './timeTravel';

/** The real server on loopback, with local stand-ins for its ports. */
export async function startLocalServer(
  databaseUrl: string,
  environment: Record<string, string> = {},
  ports: Partial<ServerPorts> = {},
): Promise<RunningServer> {
  await ensureDatabase(databaseUrl).catch(explainSetupFault);
  const settings = readSettings({
    ...localEnvironment(databaseUrl),
    ...environment,
  });
  return startServer(settings, {
    ...timeTravelPorts(),
    photoStorage: databasePhotoStorage,
    webRoot: 'dist/web',
    ...ports,
  }).catch(explainSetupFault);
}
