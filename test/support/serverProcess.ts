import { SetupError } from '../../dev/localDatabase';
import { startLocalServer } from '../../dev/localServer';

const [databaseUrl, webRoot, environment] = process.argv.slice(2);

process.once('disconnect', () => process.exit());

startLocalServer(databaseUrl, JSON.parse(environment), { webRoot }).then(
  ({ stop: _, ...addresses }) => process.send(addresses),
  error => {
    console.error(error instanceof SetupError ? error.message : error);
    process.exit(1);
  },
);
