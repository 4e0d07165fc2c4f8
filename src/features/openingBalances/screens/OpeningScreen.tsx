import Trash from 'lucide-react-native/icons/trash';
import type { ReactElement } from 'react';
import { openingBalanceApi } from '../../../../core/contracts/openingBalances';
import {
  openingEffectOf,
  openingWorkflowOf,
} from '../../../../core/domain/openingBalance';
import { useFormats } from '../../../shared/application/formats';
import { useTranslation } from '../../../shared/application/translation';
import {
  DetailCard,
  DetailHeader,
  HeroBanner,
  IconButton,
  Loaded,
  Pill,
  Screen,
  ScrollBody,
  useDisclosure,
} from '../../../shared/ui';
import {
  ApprovalButtons,
  ApprovalTimeline,
  useApprovalPill,
} from '../../approvals';
import { OpeningSheet } from '../components/OpeningSheet';
import { useOpening } from '../hooks/useOpening';

export function OpeningScreen(): ReactElement {
  const { t } = useTranslation();
  const formats = useFormats();
  const pillOf = useApprovalPill();
  const vm = useOpening();
  const editing = useDisclosure();
  return (
    <Screen
      header={
        <DetailHeader
          title={t('openingBalances.one')}
          onEdit={vm.isEditable ? editing.open : undefined}
        >
          {vm.isEditable && (
            <IconButton
              icon={Trash}
              label={t('openingBalances.delete')}
              onPress={vm.remove}
            />
          )}
        </DetailHeader>
      }
    >
      <ScrollBody isNarrow>
        <Loaded source={vm.opening}>
          {opening => (
            <>
              <HeroBanner
                eyebrow={opening.partyName}
                figure={formats.money(openingEffectOf(opening))}
                caption={opening.note ?? undefined}
              />
              <DetailCard
                rows={[
                  {
                    label: t('approvals.status'),
                    value: <Pill {...pillOf(opening.state)} />,
                  },
                  { label: t('ledger.project'), value: opening.projectName },
                  {
                    label: t('openingBalances.owed'),
                    value: formats.money(opening.owed),
                  },
                  {
                    label: t('ledger.retentionHeld'),
                    value: formats.money(opening.retentionHeld),
                  },
                  {
                    label: t('openingBalances.advance'),
                    value: formats.money(opening.advance),
                  },
                  !!opening.recoveryPct && {
                    label: t('advances.recovery'),
                    value: t('advances.byInstalments', {
                      pct: formats.percent(opening.recoveryPct),
                    }),
                  },
                ]}
              />
              <ApprovalButtons
                record={opening}
                workflow={openingWorkflowOf(opening)}
                operations={openingBalanceApi}
                approveText={t('openingBalances.approveText', {
                  name: opening.partyName,
                })}
              />
              <ApprovalTimeline record={opening} />
              {editing.isOpen && (
                <OpeningSheet opening={opening} onClose={editing.close} />
              )}
            </>
          )}
        </Loaded>
      </ScrollBody>
    </Screen>
  );
}
