import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import {
  Chips,
  DayPicker,
  Grid,
  Notice,
  SearchField,
} from '../../../shared/ui';
import type { MusterViewModel } from '../hooks/useMuster';

type FilterProps = Pick<
  MusterViewModel,
  'date' | 'today' | 'setDate' | 'gangs' | 'gang' | 'setGang'
> &
  Pick<MusterViewModel['rows'], 'search' | 'setSearch'>;

const Filters = memo((props: FilterProps): ReactElement => {
  const { t } = useTranslation();
  const hasSeveralGangs = props.gangs.length > 2;
  return (
    <>
      <Grid columns={{ phone: 1, desk: 2 }}>
        <DayPicker
          hasSteps
          isLabelHidden
          label={t('common.date')}
          value={props.date}
          latest={props.today}
          onChange={props.setDate}
        />
        <SearchField
          label={t('workers.search')}
          value={props.search}
          onChange={props.setSearch}
        />
      </Grid>
      {hasSeveralGangs && (
        <Chips
          label={t('workers.contractor')}
          options={props.gangs}
          value={props.gang}
          onChange={props.setGang}
        />
      )}
    </>
  );
});

export function MusterHeader({ vm }: { vm: MusterViewModel }): ReactElement {
  const { t } = useTranslation();
  const { date, today, setDate, gangs, gang, setGang } = vm;
  const { search, setSearch, refresh } = vm.rows;
  return (
    <>
      <Filters
        {...{ date, today, setDate, gangs, gang, setGang, search, setSearch }}
      />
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
          action={{ label: t('common.retry'), onPress: refresh }}
        />
      )}
    </>
  );
}
