import { startServer } from './app/startServer';
import { bankFileRail } from './features/payoutBatches';
import { databasePhotoStorage } from './features/photos';
import { httpsTransport } from './shared/http/httpsTransport';
import { scrubError } from './shared/logging';
import { readSettings, SettingsError } from './shared/settings';
import { smtpMailer } from './shared/smtpMailer';

const LONGEST_DRAIN_MS = 25_000;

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
  // The listeners stay, since under npm one Ctrl-C arrives twice.
  await new Promise(stop => process.on('SIGINT', stop).on('SIGTERM', stop));
  setTimeout(() => {
    console.error('Stopped before all calls and jobs had finished');
    process.exit(1);
  }, LONGEST_DRAIN_MS).unref();
  await server.stop();
}

main().catch((error: Error) => {
  console.error(
    error instanceof SettingsError ? error.message : scrubError(error).stack,
  );
  process.exit(1);
});
