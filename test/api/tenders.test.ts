import { projectApi } from '../../core/contracts/projects';
import { tenderApi } from '../../core/contracts/tenders';
import { workOrderApi } from '../../core/contracts/workOrders';
import { openFile } from '../../server/shared/sheets/openFile';
import { textOf } from '../../server/shared/sheets/grid';
import { newBilling } from '../support/bills';
import { csv } from '../support/sheetFiles';
import { openTender } from '../support/tenders';

let site, admin, tender, id;
beforeAll(async () => {
  site = await newBilling();
  ({ admin } = site);
});
beforeEach(async () => {
  tender = await openTender(site);
  ({ id } = tender);
});

test('bids compare by line and in total, and one with a gap is never the lowest', async () => {
  await tender.bid('Dear', '48', '8');
  await tender.bid('Partial', '40');
  await tender.bid('Keen', '44', '9');
  const { bids, lines, ...totals } = await tender.read();
  expect(totals).toMatchObject({
    boqTotal: '7000.00',
    lowestByLine: '5600.00',
    itemCount: 2,
    bidCount: 3,
  });
  expect(bids).toMatchObject([
    {
      partyName: 'Keen',
      total: '6200.00',
      rank: 1,
      margin: '800.00',
      marginPct: '11.43',
    },
    { partyName: 'Dear', total: '6400.00', rank: 2, aboveLowest: '200.00' },
    {
      partyName: 'Partial',
      total: '4000.00',
      rank: null,
      unpricedCount: 1,
      marginPct: '20',
    },
  ]);
  expect(lines.map(line => line.offers.map(offer => offer?.isLowest))).toEqual([
    [false, false, true],
    [false, true, undefined],
  ]);
});

test('of two awards at once, one makes the order, and the bids are then fixed', async () => {
  const partyId = await tender.bid('Keen', '44', '9');
  const answers = await Promise.all(
    [1, 2].map(() => admin.send(tenderApi.award, { id, partyId })),
  );
  expect(answers.map(answer => answer.status).sort()).toEqual([200, 409]);
  const { workOrderId } = await tender.read();
  expect(
    (await admin.call(workOrderApi.list, { partyId })).items,
  ).toMatchObject([
    {
      id: workOrderId,
      state: 'approved',
      amount: '6200.00',
      title: 'Structure',
    },
  ]);
  expect(
    await admin.refused(tenderApi.putBid, {
      id,
      partyId,
      rates: tender.ratesOf('1'),
    }),
  ).toMatchObject({ status: 409, current: { state: 'awarded' } });
});

test('an award needs the total that was seen, and a reason unless it is the lowest', async () => {
  await tender.bid('Keen', '44', '9');
  const award = { id, partyId: await tender.bid('Partial', '40') };
  expect(
    (await admin.refused(tenderApi.award, { ...award, total: '3900' })).status,
  ).toBe(409);
  expect((await admin.refused(tenderApi.award, award)).code).toBe(
    'awardNeedsReason',
  );
  const { workOrderId } = await admin.call(tenderApi.award, {
    ...award,
    total: '4000',
    reason: 'Can start now',
  });
  expect(
    (await admin.call(workOrderApi.read, { id: workOrderId })).lines,
  ).toMatchObject([{ code: 'C1', qty: '100', rate: '40' }]);
});

test('an award can be undone until its order is billed', async () => {
  const partyId = await tender.bid('Keen', '44', '9');
  await admin.call(tenderApi.award, { id, partyId });
  expect(await admin.call(tenderApi.reopen, { id })).toMatchObject({
    state: 'open',
    bidCount: 1,
  });
  expect((await admin.call(workOrderApi.list, { partyId })).items).toEqual([]);
  const { workOrderId } = await admin.call(tenderApi.award, { id, partyId });
  await site.log(tender.lines[0].boqItemId, '5', { partyId });
  await site.draft({ partyId, workOrderId });
  expect((await admin.refused(tenderApi.reopen, { id })).code).toBe(
    'awardIsInUse',
  );
});

