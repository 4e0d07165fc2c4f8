import chardet from 'chardet';
import Papa from 'papaparse';
import { Refusal } from '../../../core/domain/refusal';
import { isBlankRow, LAST_ROW, toCell, tooManyRows, type Grid } from './grid';

const SEPARATORS = [',', ';', '\t', '|'];
const SAMPLE_LENGTH = 64_000;

/** The share of rows that split into the same number of cells. Papa's own guess is misled by titles and decimal commas. */
function evenness(text: string, delimiter: string): number {
  const rowsByWidth = new Map<number, number>();
  const { data } = Papa.parse<string[]>(text.slice(0, SAMPLE_LENGTH), {
    delimiter,
  });
  for (const { length } of data.filter(row => row.length > 1)) {
    rowsByWidth.set(length, (rowsByWidth.get(length) ?? 0) + 1);
  }
  return Math.max(
    0,
    ...[...rowsByWidth].map(
      ([width, rows]) => (rows - 0.1 / width) / data.length,
    ),
  );
}

export function openCsv(bytes: Uint8Array): Grid {
  // chardet takes half a second a megabyte, so it sees only the part that isn't plain ASCII.
  const start = Math.max(
    0,
    bytes.findIndex(byte => byte > 127) - SAMPLE_LENGTH / 2,
  );
  const sample = bytes.subarray(start, start + SAMPLE_LENGTH);
  const text = new TextDecoder(chardet.detect(sample) ?? undefined)
    .decode(bytes)
    .replace(/\r\n?/g, '\n');
  if (text.includes('\0') || /^\s*(%PDF|<[!?a-z]|[{[]\s*["{\\])/i.test(text)) {
    throw new Refusal('notASheet');
  }
  const scores = SEPARATORS.map(each => evenness(text, each));
  const separator = SEPARATORS[scores.indexOf(Math.max(...scores))];
  const { data, errors, meta } = Papa.parse<string[]>(text, {
    delimiter: separator,
    newline: '\n',
    preview: LAST_ROW,
    fastMode: false,
  });
  if (errors[0]) {
    throw new Refusal('brokenQuotes', {
      params: { row: (errors[0].row ?? 0) + 1 },
    });
  }
  if (/[^\s,;|"]/.test(text.slice(meta.cursor))) {
    throw tooManyRows();
  }
  const rows = data.map(row => row.map(toCell));
  const length = rows.findLastIndex(row => !isBlankRow(row)) + 1;
  return { name: null, rows: rows.slice(0, length), separator };
}
