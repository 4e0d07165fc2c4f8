import type { Colours } from '../theme/colours';

export interface Series {
  label: string;
  kind: 'bar' | 'line' | 'dashed';
  values: readonly (number | null)[];
  /** Which of the chart colours it takes, if not the next in turn. */
  colourIndex?: number;
}

export interface ColouredSeries extends Series {
  colour: string;
}

const ROLES = ['series1', 'series2', 'series3', 'series4', 'series5'] as const;

export const DASHES = '5 5';

export const withColours = (
  series: readonly Series[],
  colours: Colours,
): ColouredSeries[] =>
  series.map((one, index) => ({
    ...one,
    colour:
      colours[ROLES[(one.colourIndex ?? index) % ROLES.length] ?? 'series1'],
  }));
