import {
  securityApi,
  type SignedInDevice,
} from '../../../../core/contracts/security';
import type { LoadableList } from '../../../shared/application/loadable';
import { useTranslation } from '../../../shared/application/translation';
import {
  useAction,
  usePagedList,
  useWrite,
} from '../../../shared/infrastructure/query';

interface DevicesViewModel {
  devices: LoadableList<SignedInDevice>;
  nameOf(device: SignedInDevice): string;
  signOut(device: SignedInDevice): void;
}

export function useDevices(): DevicesViewModel {
  const { t } = useTranslation();
  const action = useAction();
  const signOut = useWrite(securityApi.signOutDevice);
  const nameOf = ({ label }: SignedInDevice): string =>
    label || t('accounts.devices.unnamed');
  return {
    devices: usePagedList(securityApi.listDevices, {}),
    nameOf,
    signOut: device =>
      action.run(() => signOut({ id: device.id }), {
        confirm: {
          title: t('accounts.signOut'),
          text: t('accounts.devices.signOutText', { name: nameOf(device) }),
          confirmLabel: t('accounts.signOut'),
        },
      }),
  };
}
