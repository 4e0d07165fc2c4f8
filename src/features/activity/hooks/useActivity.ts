import {
  ACTIVITY_FIGURES,
  activityApi,
  type Activity,
} from '../../../../core/contracts/activity';
import type { Role } from '../../../../core/domain/roles';
import { useFormats } from '../../../shared/application/formats';
import type { LoadableList } from '../../../shared/application/loadable';
import { useTranslation } from '../../../shared/application/translation';
import { usePagedList } from '../../../shared/infrastructure/query';

export type ActivityLine = Record<
  'id' | 'when' | 'who' | 'what' | 'subject' | 'change',
  string
>;

export function useActivity(): LoadableList<ActivityLine> {
  const { t } = useTranslation();
  const formats = useFormats();
  const log = usePagedList(activityApi.list, {});
  const writers = {
    ...formats,
    number: formats.quantity,
    text: String,
    role: (role: string): string => t(`common.roles.${role as Role}`),
  };

  function toLine({
    id,
    kind,
    at,
    actorName,
    subjectName,
    before,
    after,
  }: Activity): ActivityLine {
    const write = writers[ACTIVITY_FIGURES[kind]];
    const outcome = after === null ? '' : write(after);
    return {
      id,
      when: formats.dayAndTime(at),
      who: actorName ?? t('common.deletedUser'),
      what: t(`activity.kinds.${kind}`),
      subject: subjectName ?? '',
      change:
        before === null
          ? outcome
          : t('activity.fromTo', {
              before: write(before),
              after: outcome || t('activity.nothing'),
            }),
    };
  }

  return { ...log, data: log.data?.map(toLine) };
}
