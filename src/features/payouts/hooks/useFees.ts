import { companyApi, type Company } from '../../../../core/contracts/companies';
import { Refusal } from '../../../../core/domain/refusal';
import type { Loadable } from '../../../shared/application/loadable';
import {
  useRead,
  useWrite,
  type Write,
} from '../../../shared/infrastructure/query';

export interface FeesViewModel {
  company: Loadable<Company>;
  isMissing: boolean;
  save: Write<typeof companyApi.update>;
  refuseIfMissing(): void;
}

export function useFees(): FeesViewModel {
  const company = useRead(companyApi.read, {});
  const isMissing = company.data?.payoutFee === null;
  return {
    company,
    isMissing,
    save: useWrite(companyApi.update),
    refuseIfMissing() {
      if (isMissing) {
        throw new Refusal('feesNotSet');
      }
    },
  };
}
