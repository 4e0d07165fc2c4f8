import UserMinus from 'lucide-react-native/icons/user-minus';
import UserPlus from 'lucide-react-native/icons/user-plus';
import type { ReactElement } from 'react';
import { memberApi, type Member } from '../../../../core/contracts/members';
import { useTranslation } from '../../../shared/application/translation';
import {
  Button,
  DetailHeader,
  FormSheet,
  ListFrame,
  RowCard,
  Screen,
  SearchField,
  Text,
  Toolbar,
  useDisclosure,
} from '../../../shared/ui';
import { InviteSheets } from '../components/InviteSheets';
import { PlaceFields } from '../components/PlaceFields';
import { useMembers } from '../hooks/useMembers';

export function MembersScreen(): ReactElement {
  const { t } = useTranslation();
  const vm = useMembers();
  const { value: edited, open, close } = useDisclosure<Member>();
  const invite = {
    label: t('members.invite'),
    icon: UserPlus,
    onPress: vm.inviting.form.open,
  };
  const roleOf = ({ role }: Member): string => t(`common.roles.${role}`);

  return (
    <Screen header={<DetailHeader title={t('members.title')} />}>
      <ListFrame
        source={vm.members}
        header={
          <Toolbar actions={[invite]}>
            <SearchField
              label={t('members.search')}
              value={vm.members.search}
              onChange={vm.members.setSearch}
            />
          </Toolbar>
        }
        empty={{
          title: t('members.title'),
          hint: t('members.emptyHint'),
          action: invite,
        }}
        renderRow={member => (
          <RowCard
            title={vm.nameOf(member)}
            subtitle={`${[roleOf(member), member.partyName].filter(Boolean).join(' · ')}\n${member.email}`}
            strip={
              member.isConfirmed
                ? undefined
                : { tone: 'waiting', text: t('members.unconfirmed') }
            }
            onPress={() => open(member)}
          />
        )}
        columns={[
          { label: t('common.name'), cell: vm.nameOf },
          {
            label: t('accounts.email'),
            cell: ({ email, isConfirmed }) =>
              isConfirmed ? email : t('members.notConfirmed', { email }),
            flex: 2,
          },
          { label: t('members.role'), cell: roleOf },
          { label: t('members.firm'), cell: member => member.partyName ?? '' },
        ]}
        onRowPress={open}
      />
      <InviteSheets {...vm.inviting} />
      {edited && (
        <FormSheet
          title={edited.name}
          submitLabel={t('common.save')}
          schema={memberApi.update.input}
          initialValues={edited}
          onSubmit={vm.update}
          onClose={close}
        >
          <Text tone="muted">{edited.email}</Text>
          <PlaceFields />
          <Button
            variant="secondary"
            icon={UserMinus}
            label={t('members.remove')}
            onPress={() => vm.remove(edited, close)}
          />
        </FormSheet>
      )}
    </Screen>
  );
}
