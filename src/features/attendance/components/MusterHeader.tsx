import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import {
  Chips,
  DayPicker,
  Grid,
  Notice,
  SearchField,
} from '../../../shared/ui';
import type { MusterViewModel } from '../hooks/useMuster';

export function MusterHeader({ vm }: { vm: MusterViewModel }): ReactElement {
  const { t } = useTranslation();
  const hasSeveralGangs = vm.gangs.length > 2;
  return (
    <>
      <Grid columns={{ phone: 1, desk: 2 }}>
        <DayPicker
          hasSteps
          isLabelHidden
          label={t('common.date')}
          value={vm.date}
          latest={vm.today}
          onChange={vm.setDate}
        />
        <SearchField
          label={t('workers.search')}
          value={vm.rows.search}
          onChange={vm.rows.setSearch}
        />
      </Grid>
      {hasSeveralGangs && (
        <Chips
          label={t('workers.contractor')}
          options={vm.gangs}
          value={vm.gang}
          onChange={vm.setGang}
        />
      )}
      {!vm.marking.isAllowed && (
        <Notice
          tone="neutral"
          text={t(vm.isClosed ? 'attendance.closed' : 'attendance.readOnly')}
        />
      )}
      {vm.isBlind && vm.hasWorkers && (
        <Notice
          tone="waiting"
          text={t('attendance.blind')}
          action={{ label: t('common.retry'), onPress: vm.rows.refresh }}
        />
      )}
    </>
  );
}
