import Big from 'big.js';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import type { PartyBalance } from '../../../../core/contracts/ledger';
import { useFormats } from '../../../shared/application/formats';
import { useTranslation } from '../../../shared/application/translation';
import { Slot } from '../../../shared/slots/Slot';
import { HeroBanner } from '../../../shared/ui';
import { useLedgerTexts } from '../hooks/useLedgerTexts';
import { BannerFigures } from './BannerFigures';

export function PartyBanner({ party }: { party: PartyBalance }): ReactElement {
  const { t } = useTranslation();
  const formats = useFormats();
  const texts = useLedgerTexts();
  return (
    <>
      <HeroBanner
        eyebrow={texts.whoOwes(party.balance)}
        figure={formats.money(Big(party.balance).abs().toFixed())}
      >
        <BannerFigures
          figures={[
            {
              label: t('ledger.available'),
              amount: party.available,
              isShown: party.available !== party.balance,
            },
            { label: t('ledger.retentionHeld'), amount: party.retentionHeld },
            {
              label: t('ledger.advanceNotYetDue'),
              amount: party.advanceNotYetDue,
            },
          ]}
        />
      </HeroBanner>
      <View className="flex-row flex-wrap gap-2">
        <Slot name="partyLedger" props={{ party }} />
      </View>
    </>
  );
}
