import type { ReactElement } from 'react';
import { MovementSheet } from './MovementSheet';

export const ReceiveSheet = ({
  onClose,
}: {
  onClose(): void;
}): ReactElement => (
  <MovementSheet input={{ kind: 'receive' }} onClose={onClose} />
);

export const IssueSheet = ({ onClose }: { onClose(): void }): ReactElement => (
  <MovementSheet input={{ kind: 'issue' }} onClose={onClose} />
);
