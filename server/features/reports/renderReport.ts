import type {
  ReportFormat,
  ReportRequest,
} from '../../../core/contracts/reports';
import type { TableLine } from '../../../core/contracts/table';
import { csvFile, xlsxFile, type WrittenFile } from '../../shared/files';
import { readCompany } from '../companies';
import { gather } from './gather';
import { openReport, type Report } from './openReport';
import { printReport } from './printReport';
import type { ReaderContext } from './sources/source';

const MOST_SHEET_ROWS = 100_000;

/** In a spreadsheet every row names its own group. */
async function* withoutHeadings({
  batches,
}: Report): AsyncGenerator<TableLine[]> {
  for await (const lines of batches) {
    yield lines.filter(line => line.role !== 'heading');
  }
}

const WRITERS: Record<ReportFormat, typeof printReport> = {
  pdf: printReport,
  csv: async (_, name, report) =>
    csvFile(name, { ...report, batches: withoutHeadings(report) }),
  async xlsx(context, name, report, { from, to }) {
    const { t, currency } = context;
    const lines = await gather(withoutHeadings(report), {
      most: MOST_SHEET_ROWS,
      code: 'reportTooLong',
      weigh: line => (line.role ? 0 : 1),
    });
    return xlsxFile(name, {
      currency,
      sheet: { name: t('reports.report'), columns: report.columns, lines },
      summary: {
        name: t('reports.summary'),
        facts: [
          { label: t('reports.report'), value: report.title },
          {
            label: t('reports.company'),
            value: (await readCompany(context)).name,
          },
          { label: t('reports.project'), value: report.project.name },
          { label: t('reports.from'), value: from, kind: 'day' },
          { label: t('reports.to'), value: to, kind: 'day' },
          ...report.facts,
          ...(report.note
            ? [{ label: t('reports.note'), value: report.note }]
            : []),
        ],
      },
    });
  },
};

/** The report as the context's role may see it. */
export async function renderReport(
  context: ReaderContext,
  { format, ...request }: ReportRequest & { format: ReportFormat },
): Promise<WrittenFile & { title: string }> {
  const report = await openReport(context, request, {
    isStreamed: format === 'csv',
  });
  const { title, project } = report;
  const name = [
    title,
    project.name,
    ...new Set([request.from, request.to]),
  ].join(' ');
  return { title, ...(await WRITERS[format](context, name, report, request)) };
}
