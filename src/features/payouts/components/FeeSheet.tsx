import type { ReactElement } from 'react';
import { companyApi } from '../../../../core/contracts/companies';
import { useTranslation } from '../../../shared/application/translation';
import {
  DecimalField,
  FormSheet,
  Notice,
  Text,
  useDisclosure,
} from '../../../shared/ui';
import { useFees } from '../hooks/useFees';

export function FeeSheet({ onClose }: { onClose(): void }): ReactElement {
  const { t } = useTranslation();
  const { company, save } = useFees();
  const currency = company.data?.currency;
  return (
    <FormSheet
      title={t('payouts.settings.fees')}
      submitLabel={t('common.save')}
      schema={companyApi.update.input}
      initialValues={{ payoutFee: company.data?.payoutFee ?? { pct: '0' } }}
      onSubmit={save}
      onClose={onClose}
    >
      <Text tone="muted">{t('payouts.settings.feesHint')}</Text>
      <DecimalField
        name="payoutFee.flat"
        label={t('payouts.settings.flat')}
        unit={currency}
      />
      <DecimalField
        name="payoutFee.pct"
        label={t('payouts.settings.pct')}
        unit="%"
      />
      <DecimalField
        name="payoutFee.cap"
        label={t('payouts.settings.cap')}
        unit={currency}
        isOptional
      />
    </FormSheet>
  );
}

/** Asks for the fees until they are set. */
export function FeeReminder(): ReactElement {
  const { t } = useTranslation();
  const setting = useDisclosure();
  return (
    <>
      {useFees().isMissing && (
        <Notice
          tone="waiting"
          text={t('payouts.settings.feesMissing')}
          action={{
            label: t('payouts.settings.setFees'),
            onPress: setting.open,
          }}
        />
      )}
      {setting.isOpen && <FeeSheet onClose={setting.close} />}
    </>
  );
}
