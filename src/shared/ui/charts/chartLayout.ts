import { scaleLinear } from 'd3-scale';

export const CHART_HEIGHT = 200;
export const PLOT_TOP = 10;
export const PLOT_BOTTOM = CHART_HEIGHT - 26;
export const AXIS_GAP = 8;
const CHARACTER_WIDTH = 7;

export interface ChartLayout {
  width: number;
  left: number;
  /** The width that each category gets. */
  step: number;
  ticks: { value: number; text: string }[];
  /** As many of the categories' names as fit without touching. */
  names: { centre: number; text: string }[];
  x(index: number): number;
  y(value: number): number;
}

interface Content {
  categories: readonly string[];
  values: number[];
  formatTick(value: number): string;
}

const widest = (texts: readonly string[]): number =>
  Math.max(...texts.map(text => text.length)) * CHARACTER_WIDTH;

export function layOutChart(
  width: number,
  { categories, values, formatTick }: Content,
): ChartLayout {
  const low = Math.min(0, ...values);
  const high = Math.max(0, ...values);
  const y = scaleLinear(
    [low, high === low ? 1 : high],
    [PLOT_BOTTOM, PLOT_TOP],
  ).nice(4);
  const hasFractions = !values.every(Number.isInteger);
  const ticks = y
    .ticks(4)
    .filter(value => hasFractions || Number.isInteger(value))
    .map(value => ({ value, text: formatTick(value) }));
  const left = widest(ticks.map(tick => tick.text)) + 2 * AXIS_GAP;
  const step = Math.max(1, width - left) / categories.length;
  const x = (index: number): number => left + step * (index + 0.5);
  const every = Math.ceil((widest(categories) + AXIS_GAP) / step);
  const names = categories
    .map((text, index) => ({ centre: x(index), text }))
    .filter(
      ({ centre, text }, index) =>
        index % every === 0 && centre + widest([text]) / 2 <= width,
    );
  return { width, left, step, ticks, names, x, y };
}
