import { usePayingAccount, type BankDetailsViewModel } from './useBankDetails';
import { useBiometrics, type BiometricsChoice } from './useBiometrics';
import { useFees, type FeesViewModel } from './useFees';

interface PayoutSettingsViewModel {
  fees: FeesViewModel;
  payingAccount: BankDetailsViewModel;
  biometrics: BiometricsChoice;
}

export const usePayoutSettings = (): PayoutSettingsViewModel => ({
  fees: useFees(),
  payingAccount: usePayingAccount(),
  biometrics: useBiometrics(),
});
