import { memo, useState, type ReactElement } from 'react';
import { ScrollView, View } from 'react-native';
import type { ReportPreview } from '../../../../core/contracts/reports';
import { MARKS } from '../../../../core/domain/reportColumns';
import { isFigure } from '../../../../core/domain/table';
import { useFormats } from '../../../shared/application/formats';
import { PhotoStrip } from '../../../shared/photos';
import { Text, useTextScale } from '../../../shared/ui';
import { layOutPreview, type PreviewCell } from './previewLayout';

const FILLS = { heading: 'bg-subtle', subtotal: '', total: 'bg-tint' };
const MOST_LINES_OF_TEXT = 4;
const BORDERS = 2;

interface RowProps {
  cells: PreviewCell[];
  role: 'cell' | 'columnheader';
  isStrong: boolean;
}

function Row({ cells, role, isStrong }: RowProps): ReactElement {
  return (
    <View role="row" className="flex-row items-center py-2.5">
      {cells.map(({ text, kind, width }, at) => (
        <View key={at} role={role} style={{ flex: width }}>
          {!!text && (
            <Text
              variant={isStrong ? 'pill' : 'caption'}
              tone={
                kind === 'mark' && text === MARKS.absent ? 'danger' : 'default'
              }
              isFigure={isFigure(kind)}
              numberOfLines={MOST_LINES_OF_TEXT}
              className={
                kind === 'mark'
                  ? 'text-center'
                  : `px-1.5 ${isFigure(kind) ? 'text-right' : ''}`
              }
            >
              {text}
            </Text>
          )}
        </View>
      ))}
    </View>
  );
}

function WholeTable({ preview }: { preview: ReportPreview }): ReactElement {
  const fontScale = useTextScale();
  const [room, setRoom] = useState(0);
  const { width, head, rows } = layOutPreview(preview, useFormats(), {
    room,
    fontScale,
  });
  return (
    <ScrollView
      horizontal
      tabIndex={0}
      onLayout={event => setRoom(event.nativeEvent.layout.width - BORDERS)}
      className="grow-0 rounded-xl border border-line bg-card"
      contentContainerClassName="grow"
    >
      <View
        role="table"
        aria-label={preview.title}
        className="grow"
        style={{ width }}
      >
        <View className="bg-subtle">
          <Row isStrong role="columnheader" cells={head} />
        </View>
        {rows.map(({ role, cells, photoIds = [] }, at) => (
          <View
            key={at}
            className={`border-t border-line ${role ? FILLS[role] : ''}`}
          >
            <Row isStrong={!!role} role="cell" cells={cells} />
            {photoIds.length > 0 && (
              <View role="row">
                <View role="cell" className="px-1.5 pb-3">
                  <PhotoStrip ids={photoIds} />
                </View>
              </View>
            )}
          </View>
        ))}
      </View>
    </ScrollView>
  );
}

export const PreviewTable = memo(WholeTable);
