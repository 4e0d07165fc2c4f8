import { useEffect, useRef, useState, type ReactElement } from 'react';
import { ScrollView, View } from 'react-native';
import { Pill } from '../basics/Pill';
import { Text } from '../basics/Text';
import { Touchable } from '../basics/Touchable';
import type { ChipsProps } from '../inputs/Chips';
import { useGutter } from './gutter';

export function SectionTabs<Value>({
  options,
  value,
  onChange,
  label,
}: ChipsProps<Value>): ReactElement {
  const gutter = useGutter();
  const row = useRef<ScrollView>(null);
  const [starts, setStarts] = useState<Record<number, number>>({});
  // Scrolling to the tab before the chosen one shows that there is more on both sides.
  const start =
    starts[options.findIndex(option => option.value === value) - 1] ?? 0;
  useEffect(() => {
    row.current?.scrollTo({ x: start });
  }, [start]);

  return (
    <View className="border-b border-line">
      <ScrollView
        ref={row}
        horizontal
        showsHorizontalScrollIndicator={false}
        className="w-full max-w-page grow-0 self-center"
      >
        <View
          role="tablist"
          aria-label={label}
          className={`flex-row gap-6 ${gutter.inset}`}
        >
          {options.map((option, index) => {
            const isChosen = option.value === value;
            return (
              <Touchable
                key={String(option.value)}
                role="tab"
                aria-selected={isChosen}
                onPress={() => onChange(option.value)}
                onLayout={({ nativeEvent: { layout } }) =>
                  setStarts(known => ({ ...known, [index]: layout.x }))
                }
                className={`min-h-12 min-w-11 flex-row items-center justify-center gap-1.5 border-b-2 web:-outline-offset-2 ${isChosen ? 'border-accent' : 'border-transparent'}`}
              >
                <Text variant="label" tone={isChosen ? 'accent' : 'muted'}>
                  {option.label}
                </Text>
                {!!option.count && (
                  <Pill label={String(option.count)} tone="moving" />
                )}
              </Touchable>
            );
          })}
        </View>
      </ScrollView>
    </View>
  );
}
