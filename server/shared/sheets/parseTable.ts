import {
  IMPORT_LIMITS,
  type SheetLayout,
  type SheetOptions,
} from '../../../core/contracts/sheets';
import { Refusal } from '../../../core/domain/refusal';
import { placesIn } from './candidates';
import { findDateOrder } from './days';
import { findDecimalMark, type MarkFound } from './findDecimalMark';
import { repeatsTitles } from './findHeader';
import { findTable, type TableFound } from './findTable';
import {
  filledCells,
  isBlankRow,
  letterOf,
  shorten,
  textOf,
  tooManyRows,
  widthOf,
  type Row,
} from './grid';
import { readNumber } from './numbers';
import { openFile } from './openFile';
import { readCell, type Spelling } from './readCell';
import {
  findingAt,
  type Columns,
  type Finding,
  type Table,
  type TableRow,
  type TableSpec,
} from './tableSpec';

interface Line {
  row: number;
  excerpt: string;
  cells: Row;
}

const excerptOf = (cells: Row, length: number = 100): string =>
  shorten(
    cells
      .filter(Boolean)
      .slice(0, 6)
      .map(textOf)
      .join(' · ')
      .replace(/\s+/g, ' '),
    length,
  );

/** The rows under the header, without blank ones, repeated headers and "1 2 3 4" column numbers. */
function linesOf({ grid, header }: TableFound): Line[] {
  const headerRows = grid.rows
    .slice(Math.max(header.row - 1, 0), header.lastRow)
    .map(row => excerptOf(row));
  const isHeader = ({ cells, excerpt }: Line): boolean =>
    headerRows.includes(excerpt) || repeatsTitles(cells, header);
  const isNumbering = ({ row, excerpt }: Line): boolean =>
    row === header.lastRow + 1 &&
    excerpt.replace(/[()]/g, '').startsWith('1 · 2 · 3');
  return grid.rows
    .map((cells, index) => ({
      row: index + 1,
      excerpt: excerptOf(cells),
      cells,
    }))
    .slice(header.lastRow)
    .filter(
      line => !isBlankRow(line.cells) && !isHeader(line) && !isNumbering(line),
    );
}

function readRow(
  { cells, ...place }: Line,
  { map }: TableFound,
  spec: TableSpec,
  spelling: Spelling,
): TableRow {
  const row: TableRow = { ...place, values: {}, texts: {}, faults: {} };
  for (const [key, column] of Object.entries(spec.columns)) {
    const places = map[key] ?? [];
    const reading = readCell(cells, places, column, spelling);
    row.texts[key] = filledCells([cells], places).map(textOf).join(' + ');
    row.values[key] = typeof reading === 'string' ? reading : null;
    if (reading && typeof reading !== 'string') {
      row.faults[key] = reading;
    }
  }
  return row;
}

const headingsOf = (found: TableFound): SheetLayout['headings'] =>
  placesIn(found)
    .map(place => ({
      letter: letterOf(place),
      title: excerptOf([found.header.titles[place] ?? null], 60),
      sample: excerptOf(
        filledCells(found.sample, [place]).filter(Boolean).slice(0, 3),
        60,
      ),
    }))
    .filter(({ title, sample }) => title || sample);

function headerFindings(
  { header, map, doubts }: TableFound,
  spec: TableSpec,
): Finding[] {
  const place = { row: header.row, excerpt: excerptOf(header.titles) };
  const factors = spec.product?.slice(0, 2) ?? [];
  const missing = Object.entries(spec.columns)
    .filter(
      ([key, { isRequired }]) =>
        !map[key] && (isRequired || factors.includes(key)),
    )
    .map(([key, { headers, isRequired }]) =>
      findingAt(place, isRequired ? 'skipped' : 'doubtful', {
        code: 'columnNotFound',
        params: { title: headers[0] ?? key },
      }),
    );
  return [
    ...missing,
    ...doubts.map(doubt => findingAt(place, 'doubtful', doubt)),
  ];
}

/** An unquoted separator in a CSV row pushes its last cells past the header's. */
function isShifted({ cells }: Line, { grid, header }: TableFound): boolean {
  const width = widthOf(grid.rows.slice(header.row - 1, header.lastRow));
  return (
    Boolean(grid.separator) && width > 0 && !isBlankRow(cells.slice(width))
  );
}

/** Finds the table that a spec describes in an XLSX or CSV file, and reads every row of it. */
export async function parseTable<Of extends Columns>(
  bytes: Uint8Array,
  spec: TableSpec<Of>,
  options: SheetOptions = {},
): Promise<Table<Of>> {
  const grids = await openFile(bytes);
  const found = findTable(grids, spec, options);
  const { grid, header, map } = found;
  const findings = headerFindings(found, spec);
  if (grid.isCutShort) {
    const refusal = tooManyRows();
    if (options.sheet || grids.every(({ isCutShort }) => isCutShort)) {
      throw refusal;
    }
    // The sheet was only our guess, and a preview lets the user choose another.
    findings.push(
      findingAt({ row: header.row, excerpt: grid.name ?? '' }, 'skipped', {
        code: refusal.code,
        params: refusal.options.params,
      }),
    );
  }
  const isUsable = findings.every(({ outcome }) => outcome !== 'skipped');
  if (!isUsable && grids.every(({ rows }) => widthOf(rows) < 2)) {
    throw new Refusal('notASheet');
  }
  const lines = isUsable ? linesOf(found) : [];
  if (lines.length > IMPORT_LIMITS.rows) {
    throw tooManyRows();
  }

  const body = lines.map(({ cells }) => cells);
  const { mark, openText }: MarkFound = options.decimalMark
    ? { mark: options.decimalMark }
    : findDecimalMark(body, spec, map, grid.separator);
  const openLine =
    openText && lines.find(({ cells }) => cells.includes(openText));
  if (openLine) {
    const params = {
      value: openText,
      reading: readNumber(openText, mark) ?? '',
    };
    findings.push(
      findingAt(openLine, 'doubtful', { code: 'decimalMarkGuessed', params }),
    );
  }
  const dayPlaces = Object.entries(map).flatMap(([key, places]) =>
    spec.columns[key]?.kind === 'day' ? places : [],
  );
  const layout: SheetLayout = {
    sheets: grids.flatMap(({ name }) => name ?? []),
    sheet: grid.name,
    headerRow: header.row,
    columns: Object.fromEntries(
      Object.entries(map).map(([key, places]) => [
        key,
        places.map(letterOf).join('+'),
      ]),
    ),
    decimalMark: mark,
    dateOrder: options.dateOrder ?? findDateOrder(filledCells(body, dayPlaces)),
    headings: headingsOf(found),
  };

  const rows: TableRow[] = [];
  for (const line of lines) {
    if (isShifted(line, found)) {
      findings.push(findingAt(line, 'skipped', { code: 'rowTooWide' }));
    } else {
      rows.push(readRow(line, found, spec, layout));
    }
  }
  return { layout, rows: rows as TableRow<Of>[], findings };
}
