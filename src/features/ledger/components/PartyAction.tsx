import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement, ReactNode } from 'react';
import { TileButton, useDisclosure } from '../../../shared/ui';

interface PartyActionProps {
  label: string;
  icon: LucideIcon;
  isMain?: boolean;
  renderSheet(onClose: () => void): ReactNode;
}

/** A button for the `partyLedger` slot, with the sheet that it opens. */
export function PartyAction({
  label,
  icon,
  isMain,
  renderSheet,
}: PartyActionProps): ReactElement {
  const sheet = useDisclosure();
  return (
    <>
      <TileButton
        isMain={isMain}
        icon={icon}
        label={label}
        onPress={sheet.open}
      />
      {sheet.isOpen && renderSheet(sheet.close)}
    </>
  );
}
