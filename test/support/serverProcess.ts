import { SetupError } from '../../dev/localDatabase';
import { startLocalServer } from '../../dev/localServer';
import { railTo } from './bank';

const [databaseUrl, webRoot, environment] = process.argv.slice(2);

process.once('disconnect', () => process.exit());

const { BANK_URL, ...settings } = JSON.parse(environment);

startLocalServer(databaseUrl, settings, {
  webRoot,
  ...(BANK_URL && { payoutRail: railTo(BANK_URL) }),
}).then(
  ({ stop: _, ...addresses }) => process.send(addresses),
  error => {
    console.error(error instanceof SetupError ? error.message : error);
    process.exit(1);
  },
);
