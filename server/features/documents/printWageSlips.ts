import type { FileAnswer } from '../../../core/contracts/fields';
import type { PayrollLine } from '../../../core/contracts/payroll';
import type { TableLine } from '../../../core/contracts/table';
import { notFound, Refusal } from '../../../core/domain/refusal';
import { lineWorking, type Step } from '../../../core/locales/lineWorking';
import { periodText } from '../../../core/locales/periodText';
import type { MemberContext } from '../../shared/context';
import { readRun } from '../payroll';
import {
  knownFacts,
  letterheadOf,
  signatures,
  warning,
  type Part,
} from './parts';

const toLine = ({ label, sums, amount }: Step): TableLine => ({
  cells: [label, sums?.join('\n') ?? '', amount],
});

/** A page a worker. The whole run's slips leave out pay that was offset. */
export async function printWageSlips(
  context: MemberContext,
  { id, workerId }: { id: string; workerId?: string },
): Promise<FileAnswer> {
  const { t } = context;
  const run = await readRun(context, id);
  const { formats, dayOf, print } = await letterheadOf(context, run.projectId);
  const lines = run.lines.filter(line =>
    workerId ? line.workerId === workerId : !line.isOffset,
  );
  const [first] = lines;
  if (!first) {
    throw workerId ? notFound() : new Refusal('noWageSlips');
  }
  const period = periodText(formats, run);
  const approver =
    run.approvedAt &&
    `${run.approvedByName ?? t('common.deletedUser')}, ${dayOf(run.approvedAt)}`;

  function slipOf(line: PayrollLine): Part[] {
    const { toGross, toNet } = lineWorking(t, formats, line, run);
    return [
      line !== first && { type: 'pageBreak' },
      run.state === 'draft' && warning(t, 'draft'),
      line.isOffset && warning(t, 'cancelled'),
      knownFacts(
        { label: t('workers.worker'), value: line.workerName },
        { label: t('payroll.period'), value: period },
      ),
      {
        type: 'table',
        columns: [
          { label: t('common.description'), kind: 'text' },
          { label: t('bills.working'), kind: 'text' },
          { label: t('common.amount'), kind: 'money' },
        ],
        lines: [
          ...toGross.map(toLine),
          {
            role: 'subtotal',
            label: t('payroll.figures.gross'),
            cells: [null, null, line.gross],
          },
          ...toNet.map(toLine),
          {
            role: 'total',
            label: t('payroll.figures.net'),
            cells: [null, null, line.net],
          },
        ],
      },
      signatures(t, ['accepted', line.workerName], ['approved', approver]),
    ];
  }

  return print({
    title: t('documents.wageSlip'),
    subtitle: [period],
    about: `${workerId ? first.workerName : ''} ${run.from} ${run.to}`,
    parts: lines.flatMap(slipOf),
  });
}
