import { useEffect, useState } from 'react';
import { securityApi } from '../../../../core/contracts/security';
import { Refusal } from '../../../../core/domain/refusal';
import { usePorts } from '../../../shared/application/services';
import { useTranslation } from '../../../shared/application/translation';
import { useWorkspace } from '../../../shared/application/workspace';
import { useWrite } from '../../../shared/infrastructure/query';

export interface BiometricsChoice {
  isAvailable: boolean;
  isOn: boolean;
  turnOn(input: { pin: string }): Promise<void>;
  turnOff(): Promise<void>;
  releaseSecret(): Promise<string>;
}

const notRecognised = (): Refusal =>
  new Refusal('biometricsFailed', { field: 'pin' });

export function useBiometrics(): BiometricsChoice {
  const { t } = useTranslation();
  const { biometrics } = usePorts();
  const enrol = useWrite(securityApi.enrolDevice);
  const name = `payout-secret-${useWorkspace().user.id}`;
  const prompt = {
    title: t('payouts.biometrics.prompt'),
    cancel: t('common.cancel'),
  };
  const [isAvailable, setIsAvailable] = useState(false);
  const [hasSecret, setHasSecret] = useState(false);

  useEffect(() => {
    biometrics?.isAvailable().then(setIsAvailable, () => setIsAvailable(false));
    biometrics?.hasSecret(name).then(setHasSecret, () => setHasSecret(false));
  }, [biometrics, name]);

  return {
    isAvailable,
    isOn: isAvailable && hasSecret,
    async turnOn(input) {
      const { deviceSecret } = await enrol(input);
      if (!(await biometrics?.guard(name, deviceSecret, prompt))) {
        throw notRecognised();
      }
      setHasSecret(true);
    },
    async turnOff() {
      await biometrics?.forget(name);
      setHasSecret(false);
    },
    async releaseSecret() {
      const secret = await biometrics?.release(name, prompt);
      if (!secret) {
        throw notRecognised();
      }
      return secret;
    },
  };
}
