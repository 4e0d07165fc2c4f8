import { useForm } from 'react-final-form';
import {
  hasValue,
  isSummable,
  type ColumnKey,
  type ValueKey,
} from '../../../../core/domain/reportColumns';
import {
  builtInLayout,
  layoutFor,
  type Layout,
} from '../../../../core/domain/reportLayout';
import {
  columnsFor,
  REPORT_KEYS,
  type ReportKey,
} from '../../../../core/domain/reportSources';
import { useTranslation } from '../../../shared/application/translation';
import { useWorkspace } from '../../../shared/application/workspace';
import { useFieldValue } from '../../../shared/ui';

export type Options<Value> = { value: Value; label: string }[];

interface LayoutFieldsViewModel {
  source: ReportKey;
  sources: Options<ReportKey>;
  changeSource(source: ReportKey | null): void;
  available: Options<ColumnKey>;
  shown: Options<ColumnKey>;
  summable: Options<ColumnKey>;
  groupable: Options<ColumnKey>;
  steering: Options<ValueKey>;
  moveUp(place: number): void;
  isGrouped: boolean;
  isSorted: boolean;
}

/** A column that is taken away takes its total and its grouping with it. */
export function withoutLeftovers<Values extends Layout>(
  values: Values,
): Values {
  const { columns, totals, sortBy, isDescending, isSummary } = values;
  const groupBy = columns.find(key => key === values.groupBy) ?? null;
  return {
    ...values,
    groupBy,
    totals: totals.filter(key => columns.includes(key)),
    isSummary: isSummary && groupBy !== null,
    isDescending: isDescending && sortBy !== null,
  };
}

export function useLayoutFields(): LayoutFieldsViewModel {
  const { t } = useTranslation();
  const { role } = useWorkspace();
  const form = useForm();
  const source = useFieldValue<ReportKey>('source');
  const columns = useFieldValue<ColumnKey[]>('columns');
  const groupBy = useFieldValue<ColumnKey>('groupBy');
  const available = columnsFor(role, source);
  const optionsOf = <Key extends ColumnKey>(keys: Key[]): Options<Key> =>
    keys.map(value => ({
      value,
      label: t(`reports.columns.${value as ColumnKey}`),
    }));
  return {
    source,
    sources: REPORT_KEYS.filter(key => columnsFor(role, key).length > 0).map(
      value => ({ value, label: t(`reports.titles.${value}`) }),
    ),
    changeSource(picked) {
      if (picked && picked !== source) {
        const fresh = Object.entries(layoutFor(role, builtInLayout(picked)));
        form.batch(() =>
          fresh.forEach(([name, value]) => form.change(name, value)),
        );
      }
    },
    available: optionsOf(available),
    shown: optionsOf(columns),
    summable: optionsOf(columns.filter(isSummable)),
    groupable: optionsOf(
      columns.filter(key => hasValue(key) && !isSummable(key)),
    ),
    steering: optionsOf(available.filter(hasValue)),
    moveUp(place) {
      const moved = [...columns];
      moved.splice(place - 1, 0, ...moved.splice(place, 1));
      form.change('columns', moved);
    },
    isGrouped: columns.includes(groupBy),
    isSorted: Boolean(useFieldValue('sortBy')),
  };
}
