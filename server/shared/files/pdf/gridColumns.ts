import type { TableColumn } from '../../../../core/contracts/table';
import { isFigure } from '../../../../core/domain/table';
import type { Canvas } from './canvas';
import type { TextStyle } from './look';
import { widthOf, type Box } from './text';

export interface GridColumn extends Box, TableColumn {
  padding: number;
  align: TextStyle['align'];
}

const SIZE = 8;
const NARROWEST_TEXT = 64;
const WIDEST_TEXT = 320;
const SIGNATURE_WIDTH = 84;
/** The longest texts are measured, since the longest need not be the widest. */
const MEASURED = 8;

const total = (numbers: number[]): number => numbers.reduce((a, b) => a + b, 0);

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
  const padding = kind === 'mark' ? 1 : 4;
  const head = widest(label.split(/\s/));
  const longest = [...new Set(texts)].sort((a, b) => b.length - a.length);
  const body =
    kind === 'signature' ? SIGNATURE_WIDTH : widest(longest.slice(0, MEASURED));
  const upTo = (limit: number): number =>
    Math.max(head, kind === 'text' ? Math.min(body, limit) : body) +
    2 * padding;
  return { least: upTo(NARROWEST_TEXT), most: upTo(WIDEST_TEXT), padding };
}

/** Figures never wrap. Text takes the room that is left, and the type shrinks when there is none. */
export function fitColumns(
  canvas: Canvas,
  columns: TableColumn[],
  rows: string[][],
): { size: number; columns: GridColumn[] } {
  const needs = columns.map((column, at) => ({
    column,
    ...needsOf(
      canvas,
      column,
      rows.map(row => row[at] ?? ''),
    ),
  }));
  const least = total(needs.map(need => need.least));
  const wanted = total(needs.map(need => need.most)) - least;
  const scale = Math.min(1, canvas.width / least);
  const spare = Math.max(0, canvas.width - least);
  const granted = wanted && Math.min(1, spare / wanted);
  const extra = Math.max(0, spare - wanted) / columns.length;
  let x = canvas.x;
  return {
    size: SIZE * scale,
    columns: needs.map(({ column, ...need }) => {
      const width =
        need.least * scale + (need.most - need.least) * granted + extra;
      const side = isFigure(column.kind) ? 'right' : 'left';
      x += width;
      return {
        ...column,
        x: x - width,
        width,
        padding: need.padding * scale,
        align: column.kind === 'mark' ? 'center' : side,
      };
    }),
  };
}
