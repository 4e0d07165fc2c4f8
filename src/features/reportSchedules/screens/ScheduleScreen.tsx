import Trash from 'lucide-react-native/icons/trash';
import type { ReactElement } from 'react';
import { periodText } from '../../../../core/locales/periodText';
import { useFormats } from '../../../shared/application/formats';
import { useTranslation } from '../../../shared/application/translation';
import {
  DetailCard,
  DetailHeader,
  IconButton,
  ListFrame,
  Screen,
  useDisclosure,
} from '../../../shared/ui';
import { DeliveryCard } from '../components/DeliveryCard';
import { ScheduleSheet } from '../components/ScheduleSheet';
import { useSchedule } from '../hooks/useSchedule';
import { useScheduleTexts } from '../hooks/useScheduleTexts';

export function ScheduleScreen(): ReactElement {
  const { t } = useTranslation();
  const formats = useFormats();
  const { titleOf, mannerOf, recipientsOf, nextDayOf } = useScheduleTexts();
  const vm = useSchedule();
  const editing = useDisclosure();
  const schedule = vm.schedule.data;
  return (
    <Screen
      header={
        <DetailHeader
          title={t('reportSchedules.one')}
          onEdit={schedule && editing.open}
        >
          {schedule && (
            <IconButton
              icon={Trash}
              label={t('reportSchedules.remove')}
              onPress={vm.remove}
            />
          )}
        </DetailHeader>
      }
    >
      <ListFrame
        source={vm.history}
        header={
          schedule && (
            <DetailCard
              rows={[
                {
                  label: t('reportSchedules.report'),
                  value: titleOf(schedule),
                },
                {
                  label: t('reportSchedules.recipients'),
                  value: recipientsOf(schedule),
                },
                {
                  label: t('reportSchedules.frequency'),
                  value: mannerOf(schedule),
                },
                {
                  label: t('reportSchedules.next'),
                  value: nextDayOf(schedule),
                },
              ]}
            />
          )
        }
        empty={{
          title: t('reportSchedules.noHistory'),
          hint: t('reportSchedules.noHistoryHint'),
        }}
        groupOf={delivery => periodText(formats, delivery)}
        renderRow={delivery => (
          <DeliveryCard
            delivery={delivery}
            onRetry={() => vm.retry(delivery)}
          />
        )}
      />
      {editing.isOpen && (
        <ScheduleSheet schedule={schedule} onClose={editing.close} />
      )}
    </Screen>
  );
}
