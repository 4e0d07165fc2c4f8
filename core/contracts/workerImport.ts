import * as z from 'zod';
import { id } from './fields';
import { defineOperation } from './operation';
import {
  IMPORT_LIMITS,
  sheetCommit,
  sheetImported,
  sheetPreview,
  sheetUpload,
} from './sheets';
import { MUSTER_KEEPERS, workerFactsSchema } from './workers';

export const workerImportApi = {
  preview: defineOperation({
    summary: 'Read a list of workers from XLSX or CSV, and add nothing yet',
    method: 'POST',
    path: '/worker-imports',
    access: MUSTER_KEEPERS,
    input: sheetUpload.extend({ projectId: id }),
    output: sheetPreview.extend({ items: z.array(workerFactsSchema) }),
    uploadMegabytes: IMPORT_LIMITS.megabytes,
    // Erasing a worker could not find their name in a stored answer.
    ignoresIdempotencyKey: true,
  }),
  commit: defineOperation({
    summary: 'Add a preview’s workers, and any contractors that are new',
    method: 'POST',
    path: '/worker-imports/:id/commit',
    access: MUSTER_KEEPERS,
    input: sheetCommit,
    output: sheetImported,
    changes: ['workers', 'parties'],
  }),
};
