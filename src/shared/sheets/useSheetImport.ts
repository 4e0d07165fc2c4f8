import { useState } from 'react';
import {
  IMPORT_LIMITS,
  type SheetCommit,
  type SheetOptions,
  type SheetPreview,
  type SheetUpload,
} from '../../../core/contracts/sheets';
import { Refusal } from '../../../core/domain/refusal';
import type { PickedFile } from '../application/ports/files';
import { usePorts } from '../application/services';
import { toProblem } from '../application/toProblem';
import { useTranslation } from '../application/translation';
import { useAction } from '../infrastructure/query';
import { useDialogs } from '../ui';

interface Steps<Preview> {
  preview(upload: SheetUpload): Promise<Preview>;
  commit(input: SheetCommit): Promise<unknown>;
  onDone(): void;
}

export interface Reading<Preview extends SheetPreview = SheetPreview> {
  file: PickedFile;
  options: SheetOptions;
  preview: Preview;
}

export interface SheetImport<Preview extends SheetPreview = SheetPreview> {
  reading: Reading<Preview> | undefined;
  isReading: boolean;
  isCommitting: boolean;
  pickFile(): void;
  chooseSheet(sheet: string | null): void;
  readAgain(options: SheetOptions): Promise<void>;
  refresh(): void;
  commit(): void;
}

/** Pick a file, preview it, adjust how it is read, and commit. */
export function useSheetImport<Preview extends SheetPreview>(
  steps: Steps<Preview>,
): SheetImport<Preview> {
  const { t } = useTranslation();
  const { filePicker } = usePorts();
  const dialogs = useDialogs();
  const reader = useAction();
  const committer = useAction();
  const [reading, setReading] = useState<Reading<Preview>>();

  async function read(
    file: PickedFile | null | undefined,
    options: SheetOptions,
  ): Promise<void> {
    const { megabytes } = IMPORT_LIMITS;
    if ((file?.bytes ?? 0) > megabytes * 2 ** 20) {
      throw new Refusal('tooLarge', { params: { megabytes } });
    }
    if (file) {
      setReading({
        file,
        options,
        preview: await steps.preview({ options, file: file.part }),
      });
    }
  }

  function pickFile(): void {
    // Picked outside the action, so that a retry sends the same file.
    const picked = filePicker.pick('sheet');
    void reader.run(async () => read(await picked, {}));
  }

  const askToRepeat = (): Promise<boolean> =>
    dialogs.confirm({
      title: t('sheets.duplicateTitle'),
      text: t('problems.importedBefore'),
      confirmLabel: t('sheets.duplicateConfirm'),
    });

  async function send(input: SheetCommit, count: number): Promise<void> {
    try {
      await steps.commit(input);
      dialogs.toast(t('sheets.done', { count }));
      steps.onDone();
    } catch (error) {
      if (toProblem(error, t).code !== 'importedBefore') {
        throw error;
      }
      if (await askToRepeat()) {
        await send({ ...input, confirmDuplicate: true }, count);
      }
    }
  }

  function commit({ id, itemCount, problems }: Preview): void {
    const count = problems.filter(
      ({ outcome }) => outcome === 'skipped',
    ).length;
    const question = {
      title: t('sheets.skipTitle'),
      text: t('sheets.skipped', { count }),
      confirmLabel: t('sheets.skipConfirm'),
    };
    void committer.run(() => send({ id, skipProblems: count > 0 }, itemCount), {
      confirm: count > 0 ? question : undefined,
    });
  }

  return {
    reading,
    isReading: reader.isBusy,
    isCommitting: committer.isBusy,
    pickFile,
    chooseSheet: sheet => void reader.run(() => read(reading?.file, { sheet })),
    readAgain: options => read(reading?.file, options),
    refresh: () =>
      void reader.run(() => read(reading?.file, reading?.options ?? {})),
    commit: () => reading && commit(reading.preview),
  };
}
