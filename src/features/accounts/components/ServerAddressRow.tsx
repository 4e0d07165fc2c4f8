import Server from 'lucide-react-native/icons/server';
import type { ReactElement } from 'react';
import { useTranslation } from '../../../shared/application/translation';
import {
  FormSheet,
  MenuRow,
  TextField,
  useDisclosure,
} from '../../../shared/ui';
import { useServerAddress } from '../hooks/useServerAddress';

export function ServerAddressRow(): ReactElement | null {
  const { t } = useTranslation();
  const { isChangeable, address, schema, save } = useServerAddress();
  const editing = useDisclosure();
  if (!isChangeable) {
    return null;
  }
  return (
    <>
      <MenuRow
        icon={Server}
        label={t('accounts.server.title')}
        hint={address || t('accounts.server.none')}
        onPress={editing.open}
      />
      {editing.isOpen && (
        <FormSheet
          title={t('accounts.server.title')}
          submitLabel={t('common.save')}
          schema={schema}
          initialValues={{ address: address || 'https://' }}
          onSubmit={save}
          onClose={editing.close}
        >
          <TextField
            name="address"
            kind="url"
            label={t('accounts.server.address')}
            hint={t('accounts.server.hint')}
          />
        </FormSheet>
      )}
    </>
  );
}
