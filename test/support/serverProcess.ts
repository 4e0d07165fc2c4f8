import { SetupError } from '../../dev/localDatabase';
import { startLocalServer } from '../../dev/localServer';

const [databaseUrl, webRoot] = process.argv.slice(2);

process.once('disconnect', () => process.exit());

startLocalServer(databaseUrl, {}, { webRoot }).then(
  ({ stop: _, ...addresses }) => process.send(addresses),
  error => {
    console.error(error instanceof SetupError ? error.message : error);
    process.exit(1);
  },
);
