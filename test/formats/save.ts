import { execFileSync } from 'node:child_process';
import { mkdirSync, writeFileSync } from 'node:fs';
import { gzipSync } from 'node:zlib';
import { ledgerAuditApi } from '../../core/contracts/ledgerAudit';
import { encodeRequest } from '../../core/contracts/request';
import { newPhone, noSignal } from '../support/outbox/phone';
import { newSite } from '../support/outbox/site';
import { findRights } from '../support/rights/discover';
import { prepare } from '../support/rights/walk';
import { newWorld } from '../support/rights/world';
import { startSharedServer } from '../support/testServer';
import { addWorker } from '../support/workforce';

/** A company in which every operation has been tried once, so that nearly every table has rows. */
async function fillCompany() {
  const world = await newWorld('Keeper');
  const reads = [];
  for (const row of await findRights()) {
    // The rows are written for a company each. In one, a few get in each other's way.
    const good =
      row.who.includes('admin') &&
      (await prepare(row, world, 'admin').catch(() => null));
    if (good && row.operation.method === 'GET') {
      reads.push(encodeRequest(row.operation, good.input).url);
    } else if (good) {
      await (await world.admin.send(row.operation, good.input)).text();
    }
  }
  const { url, headers, user } = world.admin;
  const goodReads = [];
  for (const path of new Set(reads)) {
    const response = await fetch(url + path, { headers });
    await response.text();
    goodReads.push(...(response.ok ? [path] : []));
  }
  const { seq, hash } = await world.admin.call(ledgerAuditApi.seal, {});
  return { email: user.email, head: { seq, hash }, reads: goodReads };
}

async function fillOutbox() {
  const site = await newSite();
  const phone = await newPhone(site.admin, site.projectId);
  phone.signal = noSignal;
  const worker = await addWorker(site.admin, site.projectId, {
    kind: 'piece',
    dailyWage: undefined,
    pieceRate: '40',
  });
  await phone.queue('attendance', ...(await site.marks(2)));
  await phone.queue('progress', site.progress('25'));
  await phone.queue('fieldNote', site.note());
  await phone.queue(
    'stockTxn',
    site.entry('receive', '10'),
    site.entry('issue', '4'),
  );
  await phone.queue('pieceWork', site.progress('3', { workerId: worker.id }));
  phone.kill();
  const keys = await phone.storage.getAllKeys();
  return {
    email: site.admin.user.email,
    storage: await phone.storage.getMany(
      keys.filter(key => key.startsWith('outbox:')),
    ),
  };
}

const folder = `test/formats/${process.env.npm_package_version}`;
const stop = await startSharedServer();
try {
  const files = { company: await fillCompany(), outbox: await fillOutbox() };
  // As plain INSERTs, the tests can restore it with no PostgreSQL tools.
  const dump = execFileSync(
    'pg_dump',
    [
      '--no-owner',
      '--no-privileges',
      '--rows-per-insert=100',
      process.env.TEST_DATABASE_URL,
    ],
    { maxBuffer: Infinity },
  );
  mkdirSync(folder, { recursive: true });
  writeFileSync(`${folder}/dump.sql.gz`, gzipSync(dump));
  for (const [name, content] of Object.entries(files)) {
    writeFileSync(
      `${folder}/${name}.json`,
      `${JSON.stringify(content, null, 2)}\n`,
    );
  }
  execFileSync('npx', ['prettier', '--write', folder]);
  console.log(`Saved ${folder}`);
} finally {
  await stop();
}
process.exit();
