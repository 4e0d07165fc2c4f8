import type { ReactElement, ReactNode } from 'react';
import { useForm } from 'react-final-form';
import { View } from 'react-native';
import { useTranslation } from '../../application/translation';
import { Button } from '../basics/Button';
import { ButtonRow } from '../basics/ButtonRow';
import { Sheet } from '../dialogs/Sheet';
import { useDialogs } from '../dialogs/useDialogs';
import { FormNotice } from './FormNotice';
import { hasChanged } from './formValues';
import { SubmitButton, type SubmitLook } from './SubmitButton';

export interface GuardedSheetProps extends SubmitLook {
  title: string;
  onClose(): void;
  isLong?: boolean;
  children: ReactNode;
}

/** A form's sheet. It asks before typed input is thrown away, and stays until a submission is answered. */
export function GuardedSheet({
  onClose,
  submitLabel,
  isDanger,
  ...sheet
}: GuardedSheetProps): ReactElement {
  const { t } = useTranslation();
  const form = useForm();
  const dialogs = useDialogs();

  const close = async (): Promise<void> => {
    const { values, initialValues, submitting } = form.getState();
    if (submitting) {
      return;
    }
    const shouldClose =
      !hasChanged(values, initialValues) ||
      (await dialogs.confirm({
        title: t('ui.discardTitle'),
        text: t('ui.discardText'),
        confirmLabel: t('ui.discard'),
        cancelLabel: t('ui.keepEditing'),
        isDanger: true,
      }));
    if (shouldClose) {
      onClose();
    }
  };

  return (
    <Sheet
      {...sheet}
      onClose={close}
      footer={
        <>
          <FormNotice />
          <View className="lg:self-end">
            <ButtonRow>
              <Button
                variant="secondary"
                label={t('common.cancel')}
                onPress={close}
              />
              <SubmitButton submitLabel={submitLabel} isDanger={isDanger} />
            </ButtonRow>
          </View>
        </>
      }
    />
  );
}
