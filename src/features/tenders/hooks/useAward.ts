import { tenderApi, type Bid } from '../../../../core/contracts/tenders';
import { useWrite } from '../../../shared/infrastructure/query';

/** It names the total on screen, so that nobody awards rates that they haven't seen. */
export function useAward(
  id: string,
  { partyId, total }: Bid,
): (input: { reason?: string | null }) => Promise<unknown> {
  const award = useWrite(tenderApi.award);
  return ({ reason }) => award({ id, partyId, total, reason });
}
