import type { TableColumn } from '../../../../core/contracts/table';
import { isFigure } from '../../../../core/domain/table';
import { shareWidth, totalWidth } from '../../../../core/domain/tableWidths';
import type { Canvas } from './canvas';
import { widthOf } from './lines';
import type { TextStyle } from './look';
import type { Box } from './text';

export interface GridColumn extends Box, TableColumn {
  padding: number;
  align: TextStyle['align'];
}

const SIZE = 8;
const NARROWEST_TEXT = 80;
const WIDEST_TEXT = 320;
const SIGNATURE_WIDTH = 84;
/** Several of the longest texts are measured, since the longest need not be the widest. */
const MEASURED = 8;

function needsOf(
  { pdf }: Canvas,
  { label, kind }: TableColumn,
  texts: string[],
): { least: number; most: number; padding: number } {
  const widest = (some: string[]): number =>
    Math.max(
      0,
      ...some.map(text => widthOf(pdf, text, { size: SIZE, isBold: true })),
    );
  const padding = kind === 'mark' ? 1.5 : 4;
  const longest = [...new Set(texts)].sort((a, b) => b.length - a.length);
  const body =
    kind === 'signature' ? SIGNATURE_WIDTH : widest(longest.slice(0, MEASURED));
  const fitting = (heads: string[], textLimit: number): number =>
    Math.max(
      widest(heads),
      kind === 'text' ? Math.min(body, textLimit) : body,
    ) +
    2 * padding;
  return {
    least: fitting(label.split(/\s/), NARROWEST_TEXT),
    most: fitting([label], WIDEST_TEXT),
    padding,
  };
}

/** Figures never wrap. Text takes the room that is left, and the type shrinks when there is none. */
export function fitColumns(
  canvas: Canvas,
  columns: TableColumn[],
  rows: string[][],
): { size: number; columns: GridColumn[] } {
  const needs = columns.map((column, at) => {
    const texts = rows.map(row => row[at] ?? '');
    return { ...column, ...needsOf(canvas, column, texts) };
  });
  const shared = shareWidth(needs, canvas.width);
  const scale = canvas.width / totalWidth(shared);
  let x = canvas.x;
  return {
    size: SIZE * scale,
    columns: shared.map(({ label, kind, ...column }) => {
      const width = column.width * scale;
      const side = isFigure(kind) ? 'right' : 'left';
      x += width;
      return {
        label,
        kind,
        width,
        x: x - width,
        padding: column.padding * scale,
        align: kind === 'mark' || kind === 'signature' ? 'center' : side,
      };
    }),
  };
}
