import { useState } from 'react';
import { alertApi, type AlertChoice } from '../../../../core/contracts/alerts';
import type { InputOf } from '../../../../core/contracts/operation';
import type { Loadable } from '../../../shared/application/loadable';
import { useWorkspace } from '../../../shared/application/workspace';
import {
  useAction,
  useRead,
  useWrite,
} from '../../../shared/infrastructure/query';

type Change = InputOf<typeof alertApi.choose>;

interface ChoicesViewModel {
  choices: Loadable<AlertChoice[]>;
  isMailable: boolean;
  hasSecurityAlerts: boolean;
  choose(change: Change): void;
}

export function useChoices(): ChoicesViewModel {
  const { user, role } = useWorkspace();
  const action = useAction();
  const stored = useRead(alertApi.choices, {});
  const save = useWrite(alertApi.choose);
  // A switch moves at once, and stands in for the stored choices until they are read again.
  const [switched, setSwitched] = useState<{
    over: typeof stored.data;
    choices: AlertChoice[] | undefined;
  }>();
  const choices = (switched?.over === stored.data ? switched : stored.data)
    ?.choices;

  async function choose(change: Change): Promise<void> {
    setSwitched({
      over: stored.data,
      choices: choices?.map(choice =>
        choice.group === change.group ? { ...choice, ...change } : choice,
      ),
    });
    try {
      await save(change);
    } catch (error) {
      setSwitched(switched);
      throw error;
    }
  }

  return {
    choices: { ...stored, data: choices },
    isMailable: user.isConfirmed,
    hasSecurityAlerts: role === 'admin',
    choose: change => action.run(() => choose(change)),
  };
}
