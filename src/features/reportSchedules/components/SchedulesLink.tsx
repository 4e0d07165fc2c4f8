import CalendarClock from 'lucide-react-native/icons/calendar-clock';
import type { ReactElement } from 'react';
import { useNavigator } from '../../../shared/application/navigation';
import { useTranslation } from '../../../shared/application/translation';
import { MenuRow } from '../../../shared/ui';

export function SchedulesLink(): ReactElement {
  const { t } = useTranslation();
  const navigator = useNavigator();
  return (
    <MenuRow
      icon={CalendarClock}
      label={t('reportSchedules.title')}
      hint={t('reportSchedules.hint')}
      onPress={() => navigator.navigate('ReportSchedules')}
    />
  );
}
