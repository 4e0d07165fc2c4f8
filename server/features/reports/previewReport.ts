import type {
  ReportPreview,
  ReportRequest,
} from '../../../core/contracts/reports';
import type { TableLine } from '../../../core/contracts/table';
import { openReport } from './openReport';
import type { ReaderContext } from './sources/source';

const MOST_LINES = 50;
const MOST_CELLS = 1200;

export async function previewReport(
  context: ReaderContext,
  request: ReportRequest,
): Promise<ReportPreview> {
  const report = await openReport(context, request, { rowsShown: MOST_LINES });
  const room = Math.min(MOST_LINES, MOST_CELLS / report.columns.length);
  const lines: TableLine[] = [];
  let linesLeftOut = report.rowsSaved;
  for await (const batch of report.batches) {
    for (const line of batch) {
      if (lines.length < room || line.role === 'total') {
        lines.push(line);
      } else if (line.role !== 'heading') {
        linesLeftOut++;
      }
    }
  }
  return { ...report, lines, linesLeftOut };
}
