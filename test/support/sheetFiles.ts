import type { Page } from '@playwright/test';
import { strFromU8, strToU8, unzipSync, zipSync } from 'fflate';
import writeXlsxFile from 'write-excel-file/node';

type Rows = (string | number | Date | null)[][];

export const csv = (...lines: string[]) => Buffer.from(lines.join('\r\n'));

export const workbook = (sheets: Record<string, Rows>) =>
  writeXlsxFile(
    Object.entries(sheets).map(([sheet, data]) => ({
      sheet,
      data,
      dateFormat: 'dd/mm/yyyy',
    })),
  ).toBuffer();

/** Rewrites the first sheet's XML, for cells that the writer can't make. */
export function withSheetXml(
  file: Uint8Array,
  change: (xml: string) => string,
) {
  const parts = unzipSync(file);
  const name = 'xl/worksheets/sheet1.xml';
  return zipSync({
    ...parts,
    [name]: strToU8(change(strFromU8(parts[name]!))),
  });
}

export const withCell = (file: Uint8Array, address: string, xml: string) =>
  withSheetXml(file, sheet =>
    sheet.replace(new RegExp(`<c r="${address}".*?</c>`), xml),
  );

export async function chooseFile(page: Page, buffer: Buffer) {
  const chooser = page.waitForEvent('filechooser');
  await page.getByRole('button', { name: 'Choose a file' }).click();
  await (
    await chooser
  ).setFiles({ name: 'Sheet', mimeType: 'application/octet-stream', buffer });
}
