import Calendar from 'lucide-react-native/icons/calendar';
import { useDeferredValue, useState, type ReactElement } from 'react';
import { View } from 'react-native';
import type { DayInputProps } from '../../src/shared/application/ports/dayInput';
import { FONTS, Icon, Text, useColours, useIsDark } from '../../src/shared/ui';

/** A browser's 01/08 could be January or August, so the day in words covers it except during typing. */
export function DayInput({
  label,
  value,
  text,
  earliest,
  latest,
  onChange,
}: DayInputProps): ReactElement {
  const [isTyping, setIsTyping] = useState(false);
  // The input is slow to build, and starts covered.
  const isDrawn = useDeferredValue(true, false);
  const look = {
    color: useColours().ink,
    fontFamily: FONTS.regular.fontFamily,
    colorScheme: useIsDark() ? 'dark' : 'light',
  };
  return (
    <>
      {isDrawn && (
        <input
          type="date"
          aria-label={label}
          className="min-h-[46px] w-full min-w-0 flex-1 cursor-pointer rounded-xl bg-transparent px-3.5 text-base"
          style={look}
          value={value ?? ''}
          min={earliest}
          max={latest ?? '2199-12-31'}
          onChange={event => onChange(event.target.value || null)}
          onClick={event => event.currentTarget.showPicker()}
          onKeyUp={() => setIsTyping(true)}
          onBlur={() => setIsTyping(false)}
        />
      )}
      {!isTyping && (
        <View
          aria-hidden
          className="pointer-events-none absolute inset-0 flex-row flex-wrap justify-between gap-x-1 overflow-hidden rounded-xl bg-card pl-[14px]"
        >
          <View className="h-full justify-center">
            <Text variant="input" tone={value ? 'default' : 'muted'}>
              {text}
            </Text>
          </View>
          <View className="h-full justify-center pr-[12px]">
            <Icon icon={Calendar} size={20} tone="muted" />
          </View>
        </View>
      )}
    </>
  );
}
