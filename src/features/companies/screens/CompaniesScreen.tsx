import Building from 'lucide-react-native/icons/building';
import Plus from 'lucide-react-native/icons/plus';
import Ticket from 'lucide-react-native/icons/ticket';
import type { ReactElement } from 'react';
import { companyApi } from '../../../../core/contracts/companies';
import { inviteApi } from '../../../../core/contracts/members';
import { useTranslation } from '../../../shared/application/translation';
import {
  DetailHeader,
  FormSheet,
  ListFrame,
  RowCard,
  Screen,
  Toolbar,
  useDisclosure,
} from '../../../shared/ui';
import { CompanyFields } from '../components/CompanyFields';
import { InviteCodeField } from '../components/InviteCodeField';
import { useCompanies } from '../hooks/useCompanies';

export function CompaniesScreen(): ReactElement {
  const { t } = useTranslation();
  const vm = useCompanies();
  const joining = useDisclosure();
  const creating = useDisclosure();
  const join = {
    label: t('companies.haveInvite'),
    icon: Ticket,
    onPress: joining.open,
  };
  const create = {
    label: t('companies.start'),
    icon: Plus,
    onPress: creating.open,
  };

  return (
    <Screen header={<DetailHeader title={t('companies.mine')} />}>
      <ListFrame
        source={vm.companies}
        header={<Toolbar actions={[join, create]} />}
        empty={{
          icon: Building,
          title: t('companies.emptyTitle'),
          hint: t('companies.emptyHint'),
          action: join,
        }}
        renderRow={company => {
          const isCurrent = company.id === vm.user?.companyId;
          return (
            <RowCard
              icon={Building}
              title={company.name}
              subtitle={t(`common.roles.${company.role}`)}
              pill={
                isCurrent
                  ? { label: t('companies.current'), tone: 'moving' }
                  : undefined
              }
              onPress={isCurrent ? undefined : () => vm.open(company)}
            />
          );
        }}
      />
      {joining.isOpen && (
        <FormSheet
          title={join.label}
          submitLabel={t('companies.join')}
          schema={inviteApi.accept.input}
          initialValues={{}}
          onSubmit={vm.join}
          onClose={joining.close}
        >
          <InviteCodeField email={vm.user?.email} />
        </FormSheet>
      )}
      {creating.isOpen && (
        <FormSheet
          title={create.label}
          submitLabel={t('companies.create')}
          schema={companyApi.create.input}
          initialValues={{}}
          onSubmit={vm.create}
          onClose={creating.close}
        >
          <CompanyFields />
        </FormSheet>
      )}
    </Screen>
  );
}
