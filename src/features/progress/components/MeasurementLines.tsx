import Plus from 'lucide-react-native/icons/plus';
import type { ReactElement } from 'react';
import { useTranslation } from '../../../shared/application/translation';
import {
  Button,
  DecimalField,
  FieldRow,
  Panel,
  SwitchField,
  TextField,
  useFieldList,
} from '../../../shared/ui';

const DIMENSION_ROWS = [
  ['number', 'length'],
  ['breadth', 'depth'],
] as const;

export function MeasurementLines(): ReactElement {
  const { t } = useTranslation();
  const lines = useFieldList('measurements');
  return (
    <>
      {lines.names.map((line, index) => (
        <Panel key={line}>
          <TextField
            name={`${line}.label`}
            label={t('progress.lineLabel')}
            isOptional
          />
          {DIMENSION_ROWS.map(row => (
            <FieldRow key={row[0]}>
              {row.map(dimension => (
                <DecimalField
                  key={dimension}
                  name={`${line}.${dimension}`}
                  label={t(`progress.dimensions.${dimension}`)}
                />
              ))}
            </FieldRow>
          ))}
          <SwitchField
            name={`${line}.isDeduction`}
            label={t('progress.deduction')}
          />
          {lines.names.length > 1 && (
            <Button
              variant="plain"
              label={t('progress.removeLine')}
              onPress={() => lines.remove(index)}
            />
          )}
        </Panel>
      ))}
      <Button
        variant="secondary"
        icon={Plus}
        label={t('progress.addLine')}
        onPress={() => lines.add({})}
      />
    </>
  );
}
