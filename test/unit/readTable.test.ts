import { zipSync } from 'fflate';
import type { SheetOptions } from '../../core/contracts/sheets';
import { readRecords } from '../../server/shared/sheets/readRecords';
import { csv, withCell, withSheetXml, workbook } from '../support/sheetFiles';

const read = (file: Uint8Array, options?: SheetOptions) =>
  readRecords(
    file,
    {
      columns: {
        name: { kind: 'text', headers: ['name', 'नाम'], isRequired: true },
        wage: { kind: 'decimal', headers: ['daily wage', 'wage', 'मज़दूरी'] },
        joined: { kind: 'day', headers: ['joined'] },
      },
    },
    options,
  );

const valuesOf = async (file: Uint8Array, options?: SheetOptions) =>
  (await read(file, options)).records.map(({ values }) =>
    Object.values(values),
  );

const findingsOf = async (file: Uint8Array, options?: SheetOptions) =>
  (await read(file, options)).findings.map(
    ({ row, outcome, code }) => `${row} ${outcome} ${code}`,
  );

describe('finding the table', () => {
  test.each([',', ';', '\t', '|'])(
    'passes titles, blank rows, repeated headers and totals, split by %j',
    async separator => {
      const lines = [
        'Crew list, March',
        '',
        'Wage (₹)~NAME',
        '612.5~Asha',
        '~',
        'Wage (₹)~NAME',
        '700~Ravi',
        '1312.5~Total',
      ];
      const file = csv(...lines.map(line => line.replace('~', separator)));
      expect(await valuesOf(file)).toEqual([
        ['Asha', '612.5', null],
        ['Ravi', '700', null],
      ]);
      expect(await findingsOf(file)).toEqual(['8 ignored rowIsTotal']);
    },
  );

  test.each([
    ['utf8', '\uFEFFनाम,मज़दूरी', 'आशा देवी'],
    ['utf16le', '\uFEFFName,Wage', 'आशा देवी'],
    ['latin1', 'Name,Wage', 'José Núñez de la Peña'],
  ] as const)('reads %s', async (encoding, header, name) => {
    expect(
      await valuesOf(Buffer.from(`${header}\n${name},600`, encoding)),
    ).toEqual([[name, '600', null]]);
  });

  test('chooses the sheet whose columns are filled, unless told another', async () => {
    const file = await workbook({
      Form: [['Name', 'Wage', 'Joined'], ['Ravi']],
      Crew: [
        [],
        [null, 'Name', 'Wage', 'Joined'],
        [null, 'Asha', 0.1 + 0.2, new Date('2026-04-02')],
      ],
    });
    expect((await read(file)).layout).toMatchObject({
      sheets: ['Form', 'Crew'],
      sheet: 'Crew',
      headerRow: 2,
      columns: { name: 'B', wage: 'C', joined: 'D' },
    });
    expect(await valuesOf(file)).toEqual([['Asha', '0.3', '2026-04-02']]);
    expect(await valuesOf(file, { sheet: 'Form' })).toEqual([
      ['Ravi', null, null],
    ]);
    await expect(read(file, { sheet: 'Gang' })).rejects.toThrow(
      'sheetNotFound',
    );
  });

  test('takes the columns of a table with no header from the user', async () => {
    const file = csv('Asha,600,50', 'Ravi,700,');
    expect(await findingsOf(file)).toEqual(['0 skipped columnNotFound']);
    expect(
      await valuesOf(file, {
        headerRow: 0,
        columns: { name: 'A', wage: 'B+C' },
      }),
    ).toEqual([
      ['Asha', '650', null],
      ['Ravi', '700', null],
    ]);
    await expect(read(file, { columns: { name: 'A+B' } })).rejects.toThrow(
      'onlyNumbersAdd',
    );
    await expect(read(file, { columns: { age: 'B' } })).rejects.toThrow(
      'unknownColumnKey',
    );
  });
});

