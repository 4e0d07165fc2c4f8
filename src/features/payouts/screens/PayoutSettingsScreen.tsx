import ScanFace from 'lucide-react-native/icons/scan-face';
import type { ReactElement } from 'react';
import { securityApi } from '../../../../core/contracts/security';
import { useFormats } from '../../../shared/application/formats';
import { useTranslation } from '../../../shared/application/translation';
import {
  Button,
  Card,
  DetailHeader,
  DetailRow,
  FormSheet,
  Loaded,
  Screen,
  ScrollBody,
  SwitchRow,
  Text,
  useDisclosure,
} from '../../../shared/ui';
import { AccountRows } from '../components/AccountRows';
import { BankAccountSheet } from '../components/BankAccountSheet';
import { FeeSheet } from '../components/FeeSheet';
import { PinField } from '../components/PinField';
import { usePayoutSettings } from '../hooks/usePayoutSettings';

export function PayoutSettingsScreen(): ReactElement {
  const { t } = useTranslation();
  const { money, percent } = useFormats();
  const { fees, payingAccount, biometrics } = usePayoutSettings();
  const sheet = useDisclosure<'fees' | 'account' | 'biometrics'>();
  return (
    <Screen header={<DetailHeader title={t('payouts.title')} />}>
      <ScrollBody isNarrow>
        <Card title={t('payouts.settings.fees')}>
          <Loaded source={fees.company}>
            {({ payoutFee: fee }) =>
              fee ? (
                <>
                  <DetailRow
                    label={t('payouts.settings.flat')}
                    value={money(fee.flat)}
                  />
                  <DetailRow
                    label={t('payouts.settings.pct')}
                    value={percent(fee.pct)}
                  />
                  <DetailRow
                    label={t('payouts.settings.cap')}
                    value={
                      fee.cap ? money(fee.cap) : t('payouts.settings.noCap')
                    }
                  />
                </>
              ) : (
                <Text tone="muted">{t('payouts.settings.feesMissing')}</Text>
              )
            }
          </Loaded>
          <Button
            variant="secondary"
            label={t(
              fees.isMissing
                ? 'payouts.settings.setFees'
                : 'payouts.settings.changeFees',
            )}
            onPress={() => sheet.open('fees')}
          />
        </Card>
        <Card title={payingAccount.title}>
          <Loaded source={payingAccount.details}>
            {({ account }) => (
              <>
                {account ? (
                  <AccountRows account={account} />
                ) : (
                  <Text tone="muted">{t('beneficiaries.noPayingAccount')}</Text>
                )}
                <Button
                  variant="secondary"
                  label={t(
                    account
                      ? 'beneficiaries.change'
                      : 'beneficiaries.addPayingAccount',
                  )}
                  onPress={() => sheet.open('account')}
                />
              </>
            )}
          </Loaded>
        </Card>
        {biometrics.isAvailable && (
          <SwitchRow
            icon={ScanFace}
            label={t('payouts.biometrics.label')}
            hint={t('payouts.biometrics.hint')}
            value={biometrics.isOn}
            onChange={isOn =>
              isOn ? sheet.open('biometrics') : void biometrics.turnOff()
            }
          />
        )}
      </ScrollBody>
      {sheet.value === 'fees' && <FeeSheet onClose={sheet.close} />}
      {sheet.value === 'account' && (
        <BankAccountSheet {...payingAccount} onClose={sheet.close} />
      )}
      {sheet.value === 'biometrics' && (
        <FormSheet
          title={t('payouts.biometrics.label')}
          submitLabel={t('payouts.biometrics.turnOn')}
          schema={securityApi.enrolDevice.input}
          initialValues={{}}
          onSubmit={biometrics.turnOn}
          onClose={sheet.close}
        >
          <PinField />
        </FormSheet>
      )}
    </Screen>
  );
}
