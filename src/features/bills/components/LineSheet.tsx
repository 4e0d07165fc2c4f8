import type { ReactElement } from 'react';
import type { Bill, BillLine } from '../../../../core/contracts/bills';
import { itemTitle } from '../../../../core/domain/itemTitle';
import { Awaiting } from '../../../shared/application/awaiting';
import { useFormats } from '../../../shared/application/formats';
import { useTranslation } from '../../../shared/application/translation';
import {
  Button,
  DetailRow,
  Loaded,
  Notice,
  Panel,
  Section,
  Sheet,
  Text,
  useDisclosure,
} from '../../../shared/ui';
import { ProgressRow } from '../../progress';
import type { BillViewModel } from '../hooks/useBill';
import { useEntriesBehind } from '../hooks/useBillLine';
import { CertifySheet, ClaimSheet } from './FigureSheets';

interface LineProps {
  bill: Bill;
  line: BillLine;
}

function EntriesBehind({ bill, line }: LineProps): ReactElement {
  const { t } = useTranslation();
  const entries = useEntriesBehind(bill, line);
  return (
    <Section title={t('bills.entries')}>
      <Loaded source={entries}>
        {shown => (
          <Awaiting>
            {shown.map(entry => (
              <ProgressRow key={entry.id} entry={entry} unit={line.unit} />
            ))}
          </Awaiting>
        )}
      </Loaded>
      {entries.hasMore && entries.loadMore && (
        <Button
          variant="plain"
          label={t('bills.moreEntries')}
          onPress={entries.loadMore}
        />
      )}
    </Section>
  );
}

export function LineSheet({
  bill,
  line,
  vm,
  onClose,
}: LineProps & { vm: BillViewModel; onClose(): void }): ReactElement {
  const { t } = useTranslation();
  const formats = useFormats();
  const changing = useDisclosure();
  const ChangeSheet = vm.isCertifiable ? CertifySheet : ClaimSheet;
  const limits = vm.checks?.data?.lines.find(
    ({ boqItemId }) => boqItemId === line.boqItemId,
  );
  const quantities = [
    ['bills.claimed', line.claimedQty],
    ['bills.thisBill', line.qty],
    ['bills.toDate', line.toDateQty],
    ['workOrders.measured', limits?.measuredQty],
    ['workOrders.ordered', limits?.orderedQty],
  ] as const;
  return (
    <Sheet
      title={t('boq.item')}
      isLong={!!vm.checks}
      onClose={onClose}
      footer={
        vm.isEditable && (
          <Button
            variant="secondary"
            label={t(vm.isCertifiable ? 'bills.certify' : 'bills.changeClaim')}
            onPress={changing.open}
          />
        )
      }
    >
      <Text variant="label">{itemTitle(line)}</Text>
      <Panel>
        {quantities.map(
          ([label, qty]) =>
            qty && (
              <DetailRow
                key={label}
                label={t(label)}
                value={formats.quantity(qty, line.unit)}
                isStrong={label === 'bills.thisBill'}
              />
            ),
        )}
      </Panel>
      {!!line.reason && <Notice tone="waiting" text={line.reason} />}
      {vm.checks && <EntriesBehind bill={bill} line={line} />}
      {changing.isOpen && (
        <ChangeSheet bill={bill} line={line} onClose={changing.close} />
      )}
    </Sheet>
  );
}
