import { IMPORT_LIMITS } from '../../../core/contracts/sheets';
import { Refusal } from '../../../core/domain/refusal';
import { isBlankRow, type Grid } from './grid';
import { openCsv } from './openCsv';
import { openXlsx } from './openXlsx';

const ZIP = '504b0304';
// The container of .xls files, and of any workbook that has a password.
const COMPOUND_FILE = 'd0cf11e0';

async function openByContent(bytes: Uint8Array): Promise<Grid[]> {
  const signature = Buffer.from(bytes.subarray(0, 4)).toString('hex');
  if (signature === COMPOUND_FILE) {
    throw new Refusal('oldOrLockedWorkbook');
  }
  try {
    return signature === ZIP ? await openXlsx(bytes) : [openCsv(bytes)];
  } catch (error) {
    throw error instanceof Refusal ? error : new Refusal('notASheet');
  }
}

/** The sheets of an XLSX or CSV file that hold something; at least one. */
export async function openFile(bytes: Uint8Array): Promise<Grid[]> {
  if (bytes.length > IMPORT_LIMITS.megabytes * 2 ** 20) {
    throw new Refusal('tooLarge', {
      status: 413,
      params: { megabytes: IMPORT_LIMITS.megabytes },
    });
  }
  const grids = (await openByContent(bytes)).filter(
    ({ rows }) => !rows.every(isBlankRow),
  );
  if (grids.length === 0) {
    throw new Refusal('emptyFile');
  }
  return grids;
}