test('an edit keeps the rates of the items that stay', async () => {
  const partyId = await tender.bid('Keen', '44', '9');
  const { bids } = await admin.call(tenderApi.update, {
    id,
    lines: [{ ...tender.lines[1], qty: '10' }],
  });
  expect(bids).toMatchObject([{ total: '90.00', rank: 1 }]);
  expect(
    (
      await admin.refused(tenderApi.putBid, {
        id,
        partyId,
        rates: tender.ratesOf('1', '1'),
      })
    ).code,
  ).toBe('itemNotTendered');
});

test('another project’s items can’t be tendered', async () => {
  const other = await admin.call(projectApi.create, site.project);
  expect(
    (
      await admin.refused(tenderApi.create, {
        projectId: other.id,
        title: 'Stray',
        lines: tender.lines,
      })
    ).status,
  ).toBe(404);
});

test('the bid form holds the items and no rate', async () => {
  await tender.bid('Keen', '44', '9');
  const form = await admin.send(tenderApi.form, { id });
  const [{ rows }] = await openFile(new Uint8Array(await form.arrayBuffer()));
  expect(rows.map(row => row.filter(Boolean).map(textOf).join())).toEqual([
    'Code,Description,Unit,Quantity,Rate',
    'C1,Concrete,m³,100',
    'P1,Plaster,m²,200',
  ]);
});

describe('importing a bid', () => {
  const preview = (lines, fields = {}) =>
    admin.call(tenderApi.previewBid, {
      tenderId: id,
      partyId: site.partyId,
      file: new File([csv(...lines)], 'bid.csv'),
      ...fields,
    });
  const problemsOf = ({ problems }) =>
    problems.map(({ row, outcome, code }) => `${row} ${outcome} ${code}`);

  test('each rate column of one sheet can be a bid of its own', async () => {
    const sheet = [
      'Item,Description,Qty,Unit price,Total,Unit price,Total',
      'P1,Plaster,200,9,1800,8,1600',
      'C1,Concrete,100,44,4400,48,4800',
      'X9,Fencing,1,5,5,6,6',
      'Total,,,,6205,,6406',
    ];
    for (const rate of ['D', 'F']) {
      const partyId = (await site.addParty({ name: rate })).id;
      const read = await preview(sheet, {
        partyId,
        options: { columns: { rate } },
      });
      await admin.call(tenderApi.commitBid, { id: read.id });
    }
    expect((await tender.read()).bids).toMatchObject([
      { partyName: 'D', total: '6200.00' },
      { partyName: 'F', total: '6400.00' },
    ]);
  });

  test.each([
    ['codes', ['Code,Rate', 'p1,9', 'C1,44']],
    ['descriptions', ['Description;Rate', 'PLASTER ;9,00', 'Concrete;44,00']],
  ])('%s and rates are enough', async (_, sheet) => {
    expect(await preview(sheet)).toMatchObject({
      total: '6200.00',
      unpricedCount: 0,
      problems: [],
    });
  });

  test('what differs from the tender is pointed out', async () => {
    const header = 'Code,Description,Unit,Qty,Rate';
    expect(
      problemsOf(
        await preview([
          header,
          'C1,Concrete,cft,100,44',
          'P1,Plaster,m²,250,9',
        ]),
      ),
    ).toEqual(['2 doubtful bidUnitDiffers', '3 doubtful bidQtyDiffers']);
    expect(
      problemsOf(
        await preview([
          header,
          'C1,Ready mix,m³,100,44',
          'P1,Plaster,m²,200,0',
        ]),
      ),
    ).toEqual(['2 doubtful bidRowGuessed', '3 doubtful bidRowUnpriced']);
  });

  test('two rates for one item are both left out, and it keeps the rate it had', async () => {
    const partyId = await tender.bid('Keen', '44', '9');
    const read = await preview(['Code,Rate', 'C1,40', 'C1,41', 'P1,7'], {
      partyId,
    });
    expect(problemsOf(read)).toEqual([
      '2 skipped bidRowUnmatched',
      '3 skipped bidRowUnmatched',
    ]);
    expect(
      (await admin.refused(tenderApi.commitBid, { id: read.id })).code,
    ).toBe('importSkipsRows');
    await admin.call(tenderApi.commitBid, { id: read.id, skipProblems: true });
    expect((await tender.read()).bids).toMatchObject([{ total: '5800.00' }]);
  });
});
