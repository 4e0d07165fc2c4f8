import { materialApi, materialImportApi } from '../../core/contracts/materials';
import { daysAgo } from '../support/company';
import { csv, workbook } from '../support/sheetFiles';
import { newStore } from '../support/stock';

const preview = ({ admin, projectId }, content) =>
  admin.call(materialImportApi.preview, {
    projectId,
    file: new File([content], 'stock'),
  });

test('materials come in with their opening stock, and no pile is added twice', async () => {
  const store = await newStore();
  const { admin, projectId, move } = store;
  const { id, total, problems } = await preview(
    store,
    csv(
      'Material,Unit,Reorder level,Opening stock,Rate',
      'TMT bars,kg,500,"1,200.5",52',
      'Binding wire,kg,20,,',
      'Sand,m3,10,18,',
      'CEMENT,Bags,50,10,360',
      'TMT  bars,kg,500,7,52',
      'Bricks,nos,100,a few,8',
    ),
  );
  expect(total).toBe('62426.00');
  expect(problems.map(({ row, outcome }) => `${row} ${outcome}`)).toEqual([
    '4 doubtful',
    '5 skipped',
    '6 skipped',
    '7 skipped',
  ]);

  await admin.call(materialImportApi.commit, {
    id,
    skipProblems: true,
    date: daysAgo(3),
  });
  const { items } = await admin.call(materialApi.list, { projectId });
  expect(items).toMatchObject([
    { name: 'Binding wire', onHand: '0', reorderLevel: '20' },
    { name: 'Cement', onHand: '0' },
    { name: 'Sand', onHand: '18', stockValue: '0.00' },
    { name: 'TMT bars', onHand: '1200.5', stockValue: '62426.00' },
  ]);
  expect(
    await move('issue', '10', { materialId: items[3].id, date: daysAgo(2) }),
  ).toMatchObject({ value: '520.00' });
});

test('a stock register opens with its closing balance', async () => {
  const register = await workbook({
    Store: [
      ['Stock register, December'],
      [
        'Sl no',
        'Item',
        'UOM',
        'Opening stock',
        'Received',
        'Issued',
        'Closing stock',
        'Stock value',
      ],
      [1, 'AAC blocks', 'nos', 100, 900, 600, 400, 28800],
      [2, 'Tiles', 'boxes', 5, 60, 45, 20, 17200],
      ['Total', null, null, null, null, null, null, 46000],
    ],
  });
  expect(await preview(await newStore(), register)).toMatchObject({
    problems: [{ code: 'columnRepeated', outcome: 'doubtful' }],
    items: [
      { name: 'AAC blocks', qty: '400', rate: '72', reorderLevel: '0' },
      { name: 'Tiles', qty: '20', rate: '860' },
    ],
  });
});

test('a minimum level is never taken for stock', async () => {
  const { items } = await preview(
    await newStore(),
    csv('Name,Unit,Min. Stock', 'Sand,m3,10'),
  );
  expect(items).toMatchObject([{ qty: '0', reorderLevel: '10' }]);
});

test('a material added since the preview stops the import', async () => {
  const store = await newStore();
  const { id } = await preview(store, csv('Material,Unit', 'Sand,m3'));
  await store.addMaterial({ name: 'Sand', unit: 'm3' });
  expect(
    await store.admin.refused(materialImportApi.commit, { id }),
  ).toMatchObject({ code: 'materialAddedSince' });
});
