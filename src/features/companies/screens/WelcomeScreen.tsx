import Settings from 'lucide-react-native/icons/settings';
import { useState, type ReactElement } from 'react';
import { companyApi } from '../../../../core/contracts/companies';
import { inviteApi } from '../../../../core/contracts/members';
import { useTranslation } from '../../../shared/application/translation';
import { ChoicePills, Form, MenuRow } from '../../../shared/ui';
import { EntranceFrame, UnconfirmedNotice } from '../../accounts';
import { CompanyFields } from '../components/CompanyFields';
import { InviteCodeField } from '../components/InviteCodeField';
import { useCompanies } from '../hooks/useCompanies';

export function WelcomeScreen(): ReactElement {
  const { t } = useTranslation();
  const vm = useCompanies();
  const [isInvited, setIsInvited] = useState(false);
  return (
    <EntranceFrame
      title={t('companies.welcome')}
      footer={
        <>
          <UnconfirmedNotice />
          <MenuRow
            icon={Settings}
            label={t('settings.title')}
            hint={vm.user?.email}
            onPress={vm.openSettings}
          />
        </>
      }
    >
      <ChoicePills
        label={t('companies.welcome')}
        options={[
          { value: false, label: t('companies.start') },
          { value: true, label: t('companies.haveInvite') },
        ]}
        value={isInvited}
        onChange={setIsInvited}
      />
      {isInvited && (
        <Form
          schema={inviteApi.accept.input}
          initialValues={{}}
          onSubmit={vm.join}
          submitLabel={t('companies.join')}
        >
          <InviteCodeField email={vm.user?.email} />
        </Form>
      )}
      {!isInvited && (
        <Form
          schema={companyApi.create.input}
          initialValues={{}}
          onSubmit={vm.create}
          submitLabel={t('companies.create')}
        >
          <CompanyFields />
        </Form>
      )}
    </EntranceFrame>
  );
}
