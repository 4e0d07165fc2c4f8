import FileMinus from 'lucide-react-native/icons/file-minus';
import type { ReactElement } from 'react';
import { useTranslation } from '../../../shared/application/translation';
import { useDisclosure } from '../../../shared/ui';
import { ApprovalList } from '../../approvals';
import { useDebitNotes } from '../hooks/useDebitNotes';
import { DebitNoteSheet } from './DebitNoteSheet';

export function DebitNoteList(): ReactElement {
  const { t } = useTranslation();
  const vm = useDebitNotes();
  const adding = useDisclosure();
  return (
    <>
      <ApprovalList
        source={vm.notes}
        add={{ label: t('debitNotes.add'), onPress: adding.open }}
        empty={{
          icon: FileMinus,
          title: t('debitNotes.emptyTitle'),
          hint: t('debitNotes.emptyHint'),
        }}
        describe={note => note.reason}
        amountOf={note => note.amount}
        onOpen={vm.open}
      />
      {adding.isOpen && <DebitNoteSheet onClose={adding.close} />}
    </>
  );
}
