import type { ReactElement } from 'react';
import { View } from 'react-native';
import type { ReportKey } from '../../../../core/domain/reportSources';
import { useTranslation } from '../../../shared/application/translation';
import { Chips, DayPicker, FieldRow, Grid, Select } from '../../../shared/ui';
import { usePartyOptions } from '../hooks/usePartyOptions';
import type { Choice, ReportViewModel } from '../hooks/useReport';

function PartySelect({
  source,
  ...choice
}: Choice & { source: ReportKey | undefined }): ReactElement {
  const { t } = useTranslation();
  const options = usePartyOptions(source);
  return (
    <Select
      {...choice}
      isOptional
      label={t('reports.columns.party')}
      placeholder={t('reports.everyone')}
      options={options}
    />
  );
}

export function ReportScope({
  template,
  period,
  project,
  party,
}: ReportViewModel): ReactElement {
  const { t } = useTranslation();
  const { from, to } = period;
  return (
    <View className="gap-4">
      <Chips
        label={t('reports.period')}
        options={period.presets.map(value => ({
          value,
          label: t(`reports.presets.${value}`),
        }))}
        value={period.preset}
        onChange={period.choosePreset}
      />
      <Grid columns={{ phone: 1, desk: 3 }}>
        <FieldRow>
          <DayPicker
            label={t('reports.from')}
            value={from}
            onChange={period.changeFrom}
          />
          <DayPicker
            label={t('reports.to')}
            value={to}
            error={from > to ? t('problems.endsBeforeStart') : undefined}
            onChange={period.changeTo}
          />
        </FieldRow>
        {project.options.length > 1 && (
          <Select {...project} label={t('reports.project')} />
        )}
        {party && <PartySelect {...party} source={template?.source} />}
      </Grid>
    </View>
  );
}
