import { useState, type ReactElement, type ReactNode } from 'react';
import { DialogOutlet } from './DialogOutlet';
import { DialogContext, createDialogStore } from './dialogStore';

export function DialogProvider({
  children,
}: {
  children: ReactNode;
}): ReactElement {
  const [store] = useState(createDialogStore);
  return (
    <DialogContext.Provider value={store}>
      {children}
      <DialogOutlet />
    </DialogContext.Provider>
  );
}
