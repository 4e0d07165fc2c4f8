import { startServer } from './app/startServer';
import { bankFileRail } from './features/payoutBatches';
import { databasePhotoStorage } from './features/photos';
import { httpsTransport } from './shared/http/httpsTransport';
import { scrubError } from './shared/logging';
import { readSettings, SettingsError } from './shared/settings';
import { smtpMailer } from './shared/smtpMailer';

async function main(): Promise<void> {
  const settings = readSettings(process.env);
  const server = await startServer(settings, {
    clock: { now: () => new Date().toISOString() },
    mailer: smtpMailer(settings),
    transport: httpsTransport(settings),
    photoStorage: databasePhotoStorage,
    payoutRail: bankFileRail,
    webRoot: 'dist/web',
  });
  for (const signal of ['SIGINT', 'SIGTERM']) {
    process.once(signal, () => void server.stop());
  }
}

main().catch((error: Error) => {
  console.error(
    error instanceof SettingsError ? error.message : scrubError(error).stack,
  );
  process.exit(1);
});
