import type { ReactElement } from 'react';
import { projectApi, type Project } from '../../../../core/contracts/projects';
import { timeZoneNames } from '../../../../core/domain/calendar';
import { useTranslation } from '../../../shared/application/translation';
import {
  Button,
  DateField,
  DecimalField,
  FieldRow,
  FormSheet,
  SelectField,
  TextField,
} from '../../../shared/ui';
import { useProjectSheet } from '../hooks/useProjectSheet';
import { LocationFields } from './LocationFields';

const TIME_ZONE_OPTIONS = timeZoneNames().map(name => ({
  value: name,
  label: name.replace(/_/g, ' '),
}));

interface ProjectSheetProps {
  project?: Project;
  onCreated?(project: Project): void;
  onClose(): void;
}

export function ProjectSheet({
  project,
  onCreated,
  onClose,
}: ProjectSheetProps): ReactElement {
  const { t } = useTranslation();
  const vm = useProjectSheet(project, onClose, onCreated);
  return (
    <FormSheet
      title={t(project ? 'projects.edit' : 'projects.newProject')}
      submitLabel={t('common.save')}
      schema={projectApi.create.input}
      initialValues={vm.initialValues}
      onSubmit={vm.save}
      onClose={onClose}
      isLong
    >
      <TextField name="name" label={t('projects.name')} />
      <DecimalField
        name="budget"
        label={t('projects.budget')}
        unit={vm.currency}
      />
      <FieldRow>
        <DateField name="startDate" label={t('projects.startDate')} />
        <DateField name="plannedEnd" label={t('projects.plannedEnd')} />
      </FieldRow>
      <LocationFields />
      <SelectField
        name="timeZone"
        label={t('projects.timeZone')}
        hint={t('projects.timeZoneHint')}
        options={TIME_ZONE_OPTIONS}
      />
      {vm.remove && (
        <Button
          variant="secondary"
          label={t('projects.remove')}
          onPress={vm.remove}
        />
      )}
    </FormSheet>
  );
}
