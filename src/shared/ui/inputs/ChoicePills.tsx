import { memo, type ReactElement } from 'react';
import { View } from 'react-native';
import { useLatest } from '../../application/useLatest';
import { Text } from '../basics/Text';
import { Touchable } from '../basics/Touchable';
import type { StatusTone } from '../theme/tones';

const CHOSEN: Record<StatusTone | 'onAccent', string> = {
  onAccent: 'border-primary bg-primary',
  waiting: 'border-on-waiting bg-waiting',
  moving: 'border-on-moving bg-moving',
  done: 'border-on-done bg-done',
  problem: 'border-on-problem bg-problem',
  neutral: 'border-on-neutral bg-neutral',
};

export interface Choice<Value> {
  value: Value;
  label: string;
  tone?: StatusTone;
}

interface PillProps extends Omit<Choice<unknown>, 'value'> {
  index: number;
  isChosen: boolean;
  isDisabled?: boolean;
  onChoose(index: number): void;
}

const ChoicePill = memo(
  ({
    index,
    isChosen,
    isDisabled,
    onChoose,
    ...choice
  }: PillProps): ReactElement => {
    const tone = choice.tone ?? 'onAccent';
    return (
      <Touchable
        role="radio"
        aria-checked={isChosen}
        disabled={isDisabled}
        onPress={() => onChoose(index)}
        pressedLook="active:!bg-input/30"
        className={`min-h-11 max-w-full grow justify-center rounded-full border px-2.5 py-1 ${isChosen ? CHOSEN[tone] : 'border-input/50 bg-card web:hover:bg-subtle'}`}
      >
        <Text
          variant="label"
          tone={isChosen ? tone : 'muted'}
          className="min-w-14 text-center"
        >
          {choice.label}
        </Text>
      </Touchable>
    );
  },
);

interface Props<Value> {
  options: readonly Choice<Value>[];
  value: Value | null | undefined;
  onChange(value: Value): void;
  label: string;
  isDisabled?: boolean;
}

export function ChoicePills<Value>({
  options,
  value,
  onChange,
  label,
  isDisabled,
}: Props<Value>): ReactElement {
  const choose = useLatest((index: number) => onChange(options[index]!.value));
  return (
    <View
      role="radiogroup"
      aria-label={label}
      className={`flex-row flex-wrap gap-2 ${isDisabled ? 'opacity-60' : ''}`}
    >
      {options.map((option, index) => (
        <ChoicePill
          key={String(option.value)}
          index={index}
          label={option.label}
          tone={option.tone}
          isChosen={option.value === value}
          isDisabled={isDisabled}
          onChoose={choose}
        />
      ))}
    </View>
  );
}
