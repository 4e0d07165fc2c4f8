import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from '../../../shared/application/translation';
import {
  ListFrame,
  Pill,
  RowCard,
  type Action,
  type Column,
} from '../../../shared/ui';
import {
  useMovementList,
  type MovementFilter,
  type MovementLine,
} from '../hooks/useMovementList';

interface Props {
  filter: MovementFilter;
  header: ReactNode;
  firstAction?: Action;
}

export function MovementList({
  filter,
  header,
  firstAction,
}: Props): ReactElement {
  const { t } = useTranslation();
  const lines = useMovementList(filter);
  const isOneMaterial = Boolean(filter.materialId);
  const columns: Column<MovementLine>[] = [
    { label: t('stock.material'), cell: line => line.material, flex: 1.8 },
    { label: t('stock.kind'), cell: line => line.what, flex: 1.3 },
    { label: t('stock.place'), cell: line => line.place, flex: 3 },
    {
      label: t('indents.state'),
      cell: line => line.pill && <Pill {...line.pill} />,
      flex: 1.3,
    },
    {
      label: t('common.quantity'),
      cell: line => line.qty,
      isFigure: true,
      flex: 1.2,
    },
    {
      label: t('stock.value'),
      cell: line => line.value,
      isFigure: true,
      flex: 1.3,
    },
  ];
  return (
    <ListFrame
      source={lines}
      header={header}
      empty={{
        title: t('stock.noMovementsTitle'),
        hint: t('stock.noMovementsHint'),
        action: firstAction,
      }}
      groupOf={line => line.day}
      renderRow={line => (
        <RowCard
          title={isOneMaterial ? line.what : line.material}
          subtitle={[!isOneMaterial && line.what, line.place]
            .filter(Boolean)
            .join(' · ')}
          amount={line.qty}
          pill={line.pill}
          onPress={line.open}
        />
      )}
      columns={columns.slice(isOneMaterial ? 1 : 0)}
      onRowPress={line => line.open?.()}
    />
  );
}
