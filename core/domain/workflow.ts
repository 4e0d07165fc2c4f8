import { conflict, notAllowed } from './refusal';
import type { Role } from './roles';

interface Step<State> {
  from: readonly State[];
  to: State;
  roles: readonly Role[];
}

/** What each action needs and leads to. The server enforces it; the app picks its buttons from it. */
export type Workflow<State extends string, Action extends string> = Record<
  Action,
  Step<State>
>;

export function openActions<State extends string, Action extends string>(
  workflow: Workflow<State, Action>,
  state: State,
  role: Role,
): Action[] {
  return (Object.keys(workflow) as Action[]).filter(
    action =>
      workflow[action].from.includes(state) &&
      workflow[action].roles.includes(role),
  );
}

/** The state after the action. A record that has already moved on is a conflict. */
export function nextState<State extends string, Action extends string>(
  workflow: Workflow<State, Action>,
  record: { state: State },
  action: Action,
  role: Role,
): State {
  const step = workflow[action];
  if (!step.roles.includes(role)) {
    throw notAllowed();
  }
  if (!step.from.includes(record.state)) {
    throw conflict(record);
  }
  return step.to;
}
