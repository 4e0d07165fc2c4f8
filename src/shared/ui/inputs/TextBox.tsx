import {
  useId,
  useState,
  type ReactElement,
  type ReactNode,
  type Ref,
} from 'react';
import { TextInput, View, type TextInputProps } from 'react-native';
import { useColours } from '../theme/colours';
import { FieldFrame, inputBox, type FieldLabels } from './FieldFrame';

interface Props extends FieldLabels {
  input: TextInputProps;
  inputRef?: Ref<TextInput>;
  isLarge?: boolean;
  before?: ReactNode;
  after?: ReactNode;
}

export function TextBox({
  input,
  inputRef,
  isLarge,
  before,
  after,
  ...labels
}: Props): ReactElement {
  const colours = useColours();
  const noteId = useId();
  const [hasFocus, setHasFocus] = useState(false);
  const font = isLarge ? 'font-heavy text-[30px]' : 'font-sans text-[1rem]';
  return (
    <FieldFrame {...labels} noteId={noteId}>
      <View className={inputBox(labels.error, hasFocus)}>
        {before}
        <TextInput
          ref={inputRef}
          aria-label={labels.label}
          aria-invalid={!!labels.error}
          aria-describedby={labels.error || labels.hint ? noteId : undefined}
          accessibilityHint={labels.error ?? labels.hint}
          placeholderTextColor={colours.muted}
          textAlignVertical={input.multiline ? 'top' : 'center'}
          className={`min-w-0 flex-1 self-stretch rounded-xl px-[14px] py-2.5 text-ink ${font} ${input.multiline ? 'min-h-24' : ''}`}
          {...input}
          onFocus={() => setHasFocus(true)}
          onBlur={event => {
            setHasFocus(false);
            input.onBlur?.(event);
          }}
        />
        {after}
      </View>
    </FieldFrame>
  );
}
