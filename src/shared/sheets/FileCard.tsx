import type { ReactElement } from 'react';
import { useTranslation } from '../application/translation';
import { Button, ButtonRow, Card, Select, Text } from '../ui';
import type { SheetColumn } from './layoutForm';
import type { Reading, SheetImport } from './useSheetImport';

interface Props {
  flow: SheetImport;
  reading: Reading;
  columns: readonly SheetColumn[];
  onAdjust(): void;
}

export function FileCard({
  flow,
  reading: { file, preview },
  columns,
  onAdjust,
}: Props): ReactElement {
  const { t } = useTranslation();
  const facts = [
    preview.headerRow
      ? t('sheets.layout', { row: preview.headerRow })
      : t('sheets.noHeader'),
    ...columns
      .filter(({ key }) => preview.columns[key])
      .map(({ key, label }) => `${label}:\u00A0${preview.columns[key]}`),
  ];
  return (
    <Card title={file.name}>
      {preview.sheets.length > 1 && (
        <Select
          label={t('sheets.sheet')}
          options={preview.sheets.map(sheet => ({
            value: sheet,
            label: sheet,
          }))}
          value={preview.sheet}
          onChange={flow.chooseSheet}
        />
      )}
      <Text tone="muted">{facts.join(' · ')}</Text>
      <ButtonRow>
        <Button
          variant="secondary"
          label={t('sheets.anotherFile')}
          isBusy={flow.isReading}
          onPress={flow.pickFile}
        />
        <Button
          variant="secondary"
          label={t('sheets.adjust')}
          isDisabled={flow.isReading}
          onPress={onAdjust}
        />
      </ButtonRow>
    </Card>
  );
}
