import Eye from 'lucide-react-native/icons/eye';
import EyeOff from 'lucide-react-native/icons/eye-off';
import { useState, type ReactElement } from 'react';
import type { TextInputProps } from 'react-native';
import { useTranslation } from '../../application/translation';
import { IconButton } from '../basics/IconButton';
import { TextBox } from '../inputs/TextBox';
import { useBoundField, type FieldProps } from './useBoundField';

const VERBATIM = { autoCapitalize: 'none', autoCorrect: false } as const;

const KINDS = {
  text: { autoComplete: 'off' },
  email: { ...VERBATIM, inputMode: 'email', autoComplete: 'email' },
  password: {
    ...VERBATIM,
    secureTextEntry: true,
    autoComplete: 'current-password',
  },
  newPassword: {
    ...VERBATIM,
    secureTextEntry: true,
    autoComplete: 'new-password',
  },
  code: { ...VERBATIM, inputMode: 'numeric', autoComplete: 'one-time-code' },
  reference: {
    autoCapitalize: 'characters',
    autoCorrect: false,
    autoComplete: 'off',
  },
  pin: {
    ...VERBATIM,
    secureTextEntry: true,
    inputMode: 'numeric',
    autoComplete: 'off',
  },
  url: { ...VERBATIM, inputMode: 'url' },
  phone: { inputMode: 'tel', autoComplete: 'tel' },
  multiline: { multiline: true },
} satisfies Record<string, TextInputProps>;

interface Props extends FieldProps {
  kind?: keyof typeof KINDS;
  placeholder?: string;
}

export function TextField({
  name,
  kind = 'text',
  placeholder,
  ...labels
}: Props): ReactElement {
  const { t } = useTranslation();
  const { value, error, change, enterKey, frameRef, inputRef } =
    useBoundField<string>(name);
  const [isRevealed, setIsRevealed] = useState(false);
  const traits: TextInputProps = KINDS[kind];
  return (
    <TextBox
      {...labels}
      frameRef={frameRef}
      error={error}
      inputRef={inputRef}
      input={{
        ...traits,
        ...(!traits.multiline && enterKey),
        placeholder,
        secureTextEntry: traits.secureTextEntry && !isRevealed,
        value: value ?? '',
        onChangeText: text =>
          change(labels.isOptional && text.trim() === '' ? null : text),
      }}
      after={
        traits.secureTextEntry && (
          <IconButton
            isPlain
            icon={isRevealed ? EyeOff : Eye}
            label={t(isRevealed ? 'ui.conceal' : 'ui.reveal')}
            onPress={() => setIsRevealed(!isRevealed)}
          />
        )
      }
    />
  );
}
