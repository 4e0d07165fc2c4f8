import Big from 'big.js';
import type { FileAnswer } from '../../../core/contracts/fields';
import type { MemberContext } from '../../shared/context';
import { readDebitNote } from '../debitNotes';
import {
  knownFacts,
  letterheadOf,
  referenceOf,
  signatures,
  STATE_WARNINGS,
  warning,
} from './parts';

export async function printDebitNote(
  context: MemberContext,
  { id }: { id: string },
): Promise<FileAnswer> {
  const { t } = context;
  const note = await readDebitNote(context, id);
  const { dayOf, signerOf, print } = await letterheadOf(
    context,
    note.projectId,
  );
  const number = referenceOf(note);
  const offsets = Big(note.offsetAmount).gt(0)
    ? [{ cells: [t('documents.takenBack'), `-${note.offsetAmount}`] }]
    : [];
  return print({
    title: t('debitNotes.one'),
    subtitle: [t('documents.numbered', { number }), dayOf(note.createdAt)],
    about: `${number} ${note.partyName}`,
    parts: [
      warning(t, STATE_WARNINGS[note.state]),
      knownFacts({ label: t('documents.to'), value: note.partyName }),
      {
        type: 'table',
        columns: [
          { label: t('common.reason'), kind: 'text' },
          { label: t('common.amount'), kind: 'money' },
        ],
        lines: [{ cells: [note.reason, note.amount] }, ...offsets],
      },
      {
        type: 'sum',
        facts: [
          {
            label: t('documents.debited'),
            value: Big(note.amount).minus(note.offsetAmount).toFixed(),
            kind: 'money',
          },
        ],
      },
      note.state === 'posted' && {
        type: 'text',
        text: t('documents.says.debited'),
      },
      signatures(t, ['received', note.partyName], signerOf(note, 'approved')),
    ],
  });
}
