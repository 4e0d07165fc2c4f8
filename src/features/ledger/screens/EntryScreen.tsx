import Undo2 from 'lucide-react-native/icons/undo-2';
import type { ReactElement } from 'react';
import { useFormats } from '../../../shared/application/formats';
import { useTranslation } from '../../../shared/application/translation';
import {
  Button,
  DetailCard,
  DetailHeader,
  HeroBanner,
  Loaded,
  Screen,
  ScrollBody,
  Section,
  useDisclosure,
} from '../../../shared/ui';
import { EntryCard } from '../components/EntryCard';
import { EntryProof } from '../components/EntryProof';
import { OffsetSheet } from '../components/OffsetSheet';
import { useEntry } from '../hooks/useEntry';
import { useLedgerTexts } from '../hooks/useLedgerTexts';

export function EntryScreen(): ReactElement {
  const { t } = useTranslation();
  const formats = useFormats();
  const texts = useLedgerTexts();
  const vm = useEntry();
  const offsetting = useDisclosure();
  const { seq, reversesId } = vm.entry.data ?? {};

  return (
    <Screen
      header={
        <DetailHeader
          title={seq ? t('ledger.entryNumber', { seq }) : t('ledger.entry')}
        />
      }
      footer={
        vm.isOffsettable && (
          <Button
            variant="secondary"
            icon={Undo2}
            label={t('ledger.offset')}
            onPress={offsetting.open}
          />
        )
      }
    >
      <ScrollBody isNarrow>
        <Loaded source={vm.entry}>
          {entry => (
            <>
              <HeroBanner
                eyebrow={texts.title(entry)}
                figure={texts.effect(entry)}
                caption={texts.offsetRemark(entry) ?? undefined}
              />
              <DetailCard
                rows={[
                  { label: t('ledger.party'), value: entry.partyName },
                  { label: t('ledger.project'), value: entry.projectName },
                  {
                    label: t('ledger.postedAt'),
                    value: formats.dayAndTime(entry.postedAt),
                  },
                  !!entry.postedByName && {
                    label: t('ledger.postedBy'),
                    value: entry.postedByName,
                  },
                  !!entry.reason && {
                    label: t(
                      entry.kind === 'payout' && !entry.reversesId
                        ? 'ledger.paymentReference'
                        : 'common.reason',
                    ),
                    value: entry.reason,
                  },
                  entry.source && {
                    label: t('ledger.source'),
                    value: t(`ledger.sources.${entry.source}`),
                    onPress: vm.openSource,
                  },
                  !!reversesId && {
                    label: t('ledger.takesBack'),
                    value: t('ledger.original'),
                    onPress: () => vm.openEntry(reversesId),
                  },
                ]}
              />
              {(['offsets', 'postedWith'] as const).map(
                relation =>
                  entry[relation].length > 0 && (
                    <Section key={relation} title={t(`ledger.${relation}`)}>
                      {entry[relation].map(related => (
                        <EntryCard
                          key={related.id}
                          entry={related}
                          onPress={() => vm.openEntry(related.id)}
                        />
                      ))}
                    </Section>
                  ),
              )}
              <EntryProof entry={entry} />
              {offsetting.isOpen && (
                <OffsetSheet
                  entry={entry}
                  onSubmit={vm.offset}
                  onClose={offsetting.close}
                />
              )}
            </>
          )}
        </Loaded>
      </ScrollBody>
    </Screen>
  );
}
