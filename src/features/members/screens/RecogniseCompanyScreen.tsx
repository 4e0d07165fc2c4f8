import Building from 'lucide-react-native/icons/building';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { useTranslation } from '../../../shared/application/translation';
import {
  Button,
  Notice,
  Panel,
  ProblemNotice,
  RowCard,
  Text,
} from '../../../shared/ui';
import { EntranceFrame, useSignOut } from '../../accounts';
import { useRecogniseCompany } from '../hooks/useRecogniseCompany';

export function RecogniseCompanyScreen(): ReactElement | null {
  const { t } = useTranslation();
  const { user, ...vm } = useRecogniseCompany();
  const signOut = useSignOut();
  if (!user?.company || !user.role) {
    return null;
  }
  return (
    <EntranceFrame
      title={t('members.recognise.title')}
      footer={
        <>
          {!user.hasPassword && (
            <Notice tone="neutral" text={t('members.recognise.cleared')} />
          )}
          <Button variant="plain" label={t('accounts.signOut')} {...signOut} />
        </>
      }
    >
      <RowCard
        icon={Building}
        title={user.company.name}
        subtitle={t(`common.roles.${user.role}`)}
      />
      <Text>{t('members.recognise.why')}</Text>
      {vm.others.length > 0 && (
        <Panel>
          <Text variant="eyebrow">{t('members.recognise.others')}</Text>
          {vm.others.map(({ id, title, subtitle }) => (
            <View key={id}>
              <Text variant="label">{title}</Text>
              <Text variant="caption" tone="muted">
                {subtitle}
              </Text>
            </View>
          ))}
        </Panel>
      )}
      <ProblemNotice problem={vm.problem} />
      <Button
        label={t('members.recognise.yes')}
        isBusy={vm.isBusy}
        onPress={vm.keep}
      />
      <Button
        variant="secondary"
        label={t('members.recognise.no')}
        isDisabled={vm.isBusy}
        onPress={vm.leave}
      />
    </EntranceFrame>
  );
}
