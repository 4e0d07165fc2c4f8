import type { ReactElement } from 'react';
import type { pieceWorkApi } from '../../../../core/contracts/pieceWork';
import type { SummaryProps } from '../../../shared/application/queuedKinds';
import { Text } from '../../../shared/ui';
import { usePieceTexts } from '../hooks/usePieceTexts';

export function QueuedPieceWork({
  input,
}: SummaryProps<typeof pieceWorkApi.log>): ReactElement {
  const { worker, item, quantity, day } = usePieceTexts()(input);
  return (
    <>
      <Text numberOfLines={2}>{item}</Text>
      <Text variant="label" isFigure>
        {[worker, quantity, day].join(' · ')}
      </Text>
    </>
  );
}
