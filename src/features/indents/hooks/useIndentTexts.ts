import type { Indent } from '../../../../core/contracts/indents';
import type { IndentState } from '../../../../core/domain/indents';
import { useFormats } from '../../../shared/application/formats';
import { useNavigator } from '../../../shared/application/navigation';
import { useTranslation } from '../../../shared/application/translation';
import { useWorkspace } from '../../../shared/application/workspace';
import type { PillProps, StatusTone } from '../../../shared/ui';

export interface IndentTexts {
  titleOf(indent: Indent): string;
  pillOf(indent: { state: IndentState; isClosedShort?: boolean }): PillProps;
  dayOf(indent: Indent): string;
  /** When it is needed, for as long as that matters. */
  dueOf(indent: Indent): { tone: StatusTone; text: string } | undefined;
  open(indent: Indent): void;
}

const TONES: Record<IndentState, StatusTone> = {
  draft: 'neutral',
  submitted: 'waiting',
  approved: 'moving',
  rejected: 'problem',
  fulfilled: 'done',
};

export function useIndentTexts(): IndentTexts {
  const { t } = useTranslation();
  const formats = useFormats();
  const navigator = useNavigator();
  const { today } = useWorkspace();
  return {
    titleOf: ({ number }) => t('indents.numbered', { number }),
    pillOf: ({ state, isClosedShort }) =>
      isClosedShort
        ? { label: t('indents.closedShort'), tone: 'neutral' }
        : { label: t(`indents.states.${state}`), tone: TONES[state] },
    dayOf: ({ neededBy }) => formats.day(neededBy),
    dueOf({ state, neededBy }) {
      const date = formats.day(neededBy);
      if (state === 'rejected' || state === 'fulfilled') {
        return undefined;
      }
      return neededBy < today
        ? { tone: 'problem', text: t('indents.late', { date }) }
        : { tone: 'neutral', text: t('indents.neededOn', { date }) };
    },
    open: ({ id }) => navigator.navigate('Indent', { id }),
  };
}
