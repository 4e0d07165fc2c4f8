import type { ReactElement } from 'react';
import { changeOrderApi } from '../../../../core/contracts/changeOrders';
import { TWO_PERSON_APPROVAL } from '../../../../core/domain/approval';
import { itemTitle } from '../../../../core/domain/itemTitle';
import { useFormats } from '../../../shared/application/formats';
import { useTranslation } from '../../../shared/application/translation';
import {
  Button,
  DetailCard,
  DetailHeader,
  HeroBanner,
  Loaded,
  Pill,
  RowCard,
  Screen,
  ScrollBody,
  Section,
  useDisclosure,
} from '../../../shared/ui';
import {
  ApprovalButtons,
  ApprovalTimeline,
  useApprovalPill,
} from '../../approvals';
import { ChangeSheet } from '../components/ChangeSheet';
import { useChange } from '../hooks/useChange';
import { useChangeWords } from '../hooks/useChangeWords';

export function ChangeScreen(): ReactElement {
  const { t } = useTranslation();
  const { rate } = useFormats();
  const words = useChangeWords();
  const pillOf = useApprovalPill();
  const vm = useChange();
  const editing = useDisclosure();
  const number = vm.change.data?.number;
  return (
    <Screen
      header={
        <DetailHeader
          title={
            number
              ? t('changeOrders.numbered', { number })
              : t('changeOrders.one')
          }
          onEdit={vm.isEditable ? editing.open : undefined}
        />
      }
    >
      <ScrollBody isNarrow>
        <Loaded source={vm.change}>
          {change => (
            <>
              <HeroBanner
                eyebrow={change.partyName}
                figure={words.money(change.amount)}
                caption={change.reason}
              />
              <DetailCard
                rows={[
                  {
                    label: t('approvals.status'),
                    value: <Pill {...pillOf(change.state)} />,
                  },
                  { label: t('changeOrders.sort'), value: words.sort(change) },
                  {
                    label: t('changeOrders.endDate'),
                    value: words.days(change.extraDays),
                  },
                  { label: t('ledger.project'), value: change.projectName },
                  change.workOrderId && {
                    label: t('workOrders.one'),
                    value: t('changeOrders.openOrder'),
                    onPress: vm.openOrder,
                  },
                  vm.entryLink,
                ]}
              />
              {change.lines.length > 0 && (
                <Section title={t('workOrders.lines')}>
                  {change.lines.map(line => (
                    <RowCard
                      key={line.boqItemId}
                      title={itemTitle(line)}
                      subtitle={`${words.quantity(line.qty, line.unit)} × ${rate(line.rate)}`}
                      amount={words.money(line.amount)}
                    />
                  ))}
                </Section>
              )}
              <ApprovalButtons
                record={change}
                workflow={TWO_PERSON_APPROVAL}
                operations={changeOrderApi}
                approveText={vm.approveTextOf(change)}
              />
              <ApprovalTimeline record={change} />
              {vm.isEditable && (
                <Button
                  variant="secondary"
                  label={t('changeOrders.remove')}
                  onPress={vm.remove}
                />
              )}
              {editing.isOpen && (
                <ChangeSheet change={change} onClose={editing.close} />
              )}
            </>
          )}
        </Loaded>
      </ScrollBody>
    </Screen>
  );
}
