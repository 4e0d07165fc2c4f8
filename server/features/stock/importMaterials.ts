import Big from 'big.js';
import { v7 as newId } from 'uuid';
import {
  materialImportApi,
  type ImportedMaterial,
} from '../../../core/contracts/materials';
import { refuseFutureDay, type Day } from '../../../core/domain/calendar';
import { lineAmount, totalOf } from '../../../core/domain/money';
import { Refusal } from '../../../core/domain/refusal';
import type { MemberContext } from '../../shared/context';
import { insertMany } from '../../shared/database/bulk';
import { handle, type Route } from '../../shared/http/route';
import { previewStore } from '../../shared/sheets/previews';
import { findProject, refuseIfClosed, todayOn } from '../projects';
import { identityOf, knownMaterials } from './materialNames';
import { postMovements } from './postMovements';
import { readMaterialSheet } from './readMaterialSheet';
import { materials } from './tables';

const previews = previewStore<ImportedMaterial>('materials');

async function addMaterials(
  context: MemberContext,
  projectId: string,
  items: ImportedMaterial[],
  asOn?: Day | null,
): Promise<void> {
  const project = await findProject(context, projectId, 'lock');
  const today = todayOn(context, project);
  const date = asOn ?? today;
  refuseIfClosed(project, context.now);
  refuseFutureDay(date, today);
  const known = await knownMaterials(context, projectId);
  const repeated = items.find(item => known.has(identityOf(item)));
  if (repeated) {
    throw new Refusal('materialAddedSince', {
      params: { name: repeated.name },
    });
  }
  const added = items.map(item => ({ ...item, projectId, id: newId() }));
  await insertMany(context, materials, added);
  await postMovements(
    context,
    added
      .filter(({ qty }) => Big(qty).gt(0))
      .map(({ id, qty, rate }) => ({
        id: newId(),
        materialId: id,
        kind: 'receive',
        purpose: 'opening',
        qty,
        rate,
        date,
        capturedAt: context.now,
      })),
  );
}

export const importRoutes: Route[] = [
  handle(
    materialImportApi.preview,
    async (context, { projectId, file, options }) => {
      const { currency } = context;
      await findProject(context, projectId);
      const bytes = await file.bytes();
      const reading = await readMaterialSheet(
        bytes,
        options,
        await knownMaterials(context, projectId),
      );
      return {
        ...(await previews.save(context, {
          ...reading,
          bytes,
          targetId: projectId,
        })),
        total: totalOf(
          reading.items.map(({ qty, rate }) => lineAmount(qty, rate, currency)),
          currency,
        ),
      };
    },
  ),
  handle(materialImportApi.commit, (context, input) =>
    previews.commit(context, input, (projectId, items) =>
      addMaterials(context, projectId, items, input.date),
    ),
  ),
];
