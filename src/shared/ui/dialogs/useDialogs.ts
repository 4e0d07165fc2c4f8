import { useMemo } from 'react';
import { AccessibilityInfo } from 'react-native';
import { afterFrame } from '../../application/afterFrame';
import { useDialogStore, type Question } from './dialogStore';

const TOAST_MS = 3500;

export interface Dialogs {
  confirm(question: Question & { confirmLabel: string }): Promise<boolean>;
  tell(message: { title: string; text: string }): Promise<void>;
  toast(text: string): void;
}

export function useDialogs(): Dialogs {
  const { setState } = useDialogStore();
  return useMemo(() => {
    const ask = (question: Question): Promise<boolean> =>
      new Promise(resolve => {
        const answer = (isConfirmed: boolean): void => {
          setState(({ questions }) => ({
            questions: questions.filter(other => other.answer !== answer),
          }));
          resolve(isConfirmed);
        };
        setState(({ questions }) => ({
          questions: [...questions, { ...question, answer }],
        }));
      });
    return {
      confirm: ask,
      tell: async message => {
        await ask(message);
      },
      toast: text => {
        const toast = { text };
        AccessibilityInfo.announceForAccessibility(text);
        // A sheet that is about to close would otherwise draw it first.
        afterFrame(() => {
          setState({ toast });
          setTimeout(
            () =>
              setState(state =>
                state.toast === toast ? { toast: null } : state,
              ),
            TOAST_MS,
          );
        });
      },
    };
  }, [setState]);
}
