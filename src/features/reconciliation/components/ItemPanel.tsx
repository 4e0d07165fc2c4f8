import type { ComponentProps, ReactElement } from 'react';
import { View } from 'react-native';
import type { Loadable } from '../../../shared/application/loadable';
import {
  BelowTheFold,
  RowCard,
  Section,
  Spinner,
  Text,
  type Action,
} from '../../../shared/ui';

export type PanelRow = ComponentProps<typeof RowCard> & { id: string };

interface Props {
  title: string;
  rows: Loadable<PanelRow[]>;
  emptyText: string;
  action?: Action;
}

/** It stays quiet without a signal, since progress is logged on the same screen offline. */
export function ItemPanel({
  title,
  rows: { data, problem },
  emptyText,
  action,
}: Props): ReactElement {
  return (
    <View className={`lg:flex-1 ${action ? '' : 'lg:pt-1'}`}>
      <Section title={title} action={action}>
        <BelowTheFold after={2}>
          {data?.map(row => (
            <RowCard key={row.id} {...row} />
          ))}
        </BelowTheFold>
        {data?.length === 0 && <Text tone="muted">{emptyText}</Text>}
        {!data &&
          (problem ? <Text tone="muted">{problem.detail}</Text> : <Spinner />)}
      </Section>
    </View>
  );
}
