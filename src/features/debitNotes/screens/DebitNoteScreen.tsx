import Big from 'big.js';
import type { ReactElement } from 'react';
import { debitNoteApi } from '../../../../core/contracts/debitNotes';
import { ADMIN_APPROVAL } from '../../../../core/domain/approval';
import { useFormats } from '../../../shared/application/formats';
import { useTranslation } from '../../../shared/application/translation';
import {
  Button,
  DetailCard,
  DetailHeader,
  HeroBanner,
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
import { DocumentButton } from '../../documents';
import { DebitNoteSheet } from '../components/DebitNoteSheet';
import { useDebitNote } from '../hooks/useDebitNote';

export function DebitNoteScreen(): ReactElement {
  const { t } = useTranslation();
  const formats = useFormats();
  const pillOf = useApprovalPill();
  const vm = useDebitNote();
  const editing = useDisclosure();
  return (
    <Screen
      header={
        <DetailHeader
          title={t('debitNotes.one')}
          onEdit={vm.isEditable ? editing.open : undefined}
        >
          {vm.note.data && (
            <DocumentButton kind="debitNote" id={vm.note.data.id} />
          )}
        </DetailHeader>
      }
    >
      <ScrollBody isNarrow>
        <Loaded source={vm.note}>
          {note => (
            <>
              <HeroBanner
                eyebrow={note.partyName}
                figure={formats.money(note.amount)}
                caption={note.reason}
              />
              <DetailCard
                rows={[
                  {
                    label: t('approvals.status'),
                    value: <Pill {...pillOf(note.state)} />,
                  },
                  { label: t('ledger.project'), value: note.projectName },
                  Big(note.offsetAmount).gt(0) && {
                    label: t('approvals.states.offset'),
                    value: formats.money(note.offsetAmount),
                  },
                  vm.entryLink,
                ]}
              />
              <ApprovalButtons
                record={note}
                workflow={ADMIN_APPROVAL}
                operations={debitNoteApi}
                approveText={t('debitNotes.approveText', {
                  amount: formats.money(note.amount),
                  name: note.partyName,
                })}
              />
              <ApprovalTimeline record={note} />
              {vm.isEditable && (
                <Button
                  variant="secondary"
                  label={t('debitNotes.remove')}
                  onPress={vm.remove}
                />
              )}
              {editing.isOpen && (
                <DebitNoteSheet note={note} onClose={editing.close} />
              )}
            </>
          )}
        </Loaded>
      </ScrollBody>
    </Screen>
  );
}
