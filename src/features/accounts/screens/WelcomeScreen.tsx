import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { companyApi } from '../../../../core/contracts/companies';
import { CURRENCIES } from '../../../../core/domain/money';
import { Button, Form, SelectField, TextField } from '../../../shared/ui';
import { EntranceFrame } from '../components/EntranceFrame';
import { useEntrance } from '../hooks/useEntrance';

const CURRENCY_OPTIONS = [...CURRENCIES].map(([code, { name }]) => ({
  value: code,
  label: `${code} · ${name}`,
}));

export function WelcomeScreen(): ReactElement {
  const { t } = useTranslation();
  const vm = useEntrance();
  return (
    <EntranceFrame title={t('accounts.welcome')}>
      <Form
        schema={companyApi.create.input}
        initialValues={{}}
        onSubmit={vm.createCompany}
        submitLabel={t('accounts.createCompany')}
      >
        <TextField name="name" label={t('accounts.companyName')} />
        <SelectField
          name="currency"
          label={t('accounts.currency')}
          hint={t('accounts.currencyHint')}
          options={CURRENCY_OPTIONS}
        />
      </Form>
      <Button
        variant="plain"
        label={t('accounts.signOut')}
        onPress={vm.signOut}
      />
    </EntranceFrame>
  );
}
