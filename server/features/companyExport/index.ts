import { PassThrough } from 'node:stream';
import type { FastifyInstance } from 'fastify';
import { companyExportApi } from '../../../core/contracts/companyExport';
import type { Services } from '../../shared/context';
import { outsideCompany } from '../../shared/database/tenancy';
import { handle } from '../../shared/http/route';
import type { ServerSlice } from '../../shared/slice';
import { proveOwner } from '../accounts';
import { issueTicket, redeemTicket } from './tickets';
import { writeArchive } from './writeArchive';

const ARCHIVE_PATH = '/company-exports/archive';
const LONGEST_STALL_MS = 120_000;

/** No operation, but a link: a browser saves gigabytes straight to disk, with no time limit. */
async function mountDownload(
  app: FastifyInstance,
  services: Services,
): Promise<void> {
  app.get<{ Querystring: { ticket: string } }>(
    ARCHIVE_PATH,
    { exposeHeadRoute: false },
    async (request, reply) => {
      const companyId = await redeemTicket(services, request.query.ticket);
      // A web stream made from this one takes its limit as a count of chunks, so it must be one.
      const archive = new PassThrough({ writableObjectMode: true });
      writeArchive(services, companyId, archive).catch(error =>
        archive.destroy(error),
      );
      reply.raw.setTimeout(LONGEST_STALL_MS);
      const day = services.ports.clock.now().slice(0, 10);
      return reply
        .type('application/zip')
        .header('cache-control', 'no-store')
        .header(
          'content-disposition',
          `attachment; filename="plinthbook-${day}.zip"`,
        )
        .send(archive);
    },
  );
}

export const companyExportSlice: ServerSlice = {
  routes: [
    handle(companyExportApi.create, async (context, proof) => {
      await outsideCompany(context, () => proveOwner(context, proof));
      return { path: `${ARCHIVE_PATH}?ticket=${await issueTicket(context)}` };
    }),
  ],
  extend: mountDownload,
};
