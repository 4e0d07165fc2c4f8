import type { SheetLayout, SheetOptions } from '../../../core/contracts/sheets';

export interface SheetColumn {
  /** Its key in the server's table spec. */
  key: string;
  label: string;
  isDate?: boolean;
  /** Lets the user add up several of the sheet's columns. */
  isSum?: boolean;
}

export interface LayoutValues extends Pick<
  SheetOptions,
  'headerRow' | 'decimalMark' | 'dateOrder'
> {
  columns: Record<string, string | string[] | null>;
}

export const toLayoutValues = (
  layout: SheetLayout,
  columns: readonly SheetColumn[],
): LayoutValues => ({
  headerRow: layout.headerRow,
  decimalMark: layout.decimalMark,
  dateOrder: layout.dateOrder,
  columns: Object.fromEntries(
    columns.map(({ key, isSum }) => [
      key,
      (isSum ? layout.columns[key]?.split('+') : layout.columns[key]) ?? null,
    ]),
  ),
});

/** Only what the user changed is fixed, so a new header row still finds its own columns. */
export function toOptions(
  values: Partial<LayoutValues>,
  layout: SheetLayout,
  earlier: SheetOptions,
): SheetOptions {
  const changed = (['headerRow', 'decimalMark', 'dateOrder'] as const)
    .filter(key => values[key] !== layout[key])
    .map(key => [key, values[key]]);
  const changedColumns = Object.keys({ ...layout.columns, ...values.columns })
    .map(
      key => [key, [values.columns?.[key]].flat().join('+') || null] as const,
    )
    .filter(([key, letters]) => letters !== (layout.columns[key] ?? null));
  return {
    ...earlier,
    ...Object.fromEntries(changed),
    sheet: layout.sheet,
    columns: { ...earlier.columns, ...Object.fromEntries(changedColumns) },
  };
}
