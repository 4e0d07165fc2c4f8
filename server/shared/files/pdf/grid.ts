import type { Table, TableLine } from '../../../../core/contracts/table';
import { headOf, labelSpan, showLines } from '../../../../core/domain/table';
import { photoBands } from './blocks';
import { rule, shade, type Band, type Canvas } from './canvas';
import { fitColumns, type GridColumn } from './gridColumns';
import { COLOURS, lineHeightOf } from './look';
import { wrap, write } from './text';

interface GridCell {
  column: GridColumn;
  text: string;
}

interface RowLook {
  size: number;
  isBold: boolean;
  padding: number;
  fill?: string;
}

/** A taller row is cut into bands, so that it can run over the page. */
const LINES_TO_A_BAND = 12;
const FILLS = {
  heading: COLOURS.subtle,
  subtotal: undefined,
  total: COLOURS.tint,
};

function rowBands(
  canvas: Canvas,
  cells: GridCell[],
  { size, isBold, padding, fill }: RowLook,
): Band[] {
  const { pdf } = canvas;
  const wrapped = cells
    .filter(cell => cell.text)
    .map(({ column, text }) => {
      const style = { size, isBold, align: column.align };
      const width = column.width - 2 * column.padding;
      return {
        style,
        box: { x: column.x + column.padding, width },
        lines: column.kind === 'text' ? wrap(pdf, text, width, style) : [text],
      };
    });
  const count = Math.max(1, ...wrapped.map(cell => cell.lines.length));
  return Array.from({ length: Math.ceil(count / LINES_TO_A_BAND) }, (_, at) => {
    const start = at * LINES_TO_A_BAND;
    const end = Math.min(count, start + LINES_TO_A_BAND);
    const above = start === 0 ? padding : 0;
    const below = end === count ? padding : 0;
    const height = above + (end - start) * lineHeightOf({ size }) + below;
    return {
      height,
      draw(top) {
        if (fill) {
          shade(pdf, canvas, top, height, fill);
        }
        wrapped.forEach(({ lines, box, style }) =>
          write(pdf, lines.slice(start, end), box, top + above, style),
        );
      },
    };
  });
}

function cellsOf(
  columns: GridColumn[],
  line: TableLine,
  texts: string[],
): GridCell[] {
  const span = labelSpan(line);
  return columns.map((column, at) => {
    if (at !== span?.start) {
      return { column, text: texts[at] ?? '' };
    }
    const last = columns[span.end - 1] ?? column;
    const width = last.x + last.width - column.x;
    return {
      column: { ...column, width, kind: 'text', align: 'left' },
      text: line.label ?? '',
    };
  });
}

const ruledBelow = (canvas: Canvas, band: Band): Band => ({
  ...band,
  draw(top) {
    band.draw?.(top);
    rule(canvas.pdf, canvas, top + band.height);
  },
});

export function gridBands(canvas: Canvas, table: Table): Band[] {
  const texts = showLines(canvas.formats, table);
  const { size, columns } = fitColumns(
    canvas,
    table.columns.map(column => ({ ...column, label: headOf(column) })),
    texts,
  );
  const isSigned = columns.some(column => column.kind === 'signature');
  const heads = rowBands(
    canvas,
    columns.map(column => ({
      column: { ...column, kind: 'text' },
      text: column.label,
    })),
    { size, isBold: true, padding: 4, fill: COLOURS.tint },
  );
  const bands: Band[] = heads.map(band => ({
    ...band,
    shouldKeepWithNext: true,
  }));
  for (const [at, line] of table.lines.entries()) {
    const { role, photoIds = [] } = line;
    const parts = [
      ...rowBands(canvas, cellsOf(columns, line, texts[at] ?? []), {
        size,
        isBold: role !== undefined,
        padding: isSigned && !role ? 9 : 3,
        fill: role && FILLS[role],
      }),
      ...photoBands(canvas, photoIds),
    ];
    const isBeforeTotal = table.lines[at + 1]?.role === 'total';
    parts.forEach((part, index) =>
      bands.push({
        ...(index + 1 === parts.length ? ruledBelow(canvas, part) : part),
        head: heads[0],
        shouldKeepWithNext:
          index + 1 === parts.length
            ? role === 'heading' || isBeforeTotal
            : index + 2 === parts.length,
      }),
    );
  }
  return bands;
}
