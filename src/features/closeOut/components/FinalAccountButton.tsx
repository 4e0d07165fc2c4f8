import Scale from 'lucide-react-native/icons/scale';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useNavigator } from '../../../shared/application/navigation';
import type { Slots } from '../../../shared/application/slice';
import { TileButton } from '../../../shared/ui';

export function FinalAccountButton({
  party,
}: Slots['partyLedger']): ReactElement {
  const { t } = useTranslation();
  const navigator = useNavigator();
  return (
    <TileButton
      icon={Scale}
      label={t('closeOut.account')}
      onPress={() => navigator.navigate('FinalAccount', { id: party.id })}
    />
  );
}
