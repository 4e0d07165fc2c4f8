import CalendarClock from 'lucide-react-native/icons/calendar-clock';
import type { ReactElement } from 'react';
import { useTranslation } from '../../../shared/application/translation';
import { Button, useDisclosure } from '../../../shared/ui';
import { ScheduleSheet } from './ScheduleSheet';

export function ScheduleButton({
  template,
}: {
  template: string;
}): ReactElement {
  const { t } = useTranslation();
  const sheet = useDisclosure();
  return (
    <>
      <Button
        variant="secondary"
        icon={CalendarClock}
        label={t('reportSchedules.schedule')}
        onPress={sheet.open}
      />
      {sheet.isOpen && (
        <ScheduleSheet template={template} onClose={sheet.close} />
      )}
    </>
  );
}
