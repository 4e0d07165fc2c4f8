import KeyRound from 'lucide-react-native/icons/key-round';
import LockKeyhole from 'lucide-react-native/icons/lock-keyhole';
import UserRound from 'lucide-react-native/icons/user-round';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { accountApi } from '../../../../core/contracts/accounts';
import { securityApi } from '../../../../core/contracts/security';
import { useTranslation } from '../../../shared/application/translation';
import {
  DetailHeader,
  FormSheet,
  MenuRow,
  Screen,
  ScrollBody,
  TextField,
  useDisclosure,
} from '../../../shared/ui';
import { NewPasswordField } from '../components/NewPasswordField';
import { OwnerProofFields } from '../components/OwnerProofFields';
import { PinSheet } from '../components/PinSheet';
import { useAccount } from '../hooks/useAccount';

export function ProfileScreen(): ReactElement {
  const { t } = useTranslation();
  const { user, rename, setPassword } = useAccount();
  const editing = useDisclosure<'name' | 'password' | 'pin'>();
  const sheet = { submitLabel: t('common.save'), onClose: editing.close };
  const stateOf = (isSet?: boolean): string =>
    t(isSet ? 'accounts.isSet' : 'accounts.isNotSet');

  return (
    <Screen header={<DetailHeader title={t('accounts.profile')} />}>
      <ScrollBody isNarrow>
        <View className="gap-3">
          <MenuRow
            icon={UserRound}
            label={t('accounts.yourName')}
            hint={user?.name}
            onPress={() => editing.open('name')}
          />
          <MenuRow
            icon={KeyRound}
            label={t('accounts.password')}
            hint={stateOf(user?.hasPassword)}
            onPress={() => editing.open('password')}
          />
          <MenuRow
            icon={LockKeyhole}
            label={t('accounts.pin.title')}
            hint={
              user?.isPinLocked
                ? t('accounts.pin.locked')
                : stateOf(user?.hasPin)
            }
            onPress={() => editing.open('pin')}
          />
        </View>
      </ScrollBody>
      {editing.value === 'name' && (
        <FormSheet
          {...sheet}
          title={t('accounts.yourName')}
          schema={accountApi.update.input}
          initialValues={{ name: user?.name }}
          onSubmit={rename}
        >
          <TextField name="name" label={t('common.name')} />
        </FormSheet>
      )}
      {editing.value === 'password' && (
        <FormSheet
          {...sheet}
          title={t('accounts.reset')}
          schema={securityApi.setPassword.input}
          initialValues={{}}
          onSubmit={setPassword}
        >
          <NewPasswordField />
          <OwnerProofFields />
        </FormSheet>
      )}
      {editing.value === 'pin' && <PinSheet onClose={editing.close} />}
    </Screen>
  );
}
