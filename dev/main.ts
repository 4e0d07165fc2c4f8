import { bankFileRail } from '../server/features/payoutBatches';
import { ACCOUNT_ENDINGS, createBank } from './bank';
import { devBrowserApp } from './browserApp';
import { createClient } from './client';
import { localDatabaseUrl, SetupError } from './localDatabase';
import { startLocalServer } from './localServer';
import { seedSampleOnce } from './sample';
import { SAMPLE_PASSWORD, SAMPLE_PEOPLE, SAMPLE_PIN } from './sample/people';

const API_PORT = process.env.PORT ?? '4000';
const WEB_PORT = Number(process.env.WEB_PORT ?? 5173);

async function main(): Promise<void> {
  const webUrl = `http://127.0.0.1:${WEB_PORT}`;
  const databaseUrl =
    process.env.DATABASE_URL || localDatabaseUrl('plinthbook_dev');
  const payoutRail = { ...bankFileRail };
  const api = await startLocalServer(
    databaseUrl,
    {
      PORT: API_PORT,
      PUBLIC_URL: webUrl,
    },
    { payoutRail },
  );
  await seedSampleOnce(createClient(api.url));
  // Linked only now, so that the sample's payouts keep their dates.
  payoutRail.link = createBank({ answerAfterMs: 4000, silenceMs: 120_000 });

  const { createServer } = await import('vite');
  const web = await createServer(devBrowserApp(api.url, WEB_PORT));
  await web.listen();

  console.log(
    `\nPlinthbook   ${webUrl}/app/\nAPI          ${api.url}\nMail inbox   ${api.url}/inbox\n\nSample logins, all with the password ${SAMPLE_PASSWORD}`,
  );
  for (const [role, { email }] of Object.entries(SAMPLE_PEOPLE)) {
    console.log(`  ${role.padEnd(12)} ${email}`);
  }
  const { refused, silent, byFile } = ACCOUNT_ENDINGS;
  console.log(
    `\nThe admin's payout PIN is ${SAMPLE_PIN}. The local bank pays by itself, unless the account\nnumber ends in ${refused} (refused), ${silent} (silent for a while) or ${byFile} (waits for a batch).`,
  );
}

main().catch(error => {
  console.error(error instanceof SetupError ? error.message : error);
  process.exit(1);
});
