import MailPlus from 'lucide-react-native/icons/mail-plus';
import UserPlus from 'lucide-react-native/icons/user-plus';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { useFormats } from '../../../shared/application/formats';
import { useTranslation } from '../../../shared/application/translation';
import {
  Button,
  ButtonRow,
  DetailHeader,
  ListFrame,
  RowCard,
  Screen,
  Toolbar,
} from '../../../shared/ui';
import { InviteSheets } from '../components/InviteSheets';
import { useInvites } from '../hooks/useInvites';

export function InvitesScreen(): ReactElement {
  const { t } = useTranslation();
  const formats = useFormats();
  const vm = useInvites();
  const add = {
    label: t('members.invite'),
    icon: UserPlus,
    onPress: vm.inviting.form.open,
  };

  return (
    <Screen header={<DetailHeader title={t('members.invites')} />}>
      <ListFrame
        source={vm.invites}
        header={<Toolbar actions={[add]} />}
        empty={{
          icon: MailPlus,
          title: t('members.emptyTitle'),
          hint: t('members.emptyHint'),
          action: add,
        }}
        renderRow={invite => (
          <RowCard
            title={invite.email}
            subtitle={[t(`common.roles.${invite.role}`), invite.partyName]
              .filter(Boolean)
              .join(' · ')}
            strip={
              invite.isExpired
                ? { tone: 'problem', text: t('members.expired') }
                : {
                    tone: 'waiting',
                    text: t('members.until', {
                      time: formats.dayAndTime(invite.expiresAt),
                    }),
                  }
            }
          >
            <View className="lg:self-start">
              <ButtonRow>
                <Button
                  variant="secondary"
                  label={t('members.resend')}
                  onPress={() => vm.resend(invite)}
                />
                <Button
                  variant="secondary"
                  label={t('members.revoke')}
                  onPress={() => vm.revoke(invite)}
                />
              </ButtonRow>
            </View>
          </RowCard>
        )}
      />
      <InviteSheets {...vm.inviting} />
    </Screen>
  );
}
