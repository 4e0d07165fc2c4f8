import type { ReactElement } from 'react';
import { useStore } from 'zustand';
import { useDialogStore } from './dialogStore';
import { QuestionDialog } from './QuestionDialog';
import { Toast } from './Toast';

/**
 * The app and each sheet have an outlet, and only the topmost draws:
 * iOS presents a modal from inside an open one, never beside it.
 */
export function DialogOutlet({
  sheetId,
}: {
  sheetId?: string;
}): ReactElement | null {
  const {
    sheetIds,
    questions: [question],
    toast,
  } = useStore(useDialogStore());
  if (sheetIds.at(-1) !== sheetId) {
    return null;
  }
  return (
    <>
      {toast && <Toast text={toast.text} />}
      {question && (
        <QuestionDialog question={question} onAnswer={question.answer} />
      )}
    </>
  );
}
