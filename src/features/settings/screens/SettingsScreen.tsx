import LogOut from 'lucide-react-native/icons/log-out';
import Trash from 'lucide-react-native/icons/trash';
import UserRound from 'lucide-react-native/icons/user-round';
import type { ReactElement } from 'react';
import { useTranslation } from '../../../shared/application/translation';
import {
  BelowTheFold,
  Button,
  ChoicePills,
  DetailHeader,
  MenuRow,
  RowCard,
  Screen,
  ScrollBody,
  Section,
} from '../../../shared/ui';
import { LanguageChoice, UnconfirmedNotice } from '../../accounts';
import { useSettings } from '../hooks/useSettings';

const THEMES = ['system', 'light', 'dark'] as const;

export function SettingsScreen(): ReactElement {
  const { t } = useTranslation();
  const { user, ...vm } = useSettings();
  return (
    <Screen header={<DetailHeader title={t('settings.title')} />}>
      <ScrollBody isNarrow>
        {user && (
          <RowCard
            icon={UserRound}
            title={user.name}
            subtitle={user.email}
            strip={
              user.role
                ? {
                    tone: 'moving',
                    text: `${t(`common.roles.${user.role}`)} · ${user.company?.name}`,
                  }
                : undefined
            }
          />
        )}
        <UnconfirmedNotice />
        <BelowTheFold after={1}>
          {vm.groups.map(({ name, rows }) => (
            <Section key={name} title={t(`settings.groups.${name}`)}>
              {rows.map(({ label, icon, screen }) => (
                <MenuRow
                  key={screen}
                  icon={icon}
                  label={t(label)}
                  onPress={() => vm.open(screen)}
                />
              ))}
            </Section>
          ))}
          <Section title={t('settings.theme')}>
            <ChoicePills
              label={t('settings.theme')}
              options={THEMES.map(value => ({
                value,
                label: t(`settings.themes.${value}`),
              }))}
              value={vm.theme}
              onChange={vm.setTheme}
            />
          </Section>
          <Section title={t('accounts.language')}>
            <LanguageChoice />
          </Section>
          <Button
            {...vm.signOut}
            variant="secondary"
            icon={LogOut}
            label={t('accounts.signOut')}
          />
          <MenuRow
            isDanger
            icon={Trash}
            label={t('accounts.erase.title')}
            onPress={() => vm.open('DeleteMyData')}
          />
        </BelowTheFold>
      </ScrollBody>
    </Screen>
  );
}
