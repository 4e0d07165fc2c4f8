import { useState, type ReactElement } from 'react';
import { billApi } from '../../../../core/contracts/bills';
import { isUndecided } from '../../../../core/domain/approval';
import { billWorkflowOf } from '../../../../core/domain/bills';
import { useFormats } from '../../../shared/application/formats';
import { useTranslation } from '../../../shared/application/translation';
import {
  DetailHeader,
  Loaded,
  Screen,
  ScrollBody,
  SectionTabs,
  useDisclosure,
} from '../../../shared/ui';
import { ApprovalButtons } from '../../approvals';
import { DocumentButton } from '../../documents';
import { BillLines } from '../components/BillLines';
import { BillOverview } from '../components/BillOverview';
import { BillReceipts } from '../components/BillReceipts';
import { BillSheet } from '../components/BillSheet';
import { useBill } from '../hooks/useBill';
import { useBillTexts } from '../hooks/useBillTexts';

export function BillScreen(): ReactElement {
  const { t } = useTranslation();
  const formats = useFormats();
  const { titleOf } = useBillTexts();
  const vm = useBill();
  const [page, setPage] = useState('summary');
  const editing = useDisclosure();
  const bill = vm.bill.data;
  return (
    <Screen
      header={
        <DetailHeader
          title={bill ? titleOf(bill) : t('bills.one')}
          onEdit={vm.isEditable ? editing.open : undefined}
        >
          {bill && <DocumentButton kind="bill" id={bill.id} />}
        </DetailHeader>
      }
      footer={
        bill &&
        isUndecided(bill) && (
          <ApprovalButtons
            record={bill}
            workflow={billWorkflowOf(bill)}
            operations={billApi}
            approveText={t('bills.approveText', {
              amount: formats.money(bill.net),
              name: bill.partyName,
            })}
          />
        )
      }
    >
      {bill && bill.basis !== 'amount' && (
        <SectionTabs
          value={page}
          onChange={setPage}
          options={[
            { value: 'summary', label: t('workOrders.summary') },
            {
              value: bill.basis,
              label: t(
                bill.workOrderId ? 'workOrders.lines' : 'bills.receipts',
              ),
              count: bill.lines.length + bill.receipts.length,
            },
          ]}
        />
      )}
      {page === 'measured' && <BillLines vm={vm} />}
      {page === 'receipts' && <BillReceipts vm={vm} />}
      {page === 'summary' && (
        <ScrollBody>
          <Loaded source={vm.bill}>
            {loaded => <BillOverview bill={loaded} vm={vm} />}
          </Loaded>
        </ScrollBody>
      )}
      {editing.isOpen && <BillSheet bill={bill} onClose={editing.close} />}
    </Screen>
  );
}
