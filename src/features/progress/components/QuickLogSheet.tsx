import { useState, type ReactElement } from 'react';
import { BoqItemPicker } from '../../boq';
import { LogProgressSheet } from './LogProgressSheet';

/** Asks for the item first, which saves the tap that would open its picker. */
export function QuickLogSheet({ onClose }: { onClose(): void }): ReactElement {
  const [boqItemId, setBoqItemId] = useState<string>();
  return boqItemId ? (
    <LogProgressSheet boqItemId={boqItemId} onClose={onClose} />
  ) : (
    <BoqItemPicker onPick={setBoqItemId} onClose={onClose} />
  );
}
