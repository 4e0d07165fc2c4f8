import type { ReactElement } from 'react';
import { View } from 'react-native';
import type { Bill } from '../../../../core/contracts/bills';
import { isUndecided } from '../../../../core/domain/approval';
import { useFormats } from '../../../shared/application/formats';
import { useTranslation } from '../../../shared/application/translation';
import {
  DetailCard,
  HeroBanner,
  Loaded,
  Notice,
  Pill,
} from '../../../shared/ui';
import { ApprovalTimeline, useApprovalPill } from '../../approvals';
import type { BillViewModel } from '../hooks/useBill';
import { BillActions } from './BillActions';
import { BillWorking } from './BillWorking';
import { Findings } from './Findings';

export function BillOverview({
  bill,
  vm,
}: {
  bill: Bill;
  vm: BillViewModel;
}): ReactElement {
  const { t } = useTranslation();
  const formats = useFormats();
  const pill = useApprovalPill()(bill.state);
  const { workOrderId, invoiceNumber, description } = bill;
  const checks = isUndecided(bill) && vm.checks;
  const lastStep = bill.timeline.at(-1);
  return (
    <View className="gap-6 lg:flex-row lg:items-start">
      <View className="gap-6 lg:flex-1">
        <HeroBanner
          eyebrow={bill.partyName}
          figure={formats.money(bill.amount)}
          caption={`${t('bills.net')} ${formats.money(bill.net)}`}
        >
          <View className="flex-row">
            <Pill {...pill} />
          </View>
        </HeroBanner>
        {lastStep?.event === 'rejected' && !!lastStep.reason && (
          <Notice
            tone="problem"
            text={t('bills.sentBack', { reason: lastStep.reason })}
          />
        )}
        {bill.basis === 'amount' && (
          <Notice
            tone="waiting"
            text={t(
              bill.isOnAccount ? 'bills.notBackedOnAccount' : 'bills.notBacked',
            )}
          />
        )}
        {checks ? (
          <Loaded source={checks}>
            {found => <Findings bill={bill} checks={found} />}
          </Loaded>
        ) : (
          <BillWorking bill={bill} />
        )}
      </View>
      <View className="gap-6 lg:flex-1">
        {checks && <BillWorking bill={bill} />}
        <DetailCard
          rows={[
            { label: t('common.date'), value: formats.day(bill.date) },
            invoiceNumber && {
              label: t('bills.invoiceNumber'),
              value: invoiceNumber,
            },
            description && {
              label: t('common.description'),
              value: description,
            },
            { label: t('ledger.project'), value: bill.projectName },
            workOrderId && {
              label: t('workOrders.one'),
              value: t('bills.seeOrder'),
              onPress: () => vm.openOrder(workOrderId),
            },
            vm.entryLink,
          ]}
        />
        <ApprovalTimeline record={bill} />
        <BillActions bill={bill} vm={vm} />
      </View>
    </View>
  );
}
