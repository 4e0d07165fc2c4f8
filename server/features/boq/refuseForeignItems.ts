import { eq } from 'drizzle-orm';
import { notFound } from '../../../core/domain/refusal';
import type { CompanyContext } from '../../shared/context';
import { amongIds, owned } from '../../shared/database/records';
import { boqItems } from './tables';

/** Every line must name an item of this project's BOQ. */
export async function refuseForeignItems(
  context: CompanyContext,
  projectId: string,
  lines: readonly { boqItemId: string }[],
): Promise<void> {
  const ids = [...new Set(lines.map(line => line.boqItemId))];
  const found = await context.tx.$count(
    boqItems,
    owned(
      context,
      boqItems,
      eq(boqItems.projectId, projectId),
      amongIds(boqItems.id, ids),
    ),
  );
  if (found < ids.length) {
    throw notFound();
  }
}
