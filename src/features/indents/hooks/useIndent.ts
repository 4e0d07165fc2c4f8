import { indentApi, type Indent } from '../../../../core/contracts/indents';
import type { OutputOf } from '../../../../core/contracts/operation';
import type { Instant } from '../../../../core/domain/calendar';
import {
  INDENT_WORKFLOW,
  type IndentAction,
} from '../../../../core/domain/indents';
import { openActions } from '../../../../core/domain/workflow';
import { useFormats } from '../../../shared/application/formats';
import type { Loadable } from '../../../shared/application/loadable';
import {
  useNavigator,
  useParams,
  useSectionLink,
} from '../../../shared/application/navigation';
import { useTranslation } from '../../../shared/application/translation';
import { useWorkspace } from '../../../shared/application/workspace';
import {
  useAction,
  useRead,
  useWrite,
} from '../../../shared/infrastructure/query';
import type { TimelineEvent } from '../../../shared/ui';
import { useIndentTexts, type IndentTexts } from './useIndentTexts';

interface IndentViewModel extends IndentTexts {
  source: Loadable<OutputOf<typeof indentApi.read>>;
  actions: IndentAction[];
  isBusy: boolean;
  eventsOf(indent: Indent): TimelineEvent[];
  submit(): void;
  approve(): void;
  remove(): void;
  reject(reason: string): Promise<unknown>;
  close(reason: string): Promise<unknown>;
  openReceipt(id: string): void;
}

export function useIndent(): IndentViewModel {
  const { t } = useTranslation();
  const { id } = useParams<'Indent'>();
  const { role } = useWorkspace();
  const formats = useFormats();
  const navigator = useNavigator();
  const texts = useIndentTexts();
  const action = useAction();
  const source = useRead(indentApi.read, { id });
  const submit = useWrite(indentApi.submit);
  const approve = useWrite(indentApi.approve);
  const reject = useWrite(indentApi.reject);
  const close = useWrite(indentApi.close);
  const remove = useWrite(indentApi.remove);
  const leave = useSectionLink()('Materials', 'indents');

  function eventsOf(indent: Indent): TimelineEvent[] {
    const { isClosedShort, reason } = indent;
    const isRejected = indent.state === 'rejected';
    const nameOr = (name: string | null): string =>
      name ?? t('common.deletedUser');
    const event = (
      at: Instant | null,
      step: Parameters<IndentTexts['pillOf']>[0],
      more?: Partial<TimelineEvent>,
    ): TimelineEvent[] =>
      at
        ? [
            {
              id: step.state,
              pill: texts.pillOf(step),
              time: formats.dayAndTime(at),
              ...more,
            },
          ]
        : [];
    return [
      ...event(
        indent.createdAt,
        { state: 'draft' },
        { author: nameOr(indent.requestedByName) },
      ),
      ...event(indent.submittedAt, { state: 'submitted' }),
      ...event(
        indent.decidedAt,
        { state: isRejected ? 'rejected' : 'approved' },
        {
          author: nameOr(indent.decidedByName),
          text: isRejected ? reason : null,
        },
      ),
      ...event(
        indent.fulfilledAt,
        { state: 'fulfilled', isClosedShort },
        { text: reason },
      ),
    ];
  }

  return {
    ...texts,
    source,
    eventsOf,
    actions: source.data
      ? openActions(INDENT_WORKFLOW, source.data.state, role)
      : [],
    isBusy: action.isBusy,
    submit: () => action.run(() => submit({ id })),
    approve: () => action.run(() => approve({ id })),
    reject: reason => reject({ id, reason }),
    close: reason => close({ id, reason }),
    remove: () =>
      action.run(() => remove({ id }).then(leave), {
        confirm: {
          title: t('indents.delete'),
          text: t('indents.deleteText'),
          confirmLabel: t('common.delete'),
          isDanger: true,
        },
      }),
    openReceipt: receiptId =>
      navigator.navigate('StockMovement', { id: receiptId }),
  };
}
