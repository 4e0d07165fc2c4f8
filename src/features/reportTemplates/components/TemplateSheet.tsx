import Trash from 'lucide-react-native/icons/trash';
import type { ReactElement } from 'react';
import { templateInput } from '../../../../core/contracts/reportTemplates';
import { useTranslation } from '../../../shared/application/translation';
import { FormSheet, MenuRow, TextField } from '../../../shared/ui';
import { withoutLeftovers } from '../hooks/useLayoutFields';
import type { Template } from '../hooks/useTemplates';
import { useTemplateSheet } from '../hooks/useTemplateSheet';
import { LayoutFields } from './LayoutFields';

interface Props {
  /** The template to change, or the one that a new template starts from. */
  model: Template;
  isNew: boolean;
  onClose(): void;
}

export function TemplateSheet({ model, isNew, onClose }: Props): ReactElement {
  const { t } = useTranslation();
  const { initialValues, save, remove } = useTemplateSheet(
    model,
    isNew ? undefined : model.id,
  );
  return (
    <FormSheet
      isLong
      title={t(isNew ? 'reportTemplates.add' : 'reportTemplates.edit')}
      schema={templateInput}
      initialValues={initialValues}
      toInput={withoutLeftovers}
      submitLabel={t('common.save')}
      onSubmit={save}
      onClose={onClose}
    >
      <TextField name="name" label={t('common.name')} />
      <LayoutFields isNew={isNew} />
      {remove && (
        <MenuRow
          isDanger
          icon={Trash}
          label={t('reportTemplates.remove')}
          onPress={remove}
        />
      )}
    </FormSheet>
  );
}
