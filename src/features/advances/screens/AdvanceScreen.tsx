import Big from 'big.js';
import type { ReactElement } from 'react';
import { useFormats } from '../../../shared/application/formats';
import { useTranslation } from '../../../shared/application/translation';
import {
  DetailCard,
  DetailHeader,
  HeroBanner,
  Loaded,
  Screen,
  ScrollBody,
  Text,
} from '../../../shared/ui';
import { useAdvance } from '../hooks/useAdvance';

export function AdvanceScreen(): ReactElement {
  const { t } = useTranslation();
  const formats = useFormats();
  const vm = useAdvance();
  return (
    <Screen header={<DetailHeader title={t('advances.one')} />}>
      <ScrollBody isNarrow>
        <Loaded source={vm.advance}>
          {advance => (
            <>
              <HeroBanner
                eyebrow={t('advances.outstanding')}
                figure={formats.money(advance.outstanding)}
                caption={advance.isOffset ? t('ledger.offsetWhole') : undefined}
              />
              <DetailCard
                rows={[
                  { label: t('advances.givenTo'), value: advance.partyName },
                  { label: t('common.date'), value: formats.day(advance.date) },
                  {
                    label: t('advances.given'),
                    value: formats.money(advance.amount),
                  },
                  {
                    label: t('advances.recovered'),
                    value: formats.money(advance.recovered),
                  },
                  Big(advance.notYetDue).gt(0) && {
                    label: t('ledger.advanceNotYetDue'),
                    value: formats.money(advance.notYetDue),
                  },
                  {
                    label: t('advances.recovery'),
                    value: advance.recoveryPct
                      ? t('advances.byInstalments', {
                          pct: formats.percent(advance.recoveryPct),
                        })
                      : t('advances.atOnce'),
                  },
                  {
                    label: t('advances.givenBy'),
                    value: advance.createdByName ?? t('common.deletedUser'),
                  },
                  !!advance.note && {
                    label: t('advances.note'),
                    value: advance.note,
                  },
                  vm.entryLink,
                ]}
              />
              {vm.isGiver && !advance.isOffset && (
                <Text tone="muted">{t('advances.mistakeHint')}</Text>
              )}
            </>
          )}
        </Loaded>
      </ScrollBody>
    </Screen>
  );
}
