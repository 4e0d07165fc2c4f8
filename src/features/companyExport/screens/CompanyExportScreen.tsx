import Download from 'lucide-react-native/icons/download';
import type { ReactElement } from 'react';
import {
  companyExportApi,
  EXPORT_LINK_MINUTES,
} from '../../../../core/contracts/companyExport';
import { useTranslation } from '../../../shared/application/translation';
import {
  Button,
  Card,
  DetailHeader,
  Form,
  Notice,
  Screen,
  ScrollBody,
  Text,
} from '../../../shared/ui';
import { OwnerProofFields } from '../../accounts';
import { useCompanyExport } from '../hooks/useCompanyExport';

export function CompanyExportScreen(): ReactElement {
  const { t } = useTranslation();
  const vm = useCompanyExport();
  return (
    <Screen header={<DetailHeader title={t('companyExport.title')} />}>
      <ScrollBody isNarrow>
        <Card title={t('companyExport.holds')}>
          <Text>{t('companyExport.records')}</Text>
          <Text>{t('companyExport.leftOut')}</Text>
        </Card>
        <Notice tone="waiting" text={t('companyExport.warning')} />
        {vm.isReady ? (
          <>
            <Text tone="muted">
              {t('companyExport.ready', { minutes: EXPORT_LINK_MINUTES })}
            </Text>
            <Button
              icon={Download}
              label={t('companyExport.download')}
              onPress={vm.download}
            />
          </>
        ) : (
          <Form
            schema={companyExportApi.create.input}
            initialValues={{}}
            onSubmit={vm.confirm}
            submitLabel={t('companyExport.confirm')}
          >
            <OwnerProofFields />
          </Form>
        )}
      </ScrollBody>
    </Screen>
  );
}
