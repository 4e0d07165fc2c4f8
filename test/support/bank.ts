import { once } from 'node:events';
import { createServer } from 'node:http';
import { json } from 'node:stream/consumers';
import { createBank } from '../../dev/bank';
import { bankFileRail } from '../../server/features/payoutBatches';

/** The dev bank, outside the server's process so that it outlives a crash. `transfers` is all that it was sent. */
export async function startBank() {
  const link = createBank({ answerAfterMs: 0, silenceMs: Infinity });
  const server = createServer(async (request, response) => {
    const order = await json(request);
    bank.transfers.push(...order.transfers);
    await bank.beforeAnswer();
    response.end(JSON.stringify(await link.send(order)));
  }).listen(0, '127.0.0.1');
  await once(server, 'listening');
  const bank = {
    url: `http://127.0.0.1:${server.address().port}`,
    transfers: [],
    beforeAnswer: async () => {},
    stop: () => server.close().closeAllConnections(),
  };
  return bank;
}

export const railTo = url => ({
  ...bankFileRail,
  link: {
    isInReach: () => true,
    send: async (order, signal) =>
      (
        await fetch(url, {
          method: 'POST',
          body: JSON.stringify(order),
          signal,
        })
      ).json(),
  },
});
