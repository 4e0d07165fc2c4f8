import type { ReactElement } from 'react';
import {
  MAIL_AFTER_MINUTES,
  type AlertChoice,
} from '../../../../core/contracts/alerts';
import { useTranslation } from '../../../shared/application/translation';
import {
  DetailHeader,
  Loaded,
  Notice,
  Screen,
  ScrollBody,
  Section,
  SwitchRow,
  Text,
} from '../../../shared/ui';
import { PermissionNotice } from '../components/PermissionNotice';
import { useChoices } from '../hooks/useChoices';

export function ChoicesScreen(): ReactElement {
  const { t } = useTranslation();
  const vm = useChoices();

  const switches = (
    choices: AlertChoice[],
    way: 'shouldPush' | 'shouldMail',
  ): ReactElement[] =>
    choices.map(({ group, [way]: isOn }) => (
      <SwitchRow
        key={group}
        label={t(`alerts.groups.${group}`)}
        value={isOn}
        onChange={isNowOn => vm.choose({ group, [way]: isNowOn })}
      />
    ));

  return (
    <Screen header={<DetailHeader title={t('alerts.choices.title')} />}>
      <ScrollBody isNarrow>
        <Text tone="muted">{t('alerts.choices.intro')}</Text>
        <Loaded source={vm.choices}>
          {choices => (
            <>
              <Section title={t('alerts.choices.push')}>
                <Text tone="muted">{t('alerts.choices.pushHint')}</Text>
                <PermissionNotice />
                {switches(choices, 'shouldPush')}
              </Section>
              <Section title={t('alerts.choices.mail')}>
                <Text tone="muted">
                  {t('alerts.choices.mailHint', {
                    minutes: MAIL_AFTER_MINUTES,
                  })}
                </Text>
                {!vm.isMailable && (
                  <Notice
                    tone="waiting"
                    text={t('alerts.choices.unconfirmed')}
                  />
                )}
                {switches(choices, 'shouldMail')}
              </Section>
              {vm.hasSecurityAlerts && (
                <Notice tone="neutral" text={t('alerts.choices.security')} />
              )}
            </>
          )}
        </Loaded>
      </ScrollBody>
    </Screen>
  );
}
