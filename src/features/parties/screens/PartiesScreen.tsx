import Gauge from 'lucide-react-native/icons/gauge';
import Handshake from 'lucide-react-native/icons/handshake';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import type { Party } from '../../../../core/contracts/parties';
import { useFormats } from '../../../shared/application/formats';
import { useTranslation } from '../../../shared/application/translation';
import {
  Button,
  ListFrame,
  RowCard,
  SearchField,
  Toolbar,
  useDisclosure,
} from '../../../shared/ui';
import { PartySheet } from '../components/PartySheet';
import { useParties } from '../hooks/useParties';

export function PartiesScreen(): ReactElement {
  const { t } = useTranslation();
  const formats = useFormats();
  const vm = useParties();
  const adding = useDisclosure();
  const editing = useDisclosure<Party>();
  const add = { label: t('parties.add'), icon: Plus, onPress: adding.open };
  const retentionOf = (party: Party): string =>
    formats.percent(party.retentionPct ?? '0');

  const renderProfileLink = (party: Party): ReactElement => (
    <Button
      variant="plain"
      icon={Gauge}
      label={t('profiles.open')}
      onPress={() => vm.openProfile(party)}
    />
  );

  return (
    <>
      <ListFrame
        source={vm.parties}
        header={
          <Toolbar actions={[add]}>
            <SearchField
              label={t('parties.search')}
              value={vm.parties.search}
              onChange={vm.parties.setSearch}
            />
          </Toolbar>
        }
        rowsInSight={4}
        empty={{
          icon: Handshake,
          title: t('parties.emptyTitle'),
          hint: t('parties.emptyHint'),
          action: add,
        }}
        renderRow={party => (
          <RowCard
            title={party.name}
            subtitle={[
              t(`parties.types.${party.type}`),
              (party.retentionPct ?? '0') !== '0' &&
                t('parties.retentionOf', { pct: retentionOf(party) }),
              party.phone,
            ]
              .filter(Boolean)
              .join(' · ')}
            onPress={vm.isEditable ? () => editing.open(party) : undefined}
          >
            <View className="-m-2 flex-row">{renderProfileLink(party)}</View>
          </RowCard>
        )}
        columns={[
          { label: t('common.name'), cell: party => party.name, flex: 2 },
          {
            label: t('parties.type'),
            cell: party => t(`parties.types.${party.type}`),
          },
          { label: t('parties.phone'), cell: party => party.phone ?? '' },
          { label: t('parties.retention'), cell: retentionOf, isFigure: true },
          { label: '', cell: renderProfileLink, flex: 1.5 },
        ]}
        onRowPress={vm.isEditable ? editing.open : undefined}
      />
      {adding.isOpen && <PartySheet onClose={adding.close} />}
      {editing.value && (
        <PartySheet party={editing.value} onClose={editing.close} />
      )}
    </>
  );
}
