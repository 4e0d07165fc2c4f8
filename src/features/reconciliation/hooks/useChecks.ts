import { useRef } from 'react';
import { itemCheckApi } from '../../../../core/contracts/materialQuality';
import type { InputOf } from '../../../../core/contracts/operation';
import { useFormats } from '../../../shared/application/formats';
import type { Loadable } from '../../../shared/application/loadable';
import { useNavigator } from '../../../shared/application/navigation';
import { usePorts } from '../../../shared/application/services';
import { useTranslation } from '../../../shared/application/translation';
import { useWholeList, useWrite } from '../../../shared/infrastructure/query';
import { useDialogs } from '../../../shared/ui';
import type { PanelRow } from '../components/ItemPanel';

type Check = InputOf<typeof itemCheckApi.record>;

export const OUTCOME_TONES = { passed: 'done', failed: 'problem' } as const;

export function useCheckRows(boqItemId: string): Loadable<PanelRow[]> {
  const { t } = useTranslation();
  const formats = useFormats();
  const navigator = useNavigator();
  const source = useWholeList(itemCheckApi.list, { boqItemId });
  return {
    ...source,
    data: source.data?.map(
      ({
        id,
        stage,
        outcome,
        remarks,
        fieldNoteId,
        checkedAt,
        checkedByName,
      }) => ({
        id,
        title: t(`materialQuality.stages.${stage}`),
        subtitle: `${formats.dayAndTime(checkedAt)}\n${checkedByName ?? t('common.deletedUser')}`,
        pill: {
          label: t(`materialQuality.outcomes.${outcome}`),
          tone: OUTCOME_TONES[outcome],
        },
        strip: remarks ? { tone: 'neutral', text: remarks } : undefined,
        onPress: fieldNoteId
          ? () => navigator.navigate('FieldNote', { id: fieldNoteId })
          : undefined,
      }),
    ),
  };
}

export function useCheckSheet(boqItemId: string): {
  initialValues: Partial<Check>;
  save(check: Check): Promise<void>;
} {
  const { t } = useTranslation();
  const { locator } = usePorts();
  const dialogs = useDialogs();
  const record = useWrite(itemCheckApi.record);
  const installation = useWholeList(itemCheckApi.list, {
    boqItemId,
  }).data?.find(({ stage }) => stage === 'installation');
  // One fix for the sheet, so that a retry repeats the same call and opens no second note.
  const fix = useRef<ReturnType<typeof locator.locate>>(undefined);
  return {
    initialValues: {
      boqItemId,
      stage: installation?.outcome === 'passed' ? 'handover' : 'installation',
    },
    async save(check) {
      const hasFailed = check.outcome === 'failed';
      await record({
        ...check,
        ...(hasFailed && (await (fix.current ??= locator.locate()))),
      });
      dialogs.toast(
        t(hasFailed ? 'materialQuality.noteOpened' : 'common.saved'),
      );
    },
  };
}
