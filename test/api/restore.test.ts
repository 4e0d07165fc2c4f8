import { readdirSync, readFileSync } from 'node:fs';
import { gunzipSync } from 'node:zlib';
import { accountApi } from '../../core/contracts/accounts';
import { advanceApi } from '../../core/contracts/advances';
import { ledgerAuditApi } from '../../core/contracts/ledgerAudit';
import { dropDatabase, ensureDatabase } from '../../dev/localDatabase';
import { builtServers } from '../support/builtServers';
import { newCompany, PASSWORD, today, visitor } from '../support/company';
import { runSql } from '../support/database';
import { newPhone, switchOffPhones } from '../support/outbox/phone';
import { driftedSums } from '../support/runningSums';
import { forkServer, newDatabaseUrl } from '../support/testServer';

const releases = readdirSync('test/formats', { withFileTypes: true })
  .filter(entry => entry.isDirectory())
  .map(({ name }) => name);

afterEach(switchOffPhones);

describe('a database that a restore has left without its rights', () => {
  const { databaseUrl, start } = builtServers();

  test('gets them back at the next start, and no more', async () => {
    const { addParty } = await newCompany({ client: (await start()).visitor });
    const [{ tenant }] = await runSql(
      `select quote_ident(user || '_tenant') as tenant`,
    );
    await runSql(
      `revoke all on parties from ${tenant}; grant execute on function enqueue_job to public`,
      [],
      databaseUrl,
    );
    await expect(addParty()).rejects.toThrow('500');

    await start();
    await addParty();
    expect(
      await runSql(
        `select has_function_privilege('public', 'enqueue_job'::regproc, 'execute') as "isOpen"`,
        [],
        databaseUrl,
      ),
    ).toEqual([{ isOpen: false }]);
  });
});

for (const release of releases) {
  describe(`what release ${release} saved`, () => {
    const databaseUrl = newDatabaseUrl();
    let server;
    const read = name => readFileSync(`test/formats/${release}/${name}`);

    beforeAll(async () => {
      await ensureDatabase(databaseUrl);
      const dump = String(gunzipSync(read('dump.sql.gz')));
      // Only psql knows these commands.
      await runSql(dump.replace(/^\\(un)?restrict .*/gm, ''), [], databaseUrl);
      server = await forkServer(databaseUrl);
      process.env.TEST_SERVER_URL = server.url;
    }, 180_000);

    afterAll(async () => {
      await server?.kill();
      await dropDatabase(databaseUrl);
    });

    test('restores into an empty database, reads, takes a posting and passes the audit', async () => {
      const { email, head, reads } = JSON.parse(read('company.json'));
      const admin = visitor().as(
        await visitor().call(accountApi.signIn, { email, password: PASSWORD }),
      );
      for (const path of reads) {
        const response = await fetch(admin.url + path, {
          headers: admin.headers,
        });
        await response.text();
        // A record may have expired since, such as a photo that nothing shows.
        expect(`${response.status} ${path}`).toMatch(/^(200|404)/);
      }

      for (const { id } of await runSql(
        'select id from companies',
        [],
        databaseUrl,
      )) {
        expect(await driftedSums(id, databaseUrl)).toEqual([]);
      }

      const {
        items: [{ projectId, partyId }],
      } = await admin.call(advanceApi.list, {});
      await admin.call(advanceApi.give, {
        projectId,
        partyId,
        amount: '1',
        date: today(),
      });
      expect(await admin.call(ledgerAuditApi.run, head)).toMatchObject({
        ok: true,
        checked: head.seq + 1,
      });
    }, 180_000);

    test('has an outbox that today’s app sends in full', async () => {
      const { email, storage } = JSON.parse(read('outbox.json'));
      const phone = await newPhone({ user: { email } });
      await phone.storage.setMany(storage);
      await phone.start();
      await phone.sendAll();

      const ids = Object.values(storage).map(item => JSON.parse(item).id);
      expect(phone.setAside()).toEqual([]);
      expect(
        await runSql(
          'select from sync_receipts where id = any($1) and problem is null',
          [ids],
          databaseUrl,
        ),
      ).toHaveLength(ids.length);
    });
  });
}
