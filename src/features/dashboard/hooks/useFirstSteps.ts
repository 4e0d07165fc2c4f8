import {
  dashboardApi,
  FIRST_STEPS,
  type FirstStep,
} from '../../../../core/contracts/dashboard';
import {
  useNavigator,
  useSectionLink,
} from '../../../shared/application/navigation';
import {
  useProject,
  useWorkspace,
} from '../../../shared/application/workspace';
import { usePreference } from '../../../shared/infrastructure/preferences/preferences';
import { useReadInView } from '../../../shared/infrastructure/query';

interface FirstStepsViewModel {
  steps: { key: FirstStep; isTaken: boolean; open(): void }[];
  takenCount: number;
  hide(): void;
}

/** Null for all but admins, and once the list is finished or hidden. */
export function useFirstSteps(): FirstStepsViewModel | null {
  const { companyId } = useProject();
  const navigator = useNavigator();
  const link = useSectionLink();
  const [hiddenFor, setHiddenFor] = usePreference('firstStepsHiddenFor');
  const isWanted =
    useWorkspace().can(dashboardApi.firstSteps) &&
    !hiddenFor.includes(companyId);
  const taken = useReadInView(dashboardApi.firstSteps, isWanted ? {} : null)
    .data?.taken;
  if (!taken || taken.length === FIRST_STEPS.length) {
    return null;
  }
  const links: Record<FirstStep, () => void> = {
    boq: link('Site', 'boq'),
    team: () => navigator.navigate('Members'),
    parties: link('Site', 'parties'),
    materials: link('Materials', 'stock'),
    workers: link('Workforce', 'workers'),
    progress: link('Site', 'boq'),
  };
  return {
    steps: FIRST_STEPS.map(key => ({
      key,
      isTaken: taken.includes(key),
      open: links[key],
    })),
    takenCount: taken.length,
    hide: () => setHiddenFor([...hiddenFor, companyId]),
  };
}
