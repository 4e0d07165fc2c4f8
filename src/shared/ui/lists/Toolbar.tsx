import {
  createContext,
  useContext,
  type ReactElement,
  type ReactNode,
} from 'react';
import { View } from 'react-native';
import type { Action } from '../basics/action';
import { Button } from '../basics/Button';
import { ButtonRow } from '../basics/ButtonRow';
import { useIsDesk } from '../theme/windowShape';

/** The label of the button that the list's empty state already shows. */
export const EmptyActionContext = createContext<string | undefined>(undefined);

interface Props {
  children?: ReactNode;
  /** The first is the list's main action. */
  actions?: readonly Action[];
}

export function Toolbar({ children, actions = [] }: Props): ReactElement {
  const isDesk = useIsDesk();
  const shownBelow = useContext(EmptyActionContext);
  const buttons = actions.flatMap((action, index) =>
    action.label === shownBelow ? (
      []
    ) : (
      <Button
        key={action.label}
        variant={index === 0 ? 'primary' : 'secondary'}
        {...action}
      />
    ),
  );
  return (
    <View className={isDesk ? 'flex-row items-end justify-end gap-3' : 'gap-3'}>
      {children ? (
        <View className={isDesk ? 'flex-1 gap-3' : 'gap-3'}>{children}</View>
      ) : null}
      {isDesk
        ? buttons
        : buttons.length > 0 && <ButtonRow>{buttons}</ButtonRow>}
    </View>
  );
}
