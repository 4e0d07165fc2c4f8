import FileSpreadsheet from 'lucide-react-native/icons/file-spreadsheet';
import type { ReactElement, ReactNode } from 'react';
import type { SheetPreview } from '../../../core/contracts/sheets';
import { useTranslation } from '../application/translation';
import {
  Button,
  DetailHeader,
  EmptyState,
  Screen,
  ScrollBody,
  Spinner,
  useDisclosure,
} from '../ui';
import { FileCard } from './FileCard';
import type { SheetColumn } from './layoutForm';
import { LayoutSheet } from './LayoutSheet';
import { PreviewList, type ItemLook } from './PreviewList';
import type { SheetImport } from './useSheetImport';

interface Props<Item> extends ItemLook<Item> {
  title: string;
  /** Says which file to choose. */
  hint: string;
  flow: SheetImport<SheetPreview<Item>>;
  columns: readonly SheetColumn[];
  /** Stands above the preview, such as its total. */
  summary?: ReactNode;
}

export function SheetImportScreen<Item>({
  title,
  hint,
  flow,
  columns,
  summary,
  ...look
}: Props<Item>): ReactElement {
  const { t } = useTranslation();
  const adjusting = useDisclosure();
  const { reading } = flow;
  const header = <DetailHeader title={title} />;

  if (!reading) {
    return (
      <Screen header={header}>
        <ScrollBody isNarrow>
          {flow.isReading ? (
            <Spinner />
          ) : (
            <EmptyState
              icon={FileSpreadsheet}
              title={t('sheets.pickTitle')}
              hint={hint}
              action={{ label: t('sheets.chooseFile'), onPress: flow.pickFile }}
            />
          )}
        </ScrollBody>
      </Screen>
    );
  }
  const { preview } = reading;
  return (
    <Screen
      header={header}
      footer={
        <Button
          label={t('sheets.commit', { count: preview.itemCount })}
          isBusy={flow.isCommitting}
          isDisabled={flow.isReading || preview.itemCount === 0}
          onPress={flow.commit}
        />
      }
    >
      <PreviewList
        key={preview.id}
        {...look}
        preview={preview}
        onRefresh={flow.refresh}
        header={
          <>
            {summary}
            <FileCard
              flow={flow}
              reading={reading}
              columns={columns}
              onAdjust={adjusting.open}
            />
          </>
        }
      />
      {adjusting.isOpen && (
        <LayoutSheet
          reading={reading}
          columns={columns}
          onSubmit={flow.readAgain}
          onClose={adjusting.close}
        />
      )}
    </Screen>
  );
}
