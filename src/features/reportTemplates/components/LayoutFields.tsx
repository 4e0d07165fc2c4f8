import ArrowUpDown from 'lucide-react-native/icons/arrow-up-down';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { useTranslation } from '../../../shared/application/translation';
import {
  Button,
  MultiSelectField,
  Select,
  SelectField,
  SwitchField,
  useDisclosure,
  useFieldList,
} from '../../../shared/ui';
import { blankFilter } from '../hooks/useFilterFields';
import { useLayoutFields } from '../hooks/useLayoutFields';
import { ColumnOrderSheet } from './ColumnOrderSheet';
import { FilterFields } from './FilterFields';

export function LayoutFields({ isNew }: { isNew: boolean }): ReactElement {
  const { t } = useTranslation();
  const layout = useLayoutFields();
  const filters = useFieldList('filters');
  const ordering = useDisclosure();
  return (
    <>
      {isNew && (
        <Select
          label={t('reportTemplates.source')}
          options={layout.sources}
          value={layout.source}
          onChange={layout.changeSource}
        />
      )}
      <View>
        <MultiSelectField
          name="columns"
          label={t('reportTemplates.columns')}
          hint={layout.shown.map(({ label }) => label).join(' · ')}
          options={layout.available}
        />
        <View className="-ml-2 items-start">
          <Button
            variant="plain"
            icon={ArrowUpDown}
            label={t('reportTemplates.reorder')}
            onPress={ordering.open}
          />
        </View>
        {ordering.isOpen && <ColumnOrderSheet onClose={ordering.close} />}
      </View>
      {filters.names.map((name, at) => (
        <FilterFields
          key={name}
          name={name}
          number={at + 1}
          columns={layout.steering}
          onRemove={() => filters.remove(at)}
        />
      ))}
      <Button
        variant="secondary"
        icon={Plus}
        label={t('reportTemplates.addFilter')}
        onPress={() => filters.add(blankFilter(layout.steering[0]!.value))}
      />
      <SelectField
        isOptional
        name="groupBy"
        label={t('reportTemplates.groupBy')}
        placeholder={t('reportTemplates.noGroups')}
        options={layout.groupable}
      />
      {layout.isGrouped && (
        <SwitchField name="isSummary" label={t('reportTemplates.isSummary')} />
      )}
      {layout.summable.length > 0 && (
        <MultiSelectField
          isOptional
          name="totals"
          label={t('reportTemplates.totals')}
          options={layout.summable}
        />
      )}
      <SelectField
        isOptional
        name="sortBy"
        label={t('reportTemplates.sortBy')}
        placeholder={t('reportTemplates.usualOrder')}
        options={layout.steering}
      />
      {layout.isSorted && (
        <SwitchField
          name="isDescending"
          label={t('reportTemplates.isDescending')}
        />
      )}
    </>
  );
}
