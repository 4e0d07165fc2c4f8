import type {
  Table,
  TableLine,
  ValueKind,
} from '../../../../core/contracts/table';
import { headOf, labelSpan, showValue } from '../../../../core/domain/table';
import type { Formats } from '../../../../core/locales/formats';

export interface PreviewCell {
  text: string;
  kind: ValueKind;
  width: number;
}

interface PreviewLayout {
  width: number;
  head: PreviewCell[];
  rows: (Omit<TableLine, 'cells'> & { cells: PreviewCell[] })[];
}

const LETTER_WIDTH = 9.5;
const PADDING = 16;
const WIDEST_TEXT = 220;
const SHORTEST_TEXT = 8;

const longestOf = (texts: string[]): number =>
  Math.max(...texts.map(text => text.length));

const widthOf = (cells: PreviewCell[]): number =>
  cells.reduce((sum, cell) => sum + cell.width, 0);

/** Each column is as wide as its longest figure, or as its text up to a point. */
export function layOutPreview(
  { columns, lines }: Table,
  formats: Formats,
  fontScale: number,
): PreviewLayout {
  const head = columns.map((column, at) => {
    const { kind } = column;
    const text = headOf(column);
    const letters = longestOf([
      ...text.split(' '),
      ...lines.map(line => showValue(formats, line.cells[at], kind)),
    ]);
    const width =
      kind === 'text'
        ? Math.min(WIDEST_TEXT, Math.max(letters, SHORTEST_TEXT) * LETTER_WIDTH)
        : (letters + 0.5) * LETTER_WIDTH;
    return { text, kind, width: Math.ceil(width * fontScale) + PADDING };
  });
  const cellsOf = (line: TableLine): PreviewCell[] => {
    const cells = head.map((cell, at) => ({
      ...cell,
      text: showValue(formats, line.cells[at], cell.kind),
    }));
    const span = labelSpan(line);
    if (span) {
      const width = widthOf(head.slice(span.start, span.end));
      cells.splice(span.start, span.end - span.start, {
        text: line.label ?? '',
        kind: 'text',
        width,
      });
    }
    return cells;
  };
  return {
    head,
    width: widthOf(head),
    rows: lines.map(line => ({ ...line, cells: cellsOf(line) })),
  };
}
