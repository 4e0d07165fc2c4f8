import CalendarClock from 'lucide-react-native/icons/calendar-clock';
import FileDiff from 'lucide-react-native/icons/file-diff';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactElement } from 'react';
import type { ChangeSummary } from '../../../../core/contracts/changeOrders';
import { useTranslation } from '../../../shared/application/translation';
import {
  Grid,
  KpiTile,
  ListFrame,
  Pill,
  RowCard,
  Text,
  Toolbar,
  useDisclosure,
} from '../../../shared/ui';
import { useApprovalPill } from '../../approvals';
import { ChangeSheet } from '../components/ChangeSheet';
import { useChanges } from '../hooks/useChanges';
import { useChangeWords } from '../hooks/useChangeWords';

export function ChangesScreen(): ReactElement {
  const { t } = useTranslation();
  const words = useChangeWords();
  const pillOf = useApprovalPill();
  const { effect, ...vm } = useChanges();
  const adding = useDisclosure();
  const add = {
    icon: Plus,
    label: t('changeOrders.add'),
    onPress: adding.open,
  };
  const renderState = ({ state }: ChangeSummary): ReactElement => (
    <Pill {...pillOf(state)} />
  );
  const header = (
    <>
      {effect && (
        <Grid columns={{ phone: 2, desk: 2 }}>
          <KpiTile
            icon={FileDiff}
            value={words.money(effect.approved.amount)}
            caption={t('changeOrders.cost')}
            hint={
              effect.waiting.count > 0
                ? t('changeOrders.waiting', {
                    figure: words.money(effect.waiting.amount),
                  })
                : undefined
            }
          />
          <KpiTile
            icon={CalendarClock}
            value={words.days(effect.approved.extraDays)}
            caption={t('changeOrders.endDate')}
            hint={t('changeOrders.nowEnds', { date: vm.plannedEnd })}
          />
        </Grid>
      )}
      <Toolbar actions={[add]} />
    </>
  );
  return (
    <>
      <ListFrame
        source={vm.changes}
        header={vm.isAddable && !!vm.changes.data?.length && header}
        empty={{
          icon: FileDiff,
          title: t('changeOrders.emptyTitle'),
          ...(vm.isAddable
            ? { hint: t('changeOrders.emptyHint'), action: add }
            : { hint: t('changeOrders.emptyOwnHint') }),
        }}
        renderRow={change => (
          <RowCard
            title={change.partyName}
            subtitle={[
              words.sort(change),
              change.extraDays && words.days(change.extraDays),
            ]
              .filter(Boolean)
              .join(' · ')}
            amount={words.money(change.amount)}
            pill={pillOf(change.state)}
            onPress={() => vm.open(change)}
          >
            <Text numberOfLines={2}>{change.reason}</Text>
          </RowCard>
        )}
        columns={[
          {
            label: t('changeOrders.one'),
            cell: ({ number, reason }) => `${number} · ${reason}`,
            flex: 3,
          },
          {
            label: t('ledger.party'),
            cell: change => change.partyName,
            flex: 1.7,
          },
          { label: t('changeOrders.sort'), cell: words.sort },
          {
            label: t('changeOrders.time'),
            cell: ({ extraDays }) => (extraDays ? words.days(extraDays) : '–'),
            isFigure: true,
          },
          {
            label: t('common.amount'),
            cell: change => words.money(change.amount),
            isFigure: true,
            flex: 1.3,
          },
          { label: t('approvals.status'), cell: renderState, isFigure: true },
        ]}
        onRowPress={vm.open}
      />
      {adding.isOpen && <ChangeSheet onClose={adding.close} />}
    </>
  );
}
