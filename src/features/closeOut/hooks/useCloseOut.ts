import {
  closeOutApi,
  type Check,
  type CloseOut,
} from '../../../../core/contracts/closeOut';
import type { CloseOutCheck } from '../../../../core/domain/closeOut';
import type { Loadable } from '../../../shared/application/loadable';
import { useNavigator } from '../../../shared/application/navigation';
import type { Tab } from '../../../shared/application/slice';
import { useTranslation } from '../../../shared/application/translation';
import { useProject } from '../../../shared/application/workspace';
import {
  useAction,
  useRead,
  useWrite,
} from '../../../shared/infrastructure/query';

/** Where each check is cleared. The rest are cleared in the final accounts. */
const SECTIONS: Partial<Record<CloseOutCheck, [Tab, string]>> = {
  notes: ['Site', 'notes'],
  handover: ['Site', 'boq'],
  stock: ['Materials', 'stock'],
  unbilled: ['Finance', 'bills'],
  onAccount: ['Finance', 'bills'],
  wages: ['Workforce', 'payroll'],
  approvals: ['Finance', 'approvals'],
};

interface CloseOutViewModel {
  closeOut: Loadable<CloseOut>;
  /** What is still open comes first. */
  checklist: Check[];
  openCount: number;
  isBusy: boolean;
  openCheck(check: Check): void;
  openAccounts(): void;
  close(): void;
  reopen(): void;
}

export function useCloseOut(): CloseOutViewModel {
  const { t } = useTranslation();
  const { id } = useProject();
  const { isBusy, run } = useAction();
  const navigator = useNavigator();
  const closeOut = useRead(closeOutApi.read, { id });
  const close = useWrite(closeOutApi.close);
  const reopen = useWrite(closeOutApi.reopen);
  const checks = closeOut.data?.checks ?? [];
  const openChecks = checks.filter(check => check.count > 0);
  const stillOpen = openChecks.map(check => t(`closeOut.checks.${check.key}`));
  const hasOpenChecks = stillOpen.length > 0;
  const warning = hasOpenChecks
    ? `${t('closeOut.stillOpen', { checks: stillOpen.join(', ') })}\n\n`
    : '';
  const ask = (
    title: string,
    text: string,
    work: () => Promise<unknown>,
  ): void => void run(work, { confirm: { title, text, confirmLabel: title } });
  const openAccounts = (): void => navigator.navigate('FinalAccounts');
  return {
    closeOut,
    checklist: [...openChecks, ...checks.filter(check => check.count === 0)],
    openCount: stillOpen.length,
    isBusy,
    openAccounts,
    openCheck({ key }) {
      const [screen, section] = SECTIONS[key] ?? [];
      return screen
        ? navigator.popTo('Tabs', { screen, params: { section } })
        : openAccounts();
    },
    close: () =>
      ask(t('closeOut.close'), warning + t('closeOut.closeText'), () =>
        close({ id, confirmOpenChecks: hasOpenChecks }),
      ),
    reopen: () =>
      ask(t('closeOut.reopen'), t('closeOut.reopenText'), () => reopen({ id })),
  };
}
