import Big from 'big.js';
import fc from 'fast-check';
import { attendanceApi } from '../../core/contracts/attendance';
import { incentiveApi } from '../../core/contracts/incentives';
import { payrollApi } from '../../core/contracts/payroll';
import { pieceWorkApi } from '../../core/contracts/pieceWork';
import { workerApi } from '../../core/contracts/workers';
import { day, ON_PIECE_RATE } from './payroll';

export const LAST_DAY = 6;
const SHARE_OF_DAY = { present: 1, half: 0.5, absent: 0 };

export const total = values =>
  values.reduce((sum, value) => sum.plus(value), Big(0));

const dayNumber = fc.integer({ min: 1, max: LAST_DAY });
const WEIGHTS = {
  mark: 9,
  piece: 3,
  reward: 1,
  rate: 2,
  advance: 2,
  run: 4,
  draft: 1,
  approve: 1,
  offset: 2,
};

export const anyStep = digits =>
  fc.record({
    action: fc.noBias(
      fc.constantFrom(
        ...Object.entries(WEIGHTS).flatMap(([action, weight]) =>
          Array(weight).fill(action),
        ),
      ),
    ),
    who: fc.nat(2),
    on: dayNumber,
    until: dayNumber,
    status: fc.constantFrom('present', 'present', 'half', 'absent'),
    qty: fc.constantFrom('0', '1', '2.5', '3.333'),
    rate: fc
      .integer({ min: 300_000, max: 999_999 })
      .map(units => Big(units).div(1000).toFixed()),
    amount: fc
      .integer({ min: 100 * 10 ** digits, max: 1500 * 10 ** digits })
      .map(units =>
        Big(units)
          .div(10 ** digits)
          .toFixed(),
      ),
    recoveryPct: fc.constantFrom(null, null, '12.5', '60'),
  });

/** Two workers on the muster and one on a piece rate. It does each step on the server, and keeps its own books of what they earn. */
export async function newWageModel(site) {
  const { admin } = site;
  const boqItemId = (await site.addBoqItem()).id;
  const crew = [
    await site.hire(),
    await site.hire(),
    await site.hire(ON_PIECE_RATE),
  ].map(worker => ({
    ...worker,
    rates: { 0: worker.dailyWage ?? worker.pieceRate },
    marks: {},
    pieces: {},
    rewards: {},
    advances: [],
  }));
  const drafts = [];
  const runIds = [];

  async function approve({ id }) {
    const answer = await admin.send(payrollApi.approve, { id });
    const { state, code } = await answer.json();
    expect(state ?? code).toMatch(/^(approved|payrollStale|payrollEmpty)$/);
    if (answer.ok) {
      runIds.push(id);
    }
  }

  async function linesOf(worker) {
    const runs = await Promise.all(
      runIds.map(id => admin.call(payrollApi.read, { id })),
    );
    return runs
      .flatMap(run => run.lines)
      .filter(line => line.workerId === worker.id && !line.isOffset);
  }

  const preview = ({ on, until }) =>
    site.preview(Math.min(on, until), Math.max(on, until));

  const actions = {
    async mark(worker, { on, status, qty }) {
      const fields = { status, otHours: status === 'absent' ? '0' : qty };
      const known = worker.marks[on];
      const { id } = await (known
        ? admin.call(attendanceApi.edit, { id: known.id, ...fields })
        : site.mark(worker, on, fields));
      worker.marks[on] = { id, ...fields };
    },
    async piece(_, { on, qty }) {
      const { id: workerId, pieces } = crew[2];
      if (pieces[on]) {
        await admin.call(pieceWorkApi.correct, {
          id: pieces[on].id,
          qty,
          reason: 'Mistyped',
        });
        pieces[on].qty = qty;
      } else {
        pieces[on] = await admin.call(pieceWorkApi.log, {
          workerId,
          boqItemId,
          qty: '7.125',
          date: day(on),
        });
      }
    },
    async reward({ id: workerId, rewards }, { on, amount }) {
      if (rewards[on % 2]) {
        await admin.call(incentiveApi.cancel, { id: rewards[on % 2].id });
      }
      rewards[on % 2] = await site.reward({ workerId, amount, date: day(on) });
    },
    async rate(worker, { on, rate }) {
      const field = worker.kind === 'muster' ? 'dailyWage' : 'pieceRate';
      // No two days share a rate, so each change stays a change.
      worker.rates[on] = Big(rate).plus(`0.00000${on}`).toFixed();
      await admin.call(workerApi.update, {
        id: worker.id,
        [field]: worker.rates[on],
        startsOn: day(on),
      });
    },
    async advance(worker, { amount, recoveryPct }) {
      await site.advance(worker, amount, { recoveryPct });
      worker.advances.push(amount);
    },
    run: async (_, step) => approve(await preview(step)),
    draft: async (_, step) => drafts.push(await preview(step)),
    approve: () => Promise.all(drafts.splice(0).map(approve)),
    async offset(worker, { on }) {
      const posted = (await linesOf(worker)).filter(line => line.ledgerEntryId);
      return posted.length > 0 && site.offset(posted[on % posted.length]);
    },
  };

  function earnedBy({ kind, rates, marks, pieces, rewards }) {
    const rateOn = on => rates[on] ?? rateOn(on - 1);
    const units =
      kind === 'muster'
        ? Object.entries(marks).map(([on, mark]) => [
            on,
            Big(mark.otHours).div(8).times(1.5).plus(SHARE_OF_DAY[mark.status]),
          ])
        : Object.entries(pieces).map(([on, piece]) => [on, Big(piece.qty)]);
    return total([
      ...units.map(([on, count]) => count.times(rateOn(on))),
      ...Object.values(rewards).map(reward => reward.amount),
    ]);
  }

  return {
    crew,
    runIds,
    linesOf,
    earnedBy,
    take: step => actions[step.action](crew[step.who], step),
  };
}
