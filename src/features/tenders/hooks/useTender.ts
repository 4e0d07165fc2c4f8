import { useState } from 'react';
import { tenderApi, type Tender } from '../../../../core/contracts/tenders';
import type { Loadable } from '../../../shared/application/loadable';
import {
  useNavigator,
  useParams,
  useSectionLink,
} from '../../../shared/application/navigation';
import { useTranslation } from '../../../shared/application/translation';
import { useWorkspace } from '../../../shared/application/workspace';
import {
  useAction,
  useFileShare,
  useRead,
  useWrite,
} from '../../../shared/infrastructure/query';

type TenderPage = 'bids' | 'compare';

export interface TenderViewModel {
  tender: Loadable<Tender>;
  page: TenderPage;
  isOpen: boolean;
  isAwarder: boolean;
  showPage(page: TenderPage): void;
  shareForm(): void;
  importBid(partyId: string): void;
  openOrder(id: string): void;
  reopen(): void;
  remove(): void;
}

export function useTender(): TenderViewModel {
  const { t } = useTranslation();
  const { id } = useParams<'Tender'>();
  const navigator = useNavigator();
  const showTenders = useSectionLink()('Finance', 'tenders');
  const { run } = useAction();
  const [page, showPage] = useState<TenderPage>('bids');
  const tender = useRead(tenderApi.read, { id });
  const shareForm = useFileShare(tenderApi.form);
  const reopen = useWrite(tenderApi.reopen);
  const remove = useWrite(tenderApi.remove);
  const ask = (
    verb: 'reopen' | 'remove',
    work: () => Promise<unknown>,
  ): void => {
    const title = t(`tenders.${verb}`);
    void run(work, {
      confirm: {
        title,
        text: t(`tenders.${verb}Text`),
        confirmLabel: title,
        isDanger: true,
      },
    });
  };
  return {
    tender,
    page,
    showPage,
    isOpen: tender.data?.state === 'open',
    isAwarder: useWorkspace().can(tenderApi.award),
    shareForm: () => void run(() => shareForm({ id })),
    importBid: partyId => navigator.navigate('BidImport', { id, partyId }),
    openOrder: orderId => navigator.navigate('WorkOrder', { id: orderId }),
    reopen: () => ask('reopen', () => reopen({ id })),
    remove: () =>
      ask('remove', async () => {
        await remove({ id });
        showTenders();
      }),
  };
}
