import { startServer, type RunningServer } from '../server/app/startServer';
import { bankFileRail } from '../server/features/payoutBatches';
import { databasePhotoStorage } from '../server/features/photos';
import type { ServerPorts } from '../server/shared/ports';
import { readSettings } from '../server/shared/settings';
import { smtpMailer } from '../server/shared/smtpMailer';
import { withInbox } from './inboxPage';
import { ensureDatabase, explainSetupFault } from './localDatabase';
import { localEnvironment } from './localEnvironment';
import { startMailbox } from './mailbox';
import { timeTravelPorts } from './timeTravel';

/** The real server on loopback, with local stand-ins for its ports. */
export async function startLocalServer(
  databaseUrl: string,
  environment: Record<string, string> = {},
  ports: Partial<ServerPorts> = {},
): Promise<RunningServer & { smtpUrl: string }> {
  await ensureDatabase(databaseUrl).catch(explainSetupFault);
  const mailbox = await startMailbox();
  const settings = readSettings({
    ...localEnvironment(databaseUrl, mailbox.smtpUrl),
    ...environment,
  });
  const { clock, transport } = timeTravelPorts();
  const server = await startServer(settings, {
    clock,
    mailer: smtpMailer(settings),
    transport: options => withInbox(transport(options), mailbox),
    photoStorage: databasePhotoStorage,
    payoutRail: bankFileRail,
    webRoot: 'dist/web',
    ...ports,
  }).catch(explainSetupFault);
  return {
    ...server,
    smtpUrl: mailbox.smtpUrl,
    stop: () => server.stop().then(mailbox.stop),
  };
}
