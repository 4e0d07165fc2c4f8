import { profileApi } from '../../../core/contracts/profiles';
import { handle } from '../../shared/http/route';
import type { ServerSlice } from '../../shared/slice';
import { listProfiles, readProfile } from './scoreProfiles';

export const profilesSlice: ServerSlice = {
  routes: [
    handle(profileApi.list, listProfiles),
    handle(profileApi.read, readProfile),
  ],
};
