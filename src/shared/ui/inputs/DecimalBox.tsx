import { useState, type ReactElement, type Ref } from 'react';
import type { TextInput } from 'react-native';
import { Platform, type TextInputProps } from 'react-native';
import { useFormats } from '../../application/formats';
import { Text } from '../basics/Text';
import type { FieldLabels } from './FieldFrame';
import { TextBox } from './TextBox';
import { textToShow, toTypedDecimal, type TypedDecimal } from './typedDecimal';

export interface DecimalLook {
  unit?: string | null;
  isSigned?: boolean;
  isLarge?: boolean;
  placeholder?: string;
}

// A decimal pad has no minus key.
const SIGNED_KEYBOARD = Platform.select<TextInputProps['keyboardType']>({
  ios: 'numbers-and-punctuation',
  android: 'numeric',
});

// From six digits a nought too many is easily missed, so the number is repeated in groups.
const HARD_TO_COUNT = /^-?\d{6,}(\.\d+)?$/;

interface Props extends FieldLabels, DecimalLook {
  value: TypedDecimal;
  onChange(value: TypedDecimal): void;
  input?: TextInputProps;
  inputRef?: Ref<TextInput>;
}

export function DecimalBox({
  value,
  onChange,
  unit,
  isSigned,
  placeholder,
  input,
  ...rest
}: Props): ReactElement {
  const { decimalMark, quantity } = useFormats();
  const [typed, setTyped] = useState('');
  return (
    <TextBox
      {...rest}
      aside={
        typeof value === 'string' && HARD_TO_COUNT.test(value)
          ? quantity(value)
          : undefined
      }
      input={{
        ...input,
        placeholder,
        value: textToShow(value, typed, decimalMark),
        onChangeText: text => {
          setTyped(text);
          onChange(toTypedDecimal(text, decimalMark));
        },
        keyboardType: isSigned ? SIGNED_KEYBOARD : 'decimal-pad',
        autoComplete: 'off',
        autoCorrect: false,
      }}
      after={
        !!unit && (
          <Text
            tone="muted"
            numberOfLines={1}
            className="max-w-[40%] pr-[14px]"
          >
            {unit}
          </Text>
        )
      }
    />
  );
}
