import type { ReactElement } from 'react';
import { accountApi } from '../../../../core/contracts/accounts';
import { useTranslation } from '../../../shared/application/translation';
import {
  Card,
  DetailHeader,
  Form,
  Notice,
  Screen,
  ScrollBody,
  Text,
} from '../../../shared/ui';
import { OwnerProofFields } from '../components/OwnerProofFields';
import { useAccount } from '../hooks/useAccount';

const CONSEQUENCES = [
  ['goes', ['account', 'access', 'party']],
  ['stays', ['work', 'ledger']],
  ['admins', ['handOver', 'closes']],
] as const;

export function DeleteMyDataScreen(): ReactElement {
  const { t } = useTranslation();
  const vm = useAccount();
  return (
    <Screen header={<DetailHeader title={t('accounts.erase.title')} />}>
      <ScrollBody isNarrow>
        {CONSEQUENCES.map(([title, points]) => (
          <Card key={title} title={t(`accounts.erase.${title}`)}>
            {points.map(point => (
              <Text key={point}>{t(`accounts.erase.${point}`)}</Text>
            ))}
          </Card>
        ))}
        <Form
          schema={accountApi.erase.input}
          initialValues={{}}
          onSubmit={vm.erase}
          submitLabel={t('accounts.erase.submit')}
          isDanger
        >
          <Notice tone="waiting" text={t('accounts.erase.warning')} />
          <OwnerProofFields />
        </Form>
      </ScrollBody>
    </Screen>
  );
}
