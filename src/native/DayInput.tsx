import DateTimePicker, {
  DateTimePickerAndroid,
} from '@react-native-community/datetimepicker';
import Calendar from 'lucide-react-native/icons/calendar';
import { useState, type ReactElement } from 'react';
import { Keyboard, Platform, View } from 'react-native';
import type { DayInputProps } from '../shared/application/ports/dayInput';
import { useTranslation } from '../shared/application/translation';
import { Button, Icon, Sheet, Text, Touchable, useColours } from '../shared/ui';
import { pickerDates, toDay } from './pickerDates';

/** Android has a date dialog of its own. On iOS the system's calendar goes in a sheet. */
export function DayInput({
  label,
  value,
  text,
  earliest,
  latest,
  onChange,
}: DayInputProps): ReactElement {
  const { t, i18n } = useTranslation();
  const colours = useColours();
  const [draft, setDraft] = useState<Date | null>(null);
  const dates = pickerDates(value || toDay(new Date()), earliest, latest);

  function choose(date: Date): void {
    setDraft(null);
    onChange(toDay(date));
  }

  function open(): void {
    Keyboard.dismiss();
    if (Platform.OS === 'android') {
      DateTimePickerAndroid.open({
        ...dates,
        mode: 'date',
        onValueChange: (_event, date) => choose(date),
      });
    } else {
      setDraft(dates.value);
    }
  }

  return (
    <>
      <Touchable
        aria-label={label}
        aria-valuetext={text}
        onPress={open}
        className="min-h-11 grow flex-row items-center gap-2 px-[14px]"
      >
        <Text
          variant="input"
          tone={value ? 'default' : 'muted'}
          className="flex-1"
        >
          {text}
        </Text>
        <Icon icon={Calendar} size={20} tone="muted" />
      </Touchable>
      {draft && (
        <Sheet
          title={label}
          onClose={() => setDraft(null)}
          footer={
            <Button label={t('common.done')} onPress={() => choose(draft)} />
          }
        >
          <View className="items-center">
            <DateTimePicker
              {...dates}
              value={draft}
              mode="date"
              display="inline"
              locale={i18n.language}
              accentColor={colours.accent}
              onValueChange={(_event, date) => setDraft(date)}
            />
          </View>
        </Sheet>
      )}
    </>
  );
}
