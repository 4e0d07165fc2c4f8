import { createContext, useContext } from 'react';
import { createStore, type StoreApi } from 'zustand';

export interface Question {
  title: string;
  text: string;
  /** Without it the dialog only tells, and has one button. */
  confirmLabel?: string;
  cancelLabel?: string;
  isDanger?: boolean;
}

interface DialogState {
  /** The open sheets, lowest first. */
  sheetIds: string[];
  /** Shown one at a time, oldest first. */
  questions: (Question & { answer(isConfirmed: boolean): void })[];
  toast: { text: string } | null;
}

type DialogStore = StoreApi<DialogState>;

export const createDialogStore = (): DialogStore =>
  createStore<DialogState>(() => ({
    sheetIds: [],
    questions: [],
    toast: null,
  }));

export const DialogContext = createContext<DialogStore | null>(null);

export function useDialogStore(): DialogStore {
  const store = useContext(DialogContext);
  if (!store) {
    throw new Error('Sheets and dialogs need a DialogProvider above them');
  }
  return store;
}
