import type { ReactElement } from 'react';
import { ScrollView, View } from 'react-native';
import { Text } from '../basics/Text';
import { Touchable } from '../basics/Touchable';
import { useGutter } from '../layout/gutter';

export interface ChipsProps<Value> {
  options: readonly { value: Value; label: string; count?: number }[];
  value: Value;
  onChange(value: Value): void;
  /** Names the row for screen readers. */
  label?: string;
}

export function Chips<Value>({
  options,
  value,
  onChange,
  label,
}: ChipsProps<Value>): ReactElement {
  const gutter = useGutter();
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      className={`-my-1 shrink-0 grow-0 lg:-mx-1 ${gutter.bleed}`}
      contentContainerClassName="lg:w-full"
    >
      <View
        role="radiogroup"
        aria-label={label}
        className={`flex-row gap-2 py-1 lg:flex-1 lg:flex-wrap lg:px-1 ${gutter.inset}`}
      >
        {options.map(option => {
          const isChosen = option.value === value;
          return (
            <Touchable
              key={String(option.value)}
              role="radio"
              aria-checked={isChosen}
              onPress={() => onChange(option.value)}
              className={`min-h-11 flex-row items-center gap-1.5 rounded-full border px-4 ${isChosen ? 'border-primary bg-primary' : 'border-line bg-card web:hover:border-input'}`}
            >
              <Text variant="label" tone={isChosen ? 'onAccent' : 'default'}>
                {option.label}
              </Text>
              {option.count !== undefined && (
                <Text isFigure tone={isChosen ? 'onAccent' : 'muted'}>
                  {option.count}
                </Text>
              )}
            </Touchable>
          );
        })}
      </View>
    </ScrollView>
  );
}
