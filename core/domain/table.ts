import type {
  Cell,
  Table,
  TableColumn,
  TableLine,
  ValueKind,
} from '../contracts/table';
import type { Formats } from '../locales/formats';

const FIGURE_KINDS: readonly string[] = [
  'money',
  'rate',
  'quantity',
  'percent',
  'serial',
];

export const isFigure = (kind: string): boolean => FIGURE_KINDS.includes(kind);

/** A value as people read it, on screen and on paper. */
export function showValue(
  formats: Formats,
  value: Cell | undefined,
  kind: ValueKind = 'text',
): string {
  if (!value) {
    return '';
  }
  switch (kind) {
    case 'text':
    case 'serial':
    case 'mark':
    case 'signature':
      return value;
    default:
      return formats[kind](value);
  }
}

/** A ratio that can't be worked out shows a dash. */
export const showLines = (
  formats: Formats,
  { columns, lines }: Table,
): string[][] =>
  lines.map(({ role, cells }) =>
    columns.map(({ kind }, at) => {
      const isRatio = !role && (kind === 'percent' || kind === 'rate');
      return showValue(formats, cells[at], kind) || (isRatio ? '–' : '');
    }),
  );

/** The shorter form for a chart's axes. */
export function showBriefly(
  formats: Formats,
  value: string,
  kind: ValueKind,
): string {
  if (kind === 'money' || kind === 'rate') {
    return formats.shortMoney(value);
  }
  return kind === 'day'
    ? formats.shortDay(value)
    : showValue(formats, value, kind);
}

/** A muster roll heads each day with its number alone. */
export const headOf = ({ kind, label }: TableColumn): string =>
  kind === 'mark' ? String(Number(label.slice(-2))) : label;

/** The first run of empty cells, where a line's label stands. */
export function labelSpan({
  label,
  cells,
}: TableLine): { start: number; end: number } | null {
  const start = label === undefined ? -1 : cells.indexOf(null);
  if (start < 0) {
    return null;
  }
  const end = cells.findIndex((cell, at) => at > start && cell !== null);
  return { start, end: end < 0 ? cells.length : end };
}
