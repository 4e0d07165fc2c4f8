import FileSpreadsheet from 'lucide-react-native/icons/file-spreadsheet';
import type { ReactElement } from 'react';
import { BANK_FILE_FORMATS } from '../../../../core/contracts/payoutBatches';
import { useFormats } from '../../../shared/application/formats';
import { useTranslation } from '../../../shared/application/translation';
import {
  Button,
  ButtonRow,
  Card,
  DetailHeader,
  Grid,
  HeroBanner,
  Loaded,
  Notice,
  Screen,
  Text,
  useDisclosure,
} from '../../../shared/ui';
import { BankAccountSheet } from '../components/BankAccountSheet';
import { PayoutList } from '../components/PayoutList';
import { useBatch } from '../hooks/useBatch';

export function BatchScreen(): ReactElement {
  const { t } = useTranslation();
  const { money, day } = useFormats();
  const vm = useBatch();
  const addingAccount = useDisclosure();
  const steps = (
    <>
      {vm.payingAccount.details.data?.account === null && (
        <Notice
          tone="waiting"
          text={t('beneficiaries.noPayingAccount')}
          action={{ label: t('common.add'), onPress: addingAccount.open }}
        />
      )}
      <Grid columns={{ phone: 1, desk: 2 }}>
        <Card title={t('payoutBatches.send')}>
          <Text tone="muted">{t('payoutBatches.sendHint')}</Text>
          <ButtonRow>
            {BANK_FILE_FORMATS.map(format => (
              <Button
                key={format}
                variant="secondary"
                label={t(`payoutBatches.formats.${format}`)}
                isDisabled={vm.isSaving}
                onPress={() => vm.save(format)}
              />
            ))}
          </ButtonRow>
        </Card>
        <Card title={t('payoutBatches.answer')}>
          <Text tone="muted" className="grow">
            {t('payoutBatches.answerHint')}
          </Text>
          <Button
            variant="secondary"
            icon={FileSpreadsheet}
            label={t('payoutBatches.import')}
            onPress={vm.openImport}
          />
        </Card>
      </Grid>
    </>
  );
  return (
    <Screen header={<DetailHeader title={t('payoutBatches.one')} />}>
      <PayoutList
        scope={{ batchId: vm.id }}
        header={
          <Loaded source={vm.batch}>
            {batch => (
              <>
                <HeroBanner
                  eyebrow={t('payouts.count', { count: batch.payoutCount })}
                  figure={money(batch.amount)}
                  caption={`${day(batch.date)} · ${batch.reference}`}
                />
                {batch.processingCount > 0 && steps}
              </>
            )}
          </Loaded>
        }
      />
      {addingAccount.isOpen && (
        <BankAccountSheet {...vm.payingAccount} onClose={addingAccount.close} />
      )}
    </Screen>
  );
}
