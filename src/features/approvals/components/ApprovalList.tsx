import Plus from 'lucide-react-native/icons/plus';
import type { ComponentProps, ReactElement, ReactNode } from 'react';
import type { Approval } from '../../../../core/contracts/approvals';
import type { Decimal } from '../../../../core/domain/decimal';
import { useFormats } from '../../../shared/application/formats';
import type { LoadableList } from '../../../shared/application/loadable';
import { useTranslation } from '../../../shared/application/translation';
import {
  ListFrame,
  Pill,
  RowCard,
  Toolbar,
  type Action,
  type EmptyState,
} from '../../../shared/ui';
import { useApprovalPill } from '../hooks/useApprovalPill';

interface ApprovalListProps<Item> {
  source: LoadableList<Item>;
  filter?: ReactNode;
  /** Left out for a role that may only read. */
  add?: Action;
  empty: Omit<ComponentProps<typeof EmptyState>, 'action'> & { hint: string };
  describe(item: Item): string;
  amountOf(item: NoInfer<Item>): Decimal;
  onOpen(item: Item): void;
}

/** Parties' records, each with its amount and how far its approval has come. */
export function ApprovalList<Item extends Approval & { partyName: string }>({
  source,
  filter,
  add,
  empty,
  describe,
  amountOf,
  onOpen,
}: ApprovalListProps<Item>): ReactElement {
  const { t } = useTranslation();
  const formats = useFormats();
  const pillOf = useApprovalPill();
  const action = add && { icon: Plus, ...add };
  const actions = action && source.data?.length ? [action] : [];
  const renderState = (item: Item): ReactElement => (
    <Pill {...pillOf(item.state)} />
  );
  return (
    <ListFrame
      source={source}
      header={
        (filter || actions.length > 0) && (
          <Toolbar actions={actions}>{filter}</Toolbar>
        )
      }
      empty={{ ...empty, action }}
      renderRow={item => (
        <RowCard
          title={item.partyName}
          subtitle={describe(item)}
          amount={formats.money(amountOf(item))}
          pill={pillOf(item.state)}
          onPress={() => onOpen(item)}
        />
      )}
      columns={[
        { label: t('ledger.party'), cell: item => item.partyName, flex: 1.5 },
        { label: t('common.description'), cell: describe, flex: 2.2 },
        {
          label: t('approvals.states.created'),
          cell: item => formats.dayAndTime(item.createdAt),
          flex: 1.4,
        },
        {
          label: t('common.amount'),
          cell: item => formats.money(amountOf(item)),
          isFigure: true,
        },
        {
          label: t('approvals.status'),
          cell: renderState,
          isFigure: true,
          flex: 0.8,
        },
      ]}
      onRowPress={onOpen}
    />
  );
}
