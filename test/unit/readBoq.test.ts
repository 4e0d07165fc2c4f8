import {
  readBoq,
  type BoqReading,
} from '../../server/features/boqImport/readBoq';
import { csv, workbook } from '../support/sheetFiles';

const bill = (...lines: string[]) =>
  readBoq(csv('Code,Description,Unit,Qty,Rate,Amount', ...lines), 'INR');

const findingsOf = ({ findings }: BoqReading) =>
  findings.map(({ row, outcome, code }) => `${row} ${outcome} ${code}`);

test('reads decimal commas and lakhs, and refuses feet and inches', async () => {
  const german = await readBoq(
    csv('Pos;Beschreibung;Einheit;Menge;EP', '1;Beton;m³;12,5;1.480,00'),
    'EUR',
  );
  const indian = await bill(
    '1,Lift,nos,2,"1,23,456.50",',
    `2,Rail,m,"8'4""",90,`,
  );
  expect(german).toMatchObject({ total: '18500.00', findings: [] });
  expect(indian).toMatchObject({
    total: '246913.00',
    items: [{ description: 'Lift' }],
    findings: [
      {
        row: 3,
        outcome: 'skipped',
        code: 'cellNotANumber',
        params: { column: 'D', value: `8'4"` },
      },
    ],
  });
});

test('rounds each line to the currency, then adds', async () => {
  const file = csv('Item,Qty,Rate', 'Nails,1,0.505', 'Screws,1,0.505');
  expect((await readBoq(file, 'USD')).total).toBe('1.02');
  expect((await readBoq(file, 'JPY')).total).toBe('2');
});

test('makes sections of headings, completes sub-items and leaves totals out', async () => {
  const reading = await bill(
    '1,2,3,4,5,6',
    'WATER SUPPLY,,,,,',
    '1,Providing and fixing GI pipes:,,,,',
    ',Note: rates include clamps,,,,',
    'a),15 mm,m,10,70,700',
    'b),25 mm,m,10,110,1100',
    '2,Total station survey,day,1,200,200',
    ',Sub-total,,21,380,2000',
    '3,Taps,,,,',
    '3.1,Bib cock,nos,4,120,480',
    ',Carried to summary,,,INR,2480',
  );
  expect(
    reading.items.map(({ section, description }) => [section, description]),
  ).toEqual([
    ['WATER SUPPLY', '15 mm — Providing and fixing GI pipes:'],
    ['WATER SUPPLY', '25 mm — Providing and fixing GI pipes:'],
    ['WATER SUPPLY', 'Total station survey'],
    ['WATER SUPPLY › Taps', 'Bib cock'],
  ]);
  expect(reading.items.map(({ code }) => code)).toEqual([
    '1 a)',
    '1 b)',
    '2',
    '3.1',
  ]);
  expect(reading.total).toBe('2480.00');
  expect(findingsOf(reading)).toEqual([
    '5 ignored rowIsNote',
    '9 ignored rowIsTotal',
    '12 ignored rowIsTotal',
  ]);
});

test('keeps unpriced and rate-only lines, with blank or repeated codes', async () => {
  const reading = await bill(
    '1,Plaster,m2,40,,0',
    '1,Fan,nos,RO,900,',
    ',Pump,nos,1,500,Rate only',
    ',Cleaning,item,1,Incl,',
    ',Skirting,m,8, - , - ',
  );
  expect(
    reading.items.map(({ code, plannedQty, rate }) => [code, plannedQty, rate]),
  ).toEqual([
    ['1', '40', null],
    ['1', null, '900'],
    ['', null, '500'],
    ['', '1', null],
    ['', '8', null],
  ]);
  expect(reading).toMatchObject({
    pricedItems: 0,
    total: '0.00',
    findings: [],
  });
});

test('doubts what would make the total differ from the file’s', async () => {
  const reading = await bill(
    '1,Site office,,,,5000',
    '2,Plaster,m2,40,10,450',
    '3,Testing,LS,,,800',
    '4,Paint,m2,5,10,#REF!',
    `5,${'x'.repeat(4001)},m,1,1,1`,
  );
  expect(findingsOf(reading)).toEqual([
    '2 doubtful amountAlone',
    '3 doubtful amountDiffers',
    '4 doubtful amountWithoutPrice',
    '5 doubtful cellError',
    '6 doubtful textShortened',
  ]);
  expect(reading.total).toBe('451.00');
  expect(reading.items.at(-1)?.description).toHaveLength(4000);
});

