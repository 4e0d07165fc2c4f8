import Scale from 'lucide-react-native/icons/scale';
import type { ReactElement } from 'react';
import { useNavigator } from '../../../shared/application/navigation';
import type { Slots } from '../../../shared/application/slice';
import { useTranslation } from '../../../shared/application/translation';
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