describe('cells', () => {
  test('names each row that cannot be read', async () => {
    const file = csv(
      'Name,Wage,Joined',
      'A,#REF!',
      'B,about 600',
      'C,(5)',
      'D,1,31/02/2026',
      ',600',
      'F,1,250,2026-01-01',
      `${'G'.repeat(201)},1`,
      'H,1E+15',
    );
    expect(await valuesOf(file)).toEqual([]);
    expect((await findingsOf(file)).sort()).toEqual(
      [
        'cellError',
        'cellNotANumber',
        'cellNegative',
        'cellNotADate',
        'cellBlank',
        'rowTooWide',
        'cellTooLong',
        'cellTooLarge',
      ].map((code, index) => `${index + 2} skipped ${code}`),
    );
  });

  test.each([
    ['<c r="B2" t="e"><f>1/0</f><v>#DIV/0!</v></c>', 'cellError'],
    ['<c r="B2"><f>300*2</f><v></v></c>', 'cellNotCalculated'],
    ['<c r="B2"><f t="shared" si="0"/></c>', 'cellNotCalculated'],
  ])('reports the workbook cell %s', async (xml, code) => {
    const file = await workbook({
      Crew: [
        ['Name', 'Wage'],
        ['Asha', 1],
      ],
    });
    expect(await findingsOf(withCell(file, 'B2', xml))).toEqual([
      `2 skipped ${code}`,
    ]);
  });

  test('says so when nothing settles the decimal mark', async () => {
    const file = csv('Name;Wage', 'Asha;1.250');
    expect(await findingsOf(file)).toEqual(['2 doubtful decimalMarkGuessed']);
    expect(await findingsOf(file, { decimalMark: '.' })).toEqual([]);
    expect(await valuesOf(file, { decimalMark: '.' })).toEqual([
      ['Asha', '1.25', null],
    ]);
    expect(
      await findingsOf(csv('Name;Wage', 'Asha;1.250', 'Ravi;9,5')),
    ).toEqual([]);
  });

  test('never guesses whether the day or the month is first', async () => {
    const lines = ['Name,Joined', 'Asha,02/04/2026'];
    const dayOf = async (file: Uint8Array, options?: SheetOptions) =>
      (await valuesOf(file, options))[0]?.[2];
    expect(await findingsOf(csv(...lines))).toEqual([
      '2 skipped cellAmbiguousDate',
    ]);
    expect(await dayOf(csv(...lines), { dateOrder: 'monthFirst' })).toBe(
      '2026-02-04',
    );
    expect(await dayOf(csv(...lines, 'Ravi,25/03/2026'))).toBe('2026-04-02');
  });

  test.each([
    '2009-09-05',
    '2009/9/5',
    '20090905',
    '05-Sep-09',
    '5th Sept. 2009',
    'Saturday, September 5, 2009',
    '2009-09-05T23:30:00+05:30',
  ])('reads the date %s', async text => {
    expect(await valuesOf(csv('Name,Joined', `Asha,"${text}"`))).toEqual([
      ['Asha', null, '2009-09-05'],
    ]);
  });
});

describe('files that are refused', () => {
  const crew = (rows: number) =>
    Buffer.from(`Name,Wage\n${'Asha,1\n'.repeat(rows)}`);

  test.each([
    ['emptyFile', csv(' ', ',,')],
    ['oldOrLockedWorkbook', Buffer.from('d0cf11e0a1b11ae1', 'hex')],
    ['notASheet', csv('%PDF-1.7', 'a,b')],
    ['notASheet', csv('Dear Asha', 'Thank you')],
    ['notASheet', Buffer.from('89504e470d0a1a0a0000000d49484452', 'hex')],
    ['notASheet', zipSync({ 'word/document.xml': csv('<w/>') })],
    ['brokenQuotes', csv('Name,Wage', '"Asha,1', 'Ravi,2')],
    ['tooLarge', Buffer.alloc(10 * 2 ** 20 + 1)],
    ['tooManySheetRows', crew(20_001)],
    ['tooManySheetRows', crew(100_000)],
  ])('%s (%#)', async (code, file) => {
    await expect(read(file)).rejects.toMatchObject({ code });
  });

  test('but not one of exactly the most rows', async () => {
    expect((await read(crew(20_000))).records).toHaveLength(20_000);
  });

  test('a sheet that is too long, but not the others of its workbook', async () => {
    const lengthened = async (first: string[][]) =>
      withSheetXml(
        await workbook({
          Long: first,
          Crew: [
            ['Name', 'Wage'],
            ['Asha', 800],
          ],
        }),
        xml =>
          xml.replace(
            '</sheetData>',
            '<row r="30000"><c r="A30000"><v>1</v></c></row>$&',
          ),
      );
    expect(
      (await read(await lengthened([['Rain', 'Wind']]))).records,
    ).toHaveLength(1);

    const alike = await lengthened([
      ['Name', 'Wage'],
      ['Ravi', '700'],
    ]);
    expect(await read(alike)).toMatchObject({
      layout: { sheets: ['Long', 'Crew'] },
      records: [],
      findings: [{ code: 'tooManySheetRows', outcome: 'skipped' }],
    });
    expect((await read(alike, { sheet: 'Crew' })).records).toHaveLength(1);
    await expect(read(alike, { sheet: 'Long' })).rejects.toThrow(
      'tooManySheetRows',
    );
  });

  test('a workbook that is cut short, reaches too far or unpacks too large', async () => {
    const file = await workbook({ Crew: [['Name', 'Wage']] });
    const reaching = (column: string, row: number) =>
      withSheetXml(file, xml =>
        xml.replace(
          '</sheetData>',
          `<row r="${row}"><c r="${column}${row}"><v>1</v></c></row>$&`,
        ),
      );
    const swollen = zipSync({ 'a.xml': new Uint8Array(101 * 2 ** 20) });

    await expect(read(file.subarray(0, 500))).rejects.toThrow('notASheet');
    await expect(read(reaching('A', 30_000))).rejects.toThrow(
      'tooManySheetRows',
    );
    await expect(read(reaching('XFD', 9000))).rejects.toThrow('tooManyCells');
    await expect(read(swollen)).rejects.toThrow('tooLargeUnpacked');
  });
});
