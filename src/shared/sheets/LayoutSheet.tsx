import type { ReactElement } from 'react';
import {
  sheetOptions,
  type SheetOptions,
} from '../../../core/contracts/sheets';
import { useTranslation } from '../application/translation';
import {
  ChoiceField,
  FormSheet,
  MultiSelectField,
  NumberField,
  SelectField,
} from '../ui';
import { toLayoutValues, toOptions, type SheetColumn } from './layoutForm';
import type { Reading } from './useSheetImport';

interface Props {
  reading: Reading;
  columns: readonly SheetColumn[];
  onSubmit(options: SheetOptions): Promise<void>;
  onClose(): void;
}

export function LayoutSheet({
  reading: { preview, options },
  columns,
  ...form
}: Props): ReactElement {
  const { t } = useTranslation();
  const headings = preview.headings.map(({ letter, title, sample }) => ({
    value: letter,
    label: title ? `${letter} · ${title}` : letter,
    hint: sample,
  }));
  const none = { value: null, label: t('sheets.notInFile') };
  return (
    <FormSheet
      {...form}
      isLong
      title={t('sheets.adjust')}
      submitLabel={t('sheets.readAgain')}
      schema={sheetOptions}
      initialValues={toLayoutValues(preview, columns)}
      toInput={values => toOptions(values, preview, options)}
    >
      <NumberField
        name="headerRow"
        label={t('sheets.headerRow')}
        hint={t('sheets.headerRowHint')}
      />
      {columns.map(({ key, label, isSum }) => {
        const field = {
          name: `columns.${key}`,
          label,
          placeholder: none.label,
        };
        return isSum ? (
          <MultiSelectField
            key={key}
            {...field}
            options={headings}
            hint={t('sheets.addedHint')}
          />
        ) : (
          <SelectField<string | null>
            key={key}
            {...field}
            options={[none, ...headings]}
          />
        );
      })}
      <ChoiceField
        name="decimalMark"
        label={t('sheets.decimalMark')}
        options={[
          { value: '.', label: t('sheets.point') },
          { value: ',', label: t('sheets.comma') },
        ]}
      />
      {columns.some(({ isDate }) => isDate) && (
        <ChoiceField
          name="dateOrder"
          label={t('sheets.dateOrder')}
          options={[
            { value: 'dayFirst', label: t('sheets.dayFirst') },
            { value: 'monthFirst', label: t('sheets.monthFirst') },
          ]}
        />
      )}
    </FormSheet>
  );
}
