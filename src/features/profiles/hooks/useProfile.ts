import { profileApi, type Profile } from '../../../../core/contracts/profiles';
import type { Loadable } from '../../../shared/application/loadable';
import { useNavigator } from '../../../shared/application/navigation';
import {
  useProject,
  useWorkspace,
} from '../../../shared/application/workspace';
import { useRead } from '../../../shared/infrastructure/query';

export interface ProfileViewModel {
  profile: Loadable<Profile>;
  projectName: string;
  openNote(id: string): void;
}

/** Without an id, the contractor's own. */
export function useProfile(participantId?: string): ProfileViewModel {
  const navigator = useNavigator();
  const project = useProject();
  const { user } = useWorkspace();
  const id = participantId ?? user.partyId;
  return {
    profile: useRead(
      profileApi.read,
      id ? { projectId: project.id, id } : null,
    ),
    projectName: project.name,
    openNote: noteId => navigator.navigate('FieldNote', { id: noteId }),
  };
}
