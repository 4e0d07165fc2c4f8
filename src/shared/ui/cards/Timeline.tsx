import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { Pill, type PillProps } from '../basics/Pill';
import { Text } from '../basics/Text';
import { BelowTheFold } from '../layout/BelowTheFold';

export interface TimelineEvent {
  id: string;
  pill?: PillProps;
  time: string;
  author?: string | null;
  text?: string | null;
  children?: ReactNode;
}

export function Timeline({
  events,
  eventsInSight = events.length,
}: {
  events: readonly TimelineEvent[];
  eventsInSight?: number;
}): ReactElement {
  return (
    <View role="list" className="gap-3">
      <BelowTheFold after={eventsInSight}>
        {events.map(({ id, pill, time, author, text, children }, index) => (
          <View key={id} role="listitem" className="flex-row gap-3">
            <View className="w-3 items-center pt-6">
              <View className="h-3 w-3 rounded-full bg-accent" />
              {index < events.length - 1 && (
                <View className="-mb-9 w-0.5 flex-1 bg-line" />
              )}
            </View>
            <View className="flex-1 gap-2 rounded-xl border border-line bg-card p-[16px]">
              <View className="min-h-6 flex-row flex-wrap items-center justify-between gap-2">
                {pill && <Pill {...pill} />}
                <Text variant="caption" tone="muted">
                  {time}
                </Text>
              </View>
              {!!author && <Text variant="label">{author}</Text>}
              {!!text && <Text>{text}</Text>}
              {children}
            </View>
          </View>
        ))}
      </BelowTheFold>
    </View>
  );
}
