import CalendarClock from 'lucide-react-native/icons/calendar-clock';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactElement } from 'react';
import { useTranslation } from '../../../shared/application/translation';
import {
  DetailHeader,
  ListFrame,
  RowCard,
  Screen,
  Toolbar,
  useDisclosure,
} from '../../../shared/ui';
import { ScheduleSheet } from '../components/ScheduleSheet';
import { useSchedules } from '../hooks/useSchedules';
import { useScheduleTexts } from '../hooks/useScheduleTexts';

export function SchedulesScreen(): ReactElement {
  const { t } = useTranslation();
  const { titleOf, mannerOf, recipientsOf, nextDayOf } = useScheduleTexts();
  const vm = useSchedules();
  const adding = useDisclosure();
  const add = {
    label: t('reportSchedules.add'),
    icon: Plus,
    onPress: adding.open,
  };
  return (
    <Screen header={<DetailHeader title={t('reportSchedules.title')} />}>
      <ListFrame
        source={vm.schedules}
        header={!!vm.schedules.data?.length && <Toolbar actions={[add]} />}
        empty={{
          icon: CalendarClock,
          title: t('reportSchedules.emptyTitle'),
          hint: t('reportSchedules.emptyHint'),
          action: add,
        }}
        renderRow={schedule => (
          <RowCard
            icon={CalendarClock}
            title={titleOf(schedule)}
            subtitle={recipientsOf(schedule)}
            strip={{
              tone: 'neutral',
              text: `${mannerOf(schedule)} · ${t('reportSchedules.nextOn', { date: nextDayOf(schedule) })}`,
            }}
            onPress={() => vm.open(schedule)}
          />
        )}
        columns={[
          { label: t('reportSchedules.report'), cell: titleOf },
          {
            label: t('reportSchedules.recipients'),
            cell: recipientsOf,
            flex: 2,
          },
          { label: t('reportSchedules.frequency'), cell: mannerOf },
          { label: t('reportSchedules.next'), cell: nextDayOf },
        ]}
        onRowPress={vm.open}
      />
      {adding.isOpen && <ScheduleSheet onClose={adding.close} />}
    </Screen>
  );
}
