import Scale from 'lucide-react-native/icons/scale';
import type { ReactElement } from 'react';
import { openingEffectOf } from '../../../../core/domain/openingBalance';
import { useTranslation } from '../../../shared/application/translation';
import { useDisclosure } from '../../../shared/ui';
import { ApprovalList } from '../../approvals';
import { useOpenings } from '../hooks/useOpenings';
import { OpeningSheet } from './OpeningSheet';

export function OpeningList(): ReactElement {
  const { t } = useTranslation();
  const vm = useOpenings();
  const adding = useDisclosure();
  return (
    <>
      <ApprovalList
        source={vm.openings}
        add={
          vm.isAuthor
            ? { label: t('openingBalances.add'), onPress: adding.open }
            : undefined
        }
        empty={{
          icon: Scale,
          title: t('openingBalances.emptyTitle'),
          hint: t('openingBalances.emptyHint'),
        }}
        describe={opening => opening.note ?? ''}
        amountOf={openingEffectOf}
        onOpen={vm.open}
      />
      {adding.isOpen && <OpeningSheet onClose={adding.close} />}
    </>
  );
}
