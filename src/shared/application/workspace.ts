import { createContext, useContext } from 'react';
import type { User } from '../../../core/contracts/accounts';
import type { Operation } from '../../../core/contracts/operation';
import type { Project } from '../../../core/contracts/projects';
import type { Day } from '../../../core/domain/calendar';
import type { Role } from '../../../core/domain/roles';

export interface Workspace {
  user: User;
  role: Role;
  currency: string;
  projects: Project[];
  /** The one chosen in the switcher. */
  project: Project | undefined;
  /** In the project's time zone. */
  today: Day;
  /** Whether the role may call it, and so whether its button shows. */
  can(operation: Operation): boolean;
}

export const WorkspaceContext = createContext<Workspace | null>(null);

export function useWorkspace(): Workspace {
  const workspace = useContext(WorkspaceContext);
  if (!workspace) {
    throw new Error('This screen needs a company');
  }
  return workspace;
}

export function useProject(): Project {
  const { project } = useWorkspace();
  if (!project) {
    throw new Error('This screen needs a project');
  }
  return project;
}
