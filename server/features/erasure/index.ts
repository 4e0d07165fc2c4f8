import { accountApi } from '../../../core/contracts/accounts';
import { handle } from '../../shared/http/route';
import type { ServerSlice } from '../../shared/slice';
import { eraseAccount } from './eraseAccount';

export { anonymiseParty } from './anonymise';
export { accountErased, companyClosed, partyAnonymised } from './events';
export { blankOnClose, deleteOnClose } from './onClose';

export const erasureSlice: ServerSlice = {
  routes: [handle(accountApi.erase, eraseAccount)],
};
