import type { ReactElement } from 'react';
import { Text } from '../basics/Text';
import { Panel } from '../cards/Panel';

export function EmptyChart({ text }: { text: string }): ReactElement {
  return (
    <Panel>
      <Text tone="muted" className="py-10 text-center">
        {text}
      </Text>
    </Panel>
  );
}
