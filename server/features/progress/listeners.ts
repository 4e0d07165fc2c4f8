import { progressApi } from '../../../core/contracts/progress';
import type { CompanyContext, Listener } from '../../shared/context';
import { owned } from '../../shared/database/records';
import { on } from '../../shared/events';
import { companyClosed } from '../erasure';
import { showPhotosOf } from '../photos';
import { progressEntries } from './tables';

async function blankFreeText(context: CompanyContext): Promise<void> {
  await context.tx
    .update(progressEntries)
    .set({ reason: null, measurements: null, photoIds: [] })
    .where(owned(context, progressEntries));
}

export const listeners: Listener[] = [
  showPhotosOf('progress', async ({ role }) =>
    progressApi.read.access.includes(role),
  ),
  on(companyClosed, blankFreeText),
];
