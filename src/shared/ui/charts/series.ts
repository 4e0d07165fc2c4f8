import type { Colours } from '../theme/colours';

export interface Series {
  label: string;
  kind: 'bar' | 'line' | 'dashed';
  values: readonly (number | null)[];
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
    colour: colours[ROLES[index % ROLES.length] ?? 'series1'],
  }));
