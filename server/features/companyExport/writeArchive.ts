import { Readable, Writable } from 'node:stream';
import { Uint8ArrayReader, ZipWriter } from '@zip.js/zip.js';
import { sql } from 'drizzle-orm';
import pLimit from 'p-limit';
import type { CompanyContext, Services } from '../../shared/context';
import { insideCompany, inTransaction } from '../../shared/database/tenancy';
import { photos } from '../photos';
import { recordFiles } from './records';

// An export holds a connection for as long as its download takes.
const inTurn = pLimit(3);

async function addEverything(
  context: CompanyContext,
  zip: ZipWriter<unknown>,
): Promise<void> {
  for (const { fileName, content } of await recordFiles(context)) {
    await zip.add(
      `records/${fileName}`,
      new Response(Readable.from(content, { objectMode: false })).body!,
    );
  }
  for (const { id } of await context.tx
    .select({ id: photos.id })
    .from(photos)) {
    const photo = await context.services.ports.photoStorage.read(
      context,
      id,
      'full',
    );
    await zip.add(`photos/${id}.jpg`, new Uint8ArrayReader(photo), {
      level: 0,
    });
  }
}

/** Writes a zip of the company as it stood at one moment, no faster than `output` takes it. */
export async function writeArchive(
  services: Services,
  companyId: string,
  output: Writable,
): Promise<void> {
  const zip = new ZipWriter(Writable.toWeb(output), { useWebWorkers: false });
  await inTurn(() =>
    inTransaction(services, async context => {
      await context.tx.execute(
        sql`set transaction isolation level repeatable read, read only`,
      );
      await insideCompany(context, companyId, inside =>
        addEverything(inside, zip),
      );
    }),
  );
  await zip.close();
}
