import { useRef, useState } from 'react';
import { isRetryable, toProblem } from '../../application/toProblem';
import { useTranslation } from '../../application/translation';
import { useDialogs } from '../../ui';

interface ActionOptions {
  confirm?: {
    title: string;
    text: string;
    confirmLabel: string;
    isDanger?: boolean;
  };
  doneText?: string;
}

interface ActionRunner {
  isBusy: boolean;
  run(work: () => Promise<unknown>, options?: ActionOptions): Promise<void>;
}

/** Does for a button what a form does for its submit: asks, shows that it is busy, reports and offers a retry. */
export function useAction(): ActionRunner {
  const dialogs = useDialogs();
  const { t } = useTranslation();
  const [isBusy, setIsBusy] = useState(false);
  const isRunning = useRef(false);

  async function attempt(
    work: () => Promise<unknown>,
    doneText?: string,
  ): Promise<void> {
    try {
      setIsBusy(true);
      await work();
      if (doneText) {
        dialogs.toast(doneText);
      }
    } catch (error) {
      const problem = toProblem(error, t);
      const message = { title: t('common.notDone'), text: problem.detail };
      if (isRetryable(problem)) {
        if (
          await dialogs.confirm({ ...message, confirmLabel: t('common.retry') })
        ) {
          await attempt(work, doneText);
        }
      } else if (problem.status !== 409) {
        // The write has already told of a conflict.
        await dialogs.tell(message);
      }
    } finally {
      setIsBusy(false);
    }
  }

  return {
    isBusy,
    async run(work, { confirm, doneText } = {}) {
      if (isRunning.current) {
        return;
      }
      isRunning.current = true;
      if (!confirm || (await dialogs.confirm(confirm))) {
        await attempt(work, doneText);
      }
      isRunning.current = false;
    },
  };
}
