import Trash from 'lucide-react-native/icons/trash';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { COLUMNS, type ValueKey } from '../../../../core/domain/reportColumns';
import { isFigure } from '../../../../core/domain/table';
import { useTranslation } from '../../../shared/application/translation';
import {
  DateField,
  DecimalField,
  Grid,
  IconButton,
  Panel,
  Select,
  SelectField,
  Text,
  TextField,
} from '../../../shared/ui';
import { WorkerField } from '../../workers';
import { useFilterFields } from '../hooks/useFilterFields';
import type { Options } from '../hooks/useLayoutFields';

interface ValueProps {
  name: string;
  label: string;
  column: ValueKey;
  options: Options<string> | undefined;
}

function ValueField({ column, options, ...field }: ValueProps): ReactElement {
  const { kind } = COLUMNS[column];
  if (column === 'worker') {
    return <WorkerField {...field} gives="partyId" />;
  }
  if (options) {
    return <SelectField {...field} options={options} />;
  }
  if (isFigure(kind)) {
    return <DecimalField {...field} isSigned />;
  }
  return kind === 'text' ? <TextField {...field} /> : <DateField {...field} />;
}

interface Props {
  name: string;
  number: number;
  columns: Options<ValueKey>;
  onRemove(): void;
}

export function FilterFields({
  name,
  number,
  columns,
  onRemove,
}: Props): ReactElement {
  const { t } = useTranslation();
  const { column, changeColumn, tests, values } = useFilterFields(name);
  return (
    <Panel>
      <View className="flex-row items-center justify-between">
        <Text variant="eyebrow">
          {t('reportTemplates.filterNumber', { number })}
        </Text>
        <IconButton
          isPlain
          icon={Trash}
          label={t('reportTemplates.removeFilter', { number })}
          onPress={onRemove}
        />
      </View>
      <Grid columns={{ phone: 1, desk: 3 }}>
        <Select
          label={t('reportTemplates.column')}
          options={columns}
          value={column}
          onChange={changeColumn}
        />
        <SelectField
          name={`${name}.test`}
          label={t('reportTemplates.test')}
          options={tests}
        />

        {column && (
          <ValueField
            key={column}
            name={`${name}.value`}
            label={t('reportTemplates.value')}
            column={column}
            options={values}
          />
        )}
      </Grid>
    </Panel>
  );
}