test('reads a merged two-row header, and adds supply to installation', async () => {
  const file = await workbook({
    Summary: [
      ['No', 'Description', 'Amount'],
      [1, 'Ducts', 3300],
    ],
    Ducts: [
      ['Office fit-out'],
      [
        'Sl. No',
        'Particulars',
        null,
        'Floor 1 Qty',
        'Floor 2 Qty',
        'Total Qty',
        'Rate',
        null,
        'Amount',
        null,
      ],
      [
        null,
        null,
        null,
        null,
        null,
        null,
        'Supply',
        'Installation',
        'Supply',
        'Installation',
      ],
      [1.1, 'Duct', 'Sqm', 10, 20, 30, 80, 20, 2400, 600],
      [1.2, 'Balancing', 'Lot', 1, 1, 2, '-', 150, 0, 300],
    ],
  });
  expect(await readBoq(file, 'INR')).toMatchObject({
    layout: {
      sheet: 'Ducts',
      headerRow: 2,
      columns: {
        code: 'A',
        description: 'B',
        unit: 'C',
        quantity: 'F',
        rate: 'G+H',
        amount: 'I+J',
      },
    },
    items: [
      { code: '1.1', rate: '100' },
      { code: '1.2', rate: '150' },
    ],
    total: '3300.00',
    findings: [],
  });
});

test('finds columns by arithmetic under titles it does not know, and says so', async () => {
  const reading = await readBoq(
    csv(
      'Lp;Opis;Jm;Ilość;Cena;Wartość',
      '1;Wykopy ręczne;m3;12,5;40;500',
      '2;Tynki;m2;30;22;660',
    ),
    'PLN',
  );
  expect(reading.layout.columns).toEqual({
    description: 'B',
    unit: 'C',
    quantity: 'D',
    rate: 'E',
    amount: 'F',
  });
  expect(reading.total).toBe('1160.00');
  expect(findingsOf(reading)).toContain('1 doubtful columnGuessed');
});

test('lets the amounts settle the decimal mark', async () => {
  const reading = await readBoq(
    csv('Description\tQty\tRate\tAmount', 'Steel\t1.500\t2\t3000'),
    'EUR',
  );
  expect(reading).toMatchObject({ total: '3000.00', findings: [] });
});

test('takes the first of several bidders, and says so', async () => {
  const file = csv(
    'Description,Qty,Unit Price,Total,Unit Price,Total',
    'Signs,2,10,20,15,30',
  );
  expect(await readBoq(file, 'USD')).toMatchObject({
    total: '20.00',
    findings: [{ code: 'columnRepeated' }],
  });
  expect(await readBoq(file, 'USD', { columns: { rate: 'E' } })).toMatchObject({
    total: '30.00',
    findings: [],
  });
});

test('tells a heading’s total from a lump sum by the items under it', async () => {
  const reading = await bill(
    ',Walls,,,,500',
    ',Plaster,m2,40,10,400',
    ',Paint,m2,10,10,100',
    ',Site office,,,,900',
    ',Doors,nos,1,50,50',
  );
  expect(findingsOf(reading)).toEqual(['5 doubtful amountAlone']);
});

test('takes sections from a column of their own', async () => {
  const { items } = await readBoq(
    csv(
      'Section,Description,Qty,Rate',
      'Civil,Wall,1,2',
      ',Roof,1,2',
      'Electrical,Fan,1,2',
    ),
    'USD',
  );
  expect(items.map(({ section }) => section)).toEqual([
    'Civil',
    'Civil',
    'Electrical',
  ]);
});

test.each([
  ['Qty,Sup rate,Inst rate,Total', '2,30,5,70', 'B', 'C+D', []],
  ['East,West,Total,Rate', '2,3,5,10', 'D', 'E', []],
  ['East qty,West qty,Rate,Amount', '2,3,10,50', 'B+C', 'D', []],
  ['East qty,West qty,Rate', '2,3,10', 'B', 'D', ['1 doubtful columnRepeated']],
])(
  'chooses among the columns %s',
  async (titles, figures, quantity, rate, findings) => {
    const reading = await readBoq(
      csv(`Description,${titles}`, `Duct,${figures}`, `Particulars,${titles}`),
      'USD',
    );
    expect(reading.layout.columns).toMatchObject({ quantity, rate });
    expect(findingsOf(reading)).toEqual(findings);
  },
);
