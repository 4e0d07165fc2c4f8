import type { ReactElement } from 'react';
import { REPORT_FORMATS } from '../../../../core/contracts/reports';
import {
  reportScheduleApi,
  type ReportSchedule,
} from '../../../../core/contracts/reportSchedules';
import { FREQUENCIES } from '../../../../core/domain/reportSchedules';
import { useTranslation } from '../../../shared/application/translation';
import {
  ChoiceField,
  FormSheet,
  MultiSelectField,
  SelectField,
  useFieldValue,
} from '../../../shared/ui';
import {
  useScheduleSheet,
  type ScheduleSheetViewModel,
} from '../hooks/useScheduleSheet';

interface Props {
  schedule?: ReportSchedule;
  template?: string;
  onClose(): void;
}

function ScheduleFields({ vm }: { vm: ScheduleSheetViewModel }): ReactElement {
  const { t } = useTranslation();
  const template = useFieldValue<string>('template');
  const frequency = useFieldValue<ReportSchedule['frequency']>('frequency');
  return (
    <>
      <SelectField
        name="template"
        label={t('reportSchedules.report')}
        options={vm.reports}
      />
      <MultiSelectField
        name="recipients"
        label={t('reportSchedules.recipients')}
        hint={t('reportSchedules.recipientsHint')}
        options={vm.recipientsFor(template)}
      />
      <ChoiceField
        name="frequency"
        label={t('reportSchedules.frequency')}
        hint={frequency && t(`reportSchedules.when.${frequency}`)}
        options={FREQUENCIES.map(value => ({
          value,
          label: t(`reportSchedules.frequencies.${value}`),
        }))}
      />
      <ChoiceField
        name="format"
        label={t('reportSchedules.format')}
        options={REPORT_FORMATS.map(value => ({
          value,
          label: t(`reportSchedules.formats.${value}`),
        }))}
      />
    </>
  );
}

export function ScheduleSheet({
  schedule,
  template,
  onClose,
}: Props): ReactElement {
  const { t } = useTranslation();
  const vm = useScheduleSheet(schedule);
  return (
    <FormSheet
      title={t(schedule ? 'reportSchedules.edit' : 'reportSchedules.add')}
      submitLabel={t('common.save')}
      schema={reportScheduleApi.create.input}
      initialValues={schedule ?? { ...vm.defaults, template }}
      onSubmit={vm.save}
      onClose={onClose}
    >
      <ScheduleFields vm={vm} />
    </FormSheet>
  );
}
