import type { ReactElement } from 'react';
import { DetailCard, Sheet, Text } from '../../../shared/ui';
import type { Working } from '../hooks/useCostWorking';

export function WorkingSheet({
  title,
  text,
  sums,
  onClose,
}: Working & { onClose(): void }): ReactElement {
  const closeAnd = (open: () => void) => (): void => {
    onClose();
    open();
  };
  return (
    <Sheet title={title} onClose={onClose}>
      <Text tone="muted">{text}</Text>
      {sums.map((rows, index) => (
        <DetailCard
          key={index}
          rows={rows.map(row => ({
            ...row,
            onPress: row.onPress && closeAnd(row.onPress),
          }))}
        />
      ))}
    </Sheet>
  );
}
