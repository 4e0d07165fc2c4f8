import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Text } from '../basics/Text';
import { DetailRow, type DetailRowProps } from './DetailRow';

interface Props {
  title?: string;
  rows: readonly (DetailRowProps | false | null | undefined | '')[];
}

export function DetailCard({ title, rows }: Props): ReactElement {
  return (
    <View className="grow rounded-2xl border border-line bg-card px-[16px] py-1 lg:px-[20px]">
      {!!title && (
        <Text
          role="heading"
          aria-level={2}
          variant="eyebrow"
          className="pb-1 pt-3"
        >
          {title}
        </Text>
      )}
      {rows
        .filter(row => !!row)
        .map((row, index) => (
          <DetailRow
            key={index}
            {...row}
            className={`py-3 ${index > 0 ? 'border-t border-line' : ''}`}
          />
        ))}
    </View>
  );
}
