import Lock from 'lucide-react-native/icons/lock';
import LockOpen from 'lucide-react-native/icons/lock-open';
import Scale from 'lucide-react-native/icons/scale';
import type { ReactElement } from 'react';
import type { Check } from '../../../../core/contracts/closeOut';
import { useFormats } from '../../../shared/application/formats';
import { useTranslation } from '../../../shared/application/translation';
import {
  Button,
  Grid,
  HeroBanner,
  Loaded,
  MenuRow,
  RowCard,
  ScrollBody,
  Section,
} from '../../../shared/ui';
import { useCloseOut } from '../hooks/useCloseOut';

export function CloseOutScreen(): ReactElement {
  const { t } = useTranslation();
  const formats = useFormats();
  const vm = useCloseOut();
  const renderCheck = (check: Check): ReactElement => {
    const { key, count, amount } = check;
    const title = t(`closeOut.checks.${key}`);
    return count === 0 ? (
      <RowCard
        key={key}
        title={title}
        pill={{ label: t('closeOut.clear'), tone: 'done' }}
      />
    ) : (
      <RowCard
        key={key}
        title={title}
        subtitle={t(`closeOut.left.${key}`, { count })}
        amount={amount && formats.money(amount)}
        pill={{ label: t('closeOut.open'), tone: 'waiting' }}
        onPress={() => vm.openCheck(check)}
      />
    );
  };
  return (
    <ScrollBody>
      <Loaded source={vm.closeOut}>
        {({ checks, closedAt }) => (
          <>
            <HeroBanner
              eyebrow={t('closeOut.readiness')}
              figure={t('closeOut.clearOf', {
                clear: checks.length - vm.openCount,
                total: checks.length,
              })}
              caption={
                closedAt
                  ? t('closeOut.closedOn', {
                      time: formats.dayAndTime(closedAt),
                    })
                  : t('closeOut.stillActive')
              }
            />
            <MenuRow
              icon={Scale}
              label={t('closeOut.accounts')}
              hint={t('closeOut.accountsHint')}
              onPress={vm.openAccounts}
            />
            <Section title={t('closeOut.checklist')}>
              <Grid columns={{ phone: 1, desk: 2 }} rowsInSight={4}>
                {vm.checklist.map(renderCheck)}
              </Grid>
            </Section>
            {closedAt ? (
              <Button
                variant="secondary"
                icon={LockOpen}
                label={t('closeOut.reopen')}
                isBusy={vm.isBusy}
                onPress={vm.reopen}
              />
            ) : (
              <Button
                variant={vm.openCount > 0 ? 'secondary' : 'primary'}
                icon={Lock}
                label={t('closeOut.close')}
                isBusy={vm.isBusy}
                onPress={vm.close}
              />
            )}
          </>
        )}
      </Loaded>
    </ScrollBody>
  );
}
