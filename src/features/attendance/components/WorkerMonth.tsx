import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import type { Worker } from '../../../../core/contracts/workers';
import { useFormats } from '../../../shared/application/formats';
import { useTranslation } from '../../../shared/application/translation';
import { Card, IconButton, ProblemNotice, Text } from '../../../shared/ui';
import { useWorkerMonth } from '../hooks/useWorkerMonth';
import { DayCell } from './DayCell';
import { MarkSheet } from './MarkSheet';
import { TallyBar } from './TallyBar';

export function WorkerMonth({ worker }: { worker: Worker }): ReactElement {
  const { t } = useTranslation();
  const formats = useFormats();
  const vm = useWorkerMonth(worker);
  return (
    <Card>
      <View className="flex-row items-center gap-2">
        <Text
          role="heading"
          aria-level={2}
          variant="cardTitle"
          className="flex-1"
        >
          {formats.month(vm.firstDay)}
        </Text>
        <IconButton
          icon={ChevronLeft}
          label={t('attendance.previousMonth')}
          isDisabled={!vm.hasEarlier}
          onPress={() => vm.step(-1)}
        />
        <IconButton
          icon={ChevronRight}
          label={t('attendance.nextMonth')}
          isDisabled={!vm.hasLater}
          onPress={() => vm.step(1)}
        />
      </View>
      <ProblemNotice problem={vm.source.problem} onRetry={vm.source.refresh} />
      <View>
        <View className="flex-row pb-1">
          {t('attendance.weekdays')
            .split(' ')
            .map(weekday => (
              <Text
                key={weekday}
                variant="caption"
                tone="muted"
                maxFontSizeMultiplier={1.4}
                className="flex-1 text-center web:text-[length:min(0.75rem,17px)]"
              >
                {weekday}
              </Text>
            ))}
        </View>
        {vm.weeks.map((week, index) => (
          <View key={index} className="flex-row">
            {week.map(day => (
              <DayCell key={day.date} {...day} onPress={() => vm.open(day)} />
            ))}
          </View>
        ))}
      </View>
      {vm.source.data !== undefined && <TallyBar tally={vm.tally} />}
      {vm.opened && (
        <MarkSheet
          worker={worker}
          date={vm.opened.date}
          mark={vm.opened.mark}
          onSave={vm.save}
          onClose={() => vm.open(undefined)}
        />
      )}
    </Card>
  );
}
