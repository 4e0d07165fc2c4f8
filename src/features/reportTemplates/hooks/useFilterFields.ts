import { useForm } from 'react-final-form';
import { COLUMNS, type ValueKey } from '../../../../core/domain/reportColumns';
import {
  testLabelOf,
  testsFor,
  type Filter,
  type FilterTest,
} from '../../../../core/domain/reportLayout';
import { useTranslation } from '../../../shared/application/translation';
import { useFieldValue } from '../../../shared/ui';
import { useFirms } from '../../parties';
import type { Options } from './useLayoutFields';

interface FilterFieldsViewModel {
  column: ValueKey | null;
  changeColumn(column: ValueKey | null): void;
  tests: Options<FilterTest>;
  /** The values to pick from, where there is a fixed set. */
  values: Options<string> | undefined;
}

export const blankFilter = (column: ValueKey): Partial<Filter> => ({
  column,
  test: testsFor(column)[0],
});

export function useFilterFields(name: string): FilterFieldsViewModel {
  const { t } = useTranslation();
  const form = useForm();
  const { data: firms = [] } = useFirms();
  const column = useFieldValue<ValueKey | undefined>(`${name}.column`) ?? null;
  const spec = column ? COLUMNS[column] : undefined;
  return {
    column,
    changeColumn(picked) {
      if (picked && picked !== column) {
        form.change(name, blankFilter(picked));
      }
    },
    tests: column
      ? testsFor(column).map(value => ({
          value,
          label: t(testLabelOf(column, value)),
        }))
      : [],
    values:
      spec?.kind === 'party'
        ? firms.map(firm => ({ value: firm.id, label: firm.name }))
        : spec?.choices &&
          Object.entries(spec.choices).map(([value, label]) => ({
            value,
            label: t(label),
          })),
  };
}
