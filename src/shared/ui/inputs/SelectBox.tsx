import ChevronDown from 'lucide-react-native/icons/chevron-down';
import type { ReactElement } from 'react';
import { Keyboard } from 'react-native';
import { useTranslation } from '../../application/translation';
import { Icon } from '../basics/Icon';
import { Text } from '../basics/Text';
import { Touchable } from '../basics/Touchable';
import { FieldFrame, inputBox, type FieldLabels } from './FieldFrame';

interface Props extends FieldLabels {
  text: string | undefined;
  placeholder?: string;
  isOpen: boolean;
  onOpen(): void;
}

export function SelectBox({
  text,
  placeholder,
  isOpen,
  onOpen,
  ...labels
}: Props): ReactElement {
  const { t } = useTranslation();
  return (
    <FieldFrame {...labels}>
      <Touchable
        role="combobox"
        aria-label={labels.label}
        aria-haspopup="dialog"
        aria-expanded={isOpen}
        aria-invalid={!!labels.error}
        accessibilityHint={text}
        onPress={() => {
          Keyboard.dismiss();
          onOpen();
        }}
        className={`gap-2 px-[14px] py-2 web:!outline-1 web:!outline-offset-0 ${inputBox(labels.error)}`}
      >
        <Text
          variant="input"
          tone={text ? 'default' : 'muted'}
          numberOfLines={2}
          className="flex-1"
        >
          {text || (placeholder ?? t('ui.choose'))}
        </Text>
        <Icon icon={ChevronDown} tone="muted" />
      </Touchable>
    </FieldFrame>
  );
}
