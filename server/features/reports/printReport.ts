import type { TableColumn, TableLine } from '../../../core/contracts/table';
import type { Period } from '../../../core/domain/calendar';
import { groupBy } from '../../../core/domain/groupBy';
import { Refusal } from '../../../core/domain/refusal';
import type { CompanyContext } from '../../shared/context';
import {
  formatsFor,
  pdfFile,
  type Block,
  type WrittenFile,
} from '../../shared/files';
import { readCompany } from '../companies';
import { gather } from './gather';
import type { Report } from './openReport';

const MOST_ROWS = 20_000;
const MOST_PHOTOS = 1000;
const MOST_DAYS_ACROSS = 31;
const MOST_COLUMNS_UPRIGHT = 7;

/** Some of a table's columns, by their places. */
interface Panel {
  month?: string;
  places: number[];
}

/** A muster roll that is too wide for the page is printed month by month, and then its totals. */
function panelsOf(columns: TableColumn[]): Panel[] {
  const placesWhere = (isWanted: (column: TableColumn) => boolean): number[] =>
    columns.flatMap((column, at) => (isWanted(column) ? at : []));
  const days = columns.filter(column => column.kind === 'mark');
  if (days.length <= MOST_DAYS_ACROSS) {
    return [{ places: placesWhere(() => true) }];
  }
  return [
    ...[...groupBy(days, day => day.label.slice(0, 7))].map(([month, own]) => ({
      month: `${month}-01`,
      places: placesWhere(each => each.kind === 'text' || own.includes(each)),
    })),
    { places: placesWhere(column => column.kind !== 'mark') },
  ];
}

const tableOf = (
  columns: TableColumn[],
  lines: TableLine[],
  { places }: Panel,
): Block => ({
  type: 'table',
  columns: places.flatMap(at => columns[at] ?? []),
  lines: lines.map(line => ({
    ...line,
    cells: places.map(at => line.cells[at] ?? null),
  })),
});

export async function printReport(
  context: CompanyContext,
  name: string,
  { title, project, facts, note, chart, columns, batches }: Report,
  { from, to }: Period,
): Promise<WrittenFile> {
  const { t } = context;
  const formats = formatsFor(context, project.timeZone);
  const panels = panelsOf(columns);
  const lines = await gather(batches, {
    most: MOST_ROWS,
    code: 'reportTooLong',
    weigh: line => (line.role ? 0 : panels.length),
  });
  if (lines.flatMap(line => line.photoIds ?? []).length > MOST_PHOTOS) {
    throw new Refusal('tooManyPhotosToPrint', {
      params: { limit: String(MOST_PHOTOS) },
    });
  }

  const blocks: Block[] = [{ type: 'facts', facts }];
  if (chart) {
    blocks.push({ type: 'chart', chart });
  }
  if (note) {
    blocks.push({ type: 'text', text: note, isMuted: true });
  }
  for (const panel of lines.length > 0 ? panels : []) {
    if (panels.length > 1) {
      const text = panel.month
        ? formats.month(panel.month)
        : t('reports.wholePeriod');
      blocks.push({ type: 'heading', text });
    }
    blocks.push(tableOf(columns, lines, panel));
  }
  if (lines.length === 0) {
    blocks.push({ type: 'text', text: t('reports.emptyTitle') });
  }
  return pdfFile(context, name, {
    title,
    subtitle: [...new Set([from, to])].map(formats.day).join(' – '),
    companyName: (await readCompany(context)).name,
    projectName: project.name,
    timeZone: project.timeZone,
    isLandscape: columns.length > MOST_COLUMNS_UPRIGHT,
    blocks,
  });
}
