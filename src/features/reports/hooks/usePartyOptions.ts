import type { ReportKey } from '../../../../core/domain/reportSources';
import { useTranslation } from '../../../shared/application/translation';
import { useFirms } from '../../parties';
import { useWorkerOptions } from '../../workers';

/** Firms, and for the ledger workers too. */
export function usePartyOptions(
  source: ReportKey | undefined,
): { value: string; label: string; hint: string }[] {
  const { t } = useTranslation();
  const { data: firms = [] } = useFirms();
  const workers = useWorkerOptions({ gives: 'partyId' });
  return [
    ...firms.map(({ id, name, type }) => ({
      value: id,
      label: name,
      hint: t(`parties.types.${type}`),
    })),
    ...(source === 'ledger' ? workers : []),
  ];
}
