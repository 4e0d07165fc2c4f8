import writeExcelFile from 'write-excel-file/node';
import type { FileAnswer } from '../../../core/contracts/fields';
import type { CompanyContext } from '../../shared/context';
import { findOwned } from '../../shared/database/records';
import { readItems } from './queries';
import { tenders } from './tables';

const COLUMNS = [
  { title: 'boq.code', width: 10 },
  { title: 'common.description', width: 70 },
  { title: 'common.unit', width: 10 },
  { title: 'common.quantity', width: 14 },
  { title: 'common.rate', width: 14 },
] as const;

/** It goes to outside firms, so it holds neither the BOQ's rates nor another bid. */
export async function writeBidForm(
  context: CompanyContext,
  { id }: { id: string },
): Promise<FileAnswer> {
  const { number } = await findOwned(context, tenders, id);
  const items = await readItems(context, id);
  const workbook = writeExcelFile(
    [
      COLUMNS.map(({ title }) => ({
        value: context.t(title),
        fontWeight: 'bold' as const,
      })),
      ...items.map(({ code, description, unit, qty }) => [
        code,
        { value: description, wrap: true },
        unit,
        Number(qty),
      ]),
    ],
    { columns: COLUMNS.map(({ width }) => ({ width })), stickyRowsCount: 1 },
  );
  return {
    fileName: `${context.t('tenders.numbered', { number })}.xlsx`,
    mediaType:
      'application/vnd.openxmlformats-officedocument.spreadsheetml.sheet',
    content: await workbook.toBuffer(),
  };
}
