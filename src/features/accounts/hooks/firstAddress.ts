import { useLinkTo } from '@react-navigation/native';
import { useEffect } from 'react';
import { Linking } from 'react-native';
import { serviceToken, useService } from '../../../shared/application/services';

/** Whether the address that the app was opened at still waits behind the sign-in screen. */
export const FIRST_ADDRESS = serviceToken<{ isWaiting?: boolean }>(
  'firstAddress',
);

const SCREEN_PATH = /\/app\/(?!sign-in).+/;

export function useHoldFirstAddress(): void {
  const address = useService(FIRST_ADDRESS);
  useEffect(() => {
    address.isWaiting ??= true;
  }, [address]);
}

/** Takes someone who followed a link while signed out on to that link, once. */
export function OpenFirstAddress(): null {
  const address = useService(FIRST_ADDRESS);
  const linkTo = useLinkTo();
  useEffect(() => {
    if (address.isWaiting) {
      Linking.getInitialURL()
        .then(url => url?.match(SCREEN_PATH)?.forEach(path => linkTo(path)))
        // An address that names no screen leaves them at home.
        .catch(() => {});
    }
    address.isWaiting = false;
  }, [address, linkTo]);
  return null;
}
