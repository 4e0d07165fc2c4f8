import type { Confirmation } from '../../../../core/contracts/payouts';
import { hasStatus } from '../../../shared/infrastructure/http/connection';
import { useBiometrics } from './useBiometrics';

interface ConfirmationViewModel {
  hasBiometrics: boolean;
  /** With no PIN typed, it sends the secret that biometrics release. */
  confirm<Input extends Confirmation>(
    input: Input,
    send: (confirmed: Input) => Promise<unknown>,
  ): Promise<unknown>;
}

export function useConfirmation(): ConfirmationViewModel {
  const biometrics = useBiometrics();
  return {
    hasBiometrics: biometrics.isOn,
    async confirm(input, send) {
      try {
        return await send(
          input.pin
            ? input
            : { ...input, deviceSecret: await biometrics.releaseSecret() },
        );
      } catch (error) {
        if (
          hasStatus(error, 422) &&
          error.problem.code === 'wrongDeviceSecret'
        ) {
          await biometrics.turnOff();
        }
        throw error;
      }
    },
  };
}
