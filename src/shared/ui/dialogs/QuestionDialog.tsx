import type { ReactElement } from 'react';
import { ScrollView, View } from 'react-native';
import { useTranslation } from '../../application/translation';
import { Button } from '../basics/Button';
import { ButtonRow } from '../basics/ButtonRow';
import { Text } from '../basics/Text';
import type { Question } from './dialogStore';
import { Overlay } from './Overlay';

interface Props {
  question: Question;
  onAnswer(isConfirmed: boolean): void;
}

export function QuestionDialog({
  question: { title, text, confirmLabel, cancelLabel, isDanger },
  onAnswer,
}: Props): ReactElement {
  const { t } = useTranslation();
  const dismiss = (): void => onAnswer(false);
  return (
    <Overlay
      label={title}
      onClose={dismiss}
      className="items-center justify-center p-[24px]"
    >
      <View
        tabIndex={-1}
        className="z-10 w-full max-w-md shrink gap-5 rounded-3xl border border-line bg-card p-[24px]"
      >
        <ScrollView className="grow-0" contentContainerClassName="gap-2">
          <Text role="heading" aria-level={2} variant="heading">
            {title}
          </Text>
          <Text variant="input" tone="muted">
            {text}
          </Text>
        </ScrollView>
        {confirmLabel ? (
          <ButtonRow>
            <Button
              variant="secondary"
              label={cancelLabel ?? t('common.cancel')}
              onPress={dismiss}
            />
            <Button
              variant={isDanger ? 'danger' : 'primary'}
              label={confirmLabel}
              onPress={() => onAnswer(true)}
            />
          </ButtonRow>
        ) : (
          <Button label={t('common.close')} onPress={dismiss} />
        )}
      </View>
    </Overlay>
  );
}
