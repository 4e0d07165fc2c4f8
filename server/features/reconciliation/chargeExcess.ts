import Big from 'big.js';
import type {
  OutputOf,
  ParsedInputOf,
} from '../../../core/contracts/operation';
import type { reconciliationApi } from '../../../core/contracts/reconciliation';
import { Refusal } from '../../../core/domain/refusal';
import type { MemberContext } from '../../shared/context';
import { findOwned, one } from '../../shared/database/records';
import { draftDebitNote } from '../debitNotes';
import { parties } from '../parties';
import { materials } from '../stock';
import { reconcile } from './reconcile';
import { excessCharges } from './tables';

type Charge = typeof reconciliationApi.chargeExcess;

/** The material's lock makes two taps take turns, so the second finds nothing left. */
export async function chargeExcess(
  context: MemberContext,
  { materialId, partyId }: ParsedInputOf<Charge>,
): Promise<OutputOf<Charge>> {
  const { projectId, name, unit } = await findOwned(
    context,
    materials,
    materialId,
    'lock',
  );
  await findOwned(context, parties, partyId);
  const { contractors } = await one(
    reconcile(context, { projectId, onlyMaterialId: materialId }),
  );
  const use = contractors.find(each => each.partyId === partyId);
  if (!use || Big(use.chargeableCost).eq(0)) {
    throw new Refusal('noExcessToCharge');
  }
  const { chargeableQty: qty, chargeableCost: amount } = use;
  const debitNote = await draftDebitNote(context, {
    projectId,
    partyId,
    amount,
    reason: context.t('reconciliation.debitReason', {
      material: name,
      qty,
      unit,
    }),
  });
  const charge = await one(
    context.tx
      .insert(excessCharges)
      .values({ materialId, partyId, qty, debitNoteId: debitNote.id })
      .returning(),
  );
  return { ...charge, amount };
}
