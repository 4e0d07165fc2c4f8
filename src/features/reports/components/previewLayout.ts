import type {
  Table,
  TableLine,
  ValueKind,
} from '../../../../core/contracts/table';
import { headOf, labelSpan, showLines } from '../../../../core/domain/table';
import { shareWidth, totalWidth } from '../../../../core/domain/tableWidths';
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

const LETTER_WIDTH = 7.2;
const PADDING = 18;
const FEWEST_LETTERS = 12;
const MOST_LETTERS = 60;

const longestOf = (texts: string[]): number =>
  texts.reduce((most, text) => Math.max(most, text.length), 0);

/** Text can't be measured before it is drawn, so widths go by counts of letters. */
export function layOutPreview(
  table: Table,
  formats: Formats,
  { room, fontScale }: { room: number; fontScale: number },
): PreviewLayout {
  const texts = showLines(formats, table);
  const widthOf = (letters: number): number =>
    Math.min(letters, MOST_LETTERS) * LETTER_WIDTH * fontScale + PADDING;
  const needs = table.columns.map((column, at) => {
    const text = headOf(column);
    const own = [...text.split(' '), ...texts.map(row => row[at] ?? '')];
    const most = longestOf(own);
    const least =
      column.kind === 'text'
        ? Math.max(
            longestOf(own.flatMap(each => each.split(/\s/))),
            Math.min(most, FEWEST_LETTERS),
            Math.min(most, MOST_LETTERS) / 3,
          )
        : most;
    return {
      text,
      kind: column.kind,
      least: widthOf(least),
      most: widthOf(Math.max(most, text.length)),
    };
  });
  const head: PreviewCell[] = shareWidth(needs, room);
  const rows = table.lines.map((line, row) => {
    const cells = head.map((cell, at) => ({
      ...cell,
      text: texts[row]?.[at] ?? '',
    }));
    const span = labelSpan(line);
    if (span) {
      const width = totalWidth(head.slice(span.start, span.end));
      cells.splice(span.start, span.end - span.start, {
        text: line.label ?? '',
        kind: 'text',
        width,
      });
    }
    return { ...line, cells };
  });
  return { head, rows, width: Math.floor(totalWidth(head)) };
}
