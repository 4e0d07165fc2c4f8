import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import X from 'lucide-react-native/icons/x';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { addDays, type Day } from '../../../../core/domain/calendar';
import { useFormats } from '../../application/formats';
import { usePorts } from '../../application/services';
import { useTranslation } from '../../application/translation';
import { IconButton } from '../basics/IconButton';
import { FieldFrame, inputBox, type FieldLabels } from './FieldFrame';

interface Props extends FieldLabels {
  value: Day | null;
  onChange(day: Day): void;
  /** Without it the day can't be emptied. */
  onClear?(): void;
  earliest?: Day;
  latest?: Day;
  /** Adds buttons for the day before and the day after. */
  hasSteps?: boolean;
}

export function DayPicker({
  value,
  onChange,
  onClear,
  earliest,
  latest,
  hasSteps,
  ...labels
}: Props): ReactElement {
  const { t } = useTranslation();
  const formats = useFormats();
  const { DayInput } = usePorts();
  return (
    <FieldFrame {...labels}>
      <View className="flex-row items-center gap-2">
        {hasSteps && !!value && (
          <IconButton
            icon={ChevronLeft}
            label={t('ui.previousDay')}
            isDisabled={!!earliest && value <= earliest}
            onPress={() => onChange(addDays(value, -1))}
          />
        )}
        <View className={`flex-1 ${inputBox(labels.error)}`}>
          <View className="flex-1 justify-center self-stretch">
            <DayInput
              label={labels.label}
              value={value}
              text={value ? formats.day(value) : t('ui.chooseDate')}
              earliest={earliest}
              latest={latest}
              onChange={day => (day ? onChange(day) : onClear?.())}
            />
          </View>
          {labels.isOptional && onClear && !!value && (
            <IconButton
              isPlain
              icon={X}
              label={t('ui.clear')}
              onPress={onClear}
            />
          )}
        </View>
        {hasSteps && !!value && (
          <IconButton
            icon={ChevronRight}
            label={t('ui.nextDay')}
            isDisabled={!!latest && value >= latest}
            onPress={() => onChange(addDays(value, 1))}
          />
        )}
      </View>
    </FieldFrame>
  );
}
