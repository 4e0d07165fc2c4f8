import { strFromU8, strToU8, unzipSync, zipSync, type Unzipped } from 'fflate';
import readXlsxFile from 'read-excel-file/universal';
import { IMPORT_LIMITS } from '../../../core/contracts/sheets';
import { Refusal } from '../../../core/domain/refusal';
import { columnOf, LAST_ROW, NO_RESULT, toCell, type Grid } from './grid';

const MOST_CELLS = 10_000_000;
const ROWS_BEFORE_CUT = IMPORT_LIMITS.headerRow + 100;
const CUT_MARK = '#CUT_SHORT!';

const XML_PART = /\.xml(\.rels)?$/;
const UNUSED_PART = /^xl\/(externalLinks|drawings|pivot|calcChain|theme)/;

const ROW_OR_CELL = /<(?:\w+:)?(row|c)\s([^<]*)/g;
const ADDRESS = /(?:^|\s)r=["']([A-Z]{0,3})(\d{1,7})["']/;
const ERROR_TYPE = /(<(?:\w+:)?c\s[^<>]*?\bt=["'])e(?=["'])/g;
const FORMULA_WITHOUT_RESULT =
  /<c (r="\w+")(?![^<>]*t="str")[^<>]*><f\b[^<]*(?:<\/f>)?(?:<v ?\/>|<v><\/v>)?<\/c>/g;

function unpack(bytes: Uint8Array): Unzipped {
  let unpackedBytes = 0;
  return unzipSync(bytes, {
    filter: ({ name, size, originalSize }) => {
      unpackedBytes += Math.max(size, originalSize);
      if (unpackedBytes > IMPORT_LIMITS.unpackedMegabytes * 2 ** 20) {
        throw new Refusal('tooLargeUnpacked', {
          status: 413,
          params: { megabytes: IMPORT_LIMITS.unpackedMegabytes },
        });
      }
      return XML_PART.test(name) && !UNUSED_PART.test(name);
    },
  });
}

/** read-excel-file fills the whole rectangle up to a sheet's farthest cell, so that is measured first. Null for a sheet that is too long. */
function countCells(xml: string): number | null {
  const last = { row: 0, filledRow: 0, filledColumn: 0 };
  for (const [, tag, attributes = ''] of xml.matchAll(ROW_OR_CELL)) {
    const [address = '', letters = '', row = 0] =
      ADDRESS.exec(attributes) ?? [];
    if (/\br\s*=/.test(attributes.replace(address, ''))) {
      throw new Refusal('notASheet');
    }
    last.row = Math.max(last.row, Number(row));
    if (tag === 'c' && !/^[^>]*["'\s]\/>\s*$/.test(attributes)) {
      last.filledRow = Math.max(last.filledRow, Number(row));
      last.filledColumn = Math.max(last.filledColumn, columnOf(letters) + 1);
    }
    if (last.filledRow > LAST_ROW) {
      return null;
    }
  }
  return last.row + last.filledRow * last.filledColumn;
}

/** read-excel-file gives errors and uncalculated formulas as empty cells. As text they can be reported. */
const exposeErrors = (xml: string): string =>
  xml
    .replace(ERROR_TYPE, '$1str')
    .replace(FORMULA_WITHOUT_RESULT, `<c $1 t="str"><v>${NO_RESULT}</v></c>`);

/** Leaves enough of a sheet to tell whether it is the wanted one, and a last row that marks the cut. */
function cutShort(xml: string): string {
  const end = xml.search(/<\/(\w+:)?sheetData>/);
  const row = ROWS_BEFORE_CUT + 1;
  const mark = `<row r="${row}"><c r="A${row}" t="str"><v>${CUT_MARK}</v></c></row>`;
  for (const match of xml.matchAll(ROW_OR_CELL)) {
    const [, tag, attributes = ''] = match;
    if (tag === 'row' && Number(ADDRESS.exec(attributes)?.[2]) >= row) {
      return xml.slice(0, match.index) + mark + xml.slice(end);
    }
  }
  return xml;
}

export async function openXlsx(bytes: Uint8Array): Promise<Grid[]> {
  const parts = unpack(bytes);
  let cells = 0;
  for (const [name, content] of Object.entries(parts)) {
    const xml = strFromU8(content);
    if (/<(\w+:)?sheetData\b/.test(xml)) {
      const count = countCells(xml);
      const kept = count === null ? cutShort(xml) : xml;
      cells += count ?? countCells(kept) ?? Infinity;
      parts[name] = strToU8(exposeErrors(kept));
    }
  }
  if (cells > MOST_CELLS) {
    throw new Refusal('tooManyCells', {
      status: 413,
      params: { limit: MOST_CELLS },
    });
  }
  const sheets = await readXlsxFile(new Blob([zipSync(parts, { level: 0 })]));
  return sheets.map(({ sheet, data }) => ({
    name: sheet,
    rows: data.map(row => row.map(toCell)),
    isCutShort: data.at(-1)?.[0] === CUT_MARK,
  }));
}
