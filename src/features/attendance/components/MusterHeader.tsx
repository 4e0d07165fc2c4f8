import Search from 'lucide-react-native/icons/search';
import X from 'lucide-react-native/icons/x';
import { memo, type ReactElement } from 'react';
import { View } from 'react-native';
import { useTranslation } from '../../../shared/application/translation';
import {
  Chips,
  DayPicker,
  Grid,
  IconButton,
  Notice,
  SearchField,
  useDisclosure,
  useIsDesk,
} from '../../../shared/ui';
import type { MusterViewModel } from '../hooks/useMuster';
import { EVERY_GANG } from '../hooks/useMusterRows';
import { TallyBar } from './TallyBar';

type FilterProps = Pick<
  MusterViewModel,
  'date' | 'today' | 'setDate' | 'gangs' | 'gang' | 'setGang'
> &
  Pick<MusterViewModel['rows'], 'search' | 'setSearch'>;

const Filters = memo((props: FilterProps): ReactElement => {
  const { t } = useTranslation();
  const hasSeveralGangs = props.gangs.length > 2;
  const isDesk = useIsDesk();
  // A phone keeps its height for the workers until a filter is wanted.
  const finding = useDisclosure();
  const isFinding =
    isDesk ||
    finding.isOpen ||
    props.search !== '' ||
    props.gang !== EVERY_GANG;

  function showEveryone(): void {
    finding.close();
    props.setSearch('');
    props.setGang(EVERY_GANG);
  }

  return (
    <>
      <Grid columns={{ phone: 1, desk: 2 }}>
        <View className="flex-row items-center gap-2">
          <View className="flex-1">
            <DayPicker
              hasSteps
              isLabelHidden
              label={t('common.date')}
              value={props.date}
              latest={props.today}
              onChange={props.setDate}
            />
          </View>
          {!isDesk && (
            <IconButton
              icon={isFinding ? X : Search}
              label={t(
                isFinding ? 'attendance.showEveryone' : 'attendance.find',
              )}
              onPress={isFinding ? showEveryone : finding.open}
            />
          )}
        </View>
        {isFinding && (
          <SearchField
            label={t('workers.search')}
            value={props.search}
            onChange={props.setSearch}
          />
        )}
      </Grid>
      {isFinding && hasSeveralGangs && (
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
  const hasTally = !vm.isTallyPinned && !!vm.rows.data?.length;
  return (
    <>
      <Filters
        {...{ date, today, setDate, gangs, gang, setGang, search, setSearch }}
      />
      {hasTally && (
        <TallyBar tally={vm.tally} unmarkedCount={vm.unmarkedCount} />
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
          action={{ label: t('common.retry'), onPress: refresh }}
        />
      )}
    </>
  );
}
