import { autoBindSteps, loadFeature } from 'jest-cucumber';
import { progressKind } from '../../core/contracts/progress';
import { stockApi, stockTxnKind } from '../../core/contracts/stock';
import { daysAgo, today } from '../support/company';
import { newStore } from '../support/stock';
import { queued, sync } from '../support/sync';

autoBindSteps(
  [loadFeature('test/features/stock.feature')],
  [
    ({ given, when, then }) => {
      let store, answers;
      const sendIssue = qty =>
        store.admin.send(stockApi.record, store.entry('issue', qty));
      const queuedIssue = qty =>
        queued(stockTxnKind, store.entry('issue', qty));

      given(
        /^a material with a reorder level of (\d+)$/,
        async reorderLevel => {
          store = await newStore({ reorderLevel });
        },
      );
      when(/^(\d+) is (receive|issue)d (\d+) days ago$/, (qty, kind, days) =>
        store.move(kind, qty, { date: daysAgo(days) }),
      );
      when(/^(\d+) is accepted and (\d+) rejected$/, (qty, rejectedQty) =>
        store.move('receive', qty, { rejectedQty }),
      );
      when(/^(\d+) is issued directly and through an outbox at once$/, qty =>
        Promise.all([sendIssue(qty), sync(store.admin, [queuedIssue(qty)])]),
      );
      when(/^(\d+) issues of (\d+) are sent at once$/, async (length, qty) => {
        answers = await Promise.all(
          Array.from({ length }, () => sendIssue(qty)),
        );
      });
      when(
        /^an outbox with issues of (\d+) and (\d+) and a progress entry is sent twice$/,
        async (first, second) => {
          const item = await store.addBoqItem();
          const outbox = [
            queuedIssue(first),
            queuedIssue(second),
            queued(progressKind, {
              boqItemId: item.id,
              qty: '25',
              date: today(),
            }),
          ];
          answers = [
            await sync(store.admin, outbox),
            await sync(store.admin, outbox),
          ];
        },
      );

      then(
        /^an issue of (\d+) dated (\d+) days ago is blocked$/,
        async (qty, days) =>
          expect(
            await store.refusedMove('issue', qty, { date: daysAgo(days) }),
          ).toMatchObject({
            status: 422,
            detail: expect.stringMatching(/^Insufficient stock/),
          }),
      );
      then(/^(\d+) is on hand$/, async onHand =>
        expect(await store.stock()).toMatchObject({ onHand }),
      );
      then(/^(\d+) of them pass and the rest are refused$/, passed =>
        expect(answers.map(({ status }) => status).sort()).toEqual(
          answers.map((_, at) => (at < passed ? 201 : 422)),
        ),
      );
      then(/^both answers are "(.+)"$/, statuses =>
        expect(
          answers.map(results =>
            results.map(({ status }) => status).join(', '),
          ),
        ).toEqual([statuses, statuses]),
      );
    },
  ],
);
