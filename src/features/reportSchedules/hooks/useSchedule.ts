import { useEffect } from 'react';
import {
  reportScheduleApi,
  type ReportDelivery,
  type ReportSchedule,
} from '../../../../core/contracts/reportSchedules';
import { isOnItsWay } from '../../../../core/domain/reportSchedules';
import type {
  Loadable,
  LoadableList,
} from '../../../shared/application/loadable';
import {
  useNavigator,
  useParams,
} from '../../../shared/application/navigation';
import { useTranslation } from '../../../shared/application/translation';
import {
  useAction,
  usePagedList,
  useRead,
  useWrite,
} from '../../../shared/infrastructure/query';

const FOLLOW_EVERY_MS = 2000;

interface ScheduleViewModel {
  schedule: Loadable<ReportSchedule>;
  history: LoadableList<ReportDelivery>;
  retry(delivery: ReportDelivery): void;
  remove(): void;
}

export function useSchedule(): ScheduleViewModel {
  const { t } = useTranslation();
  const { id } = useParams<'ReportSchedule'>();
  const navigator = useNavigator();
  const action = useAction();
  const retry = useWrite(reportScheduleApi.retry);
  const remove = useWrite(reportScheduleApi.remove);
  const history = usePagedList(reportScheduleApi.deliveries, { id });
  const isSending = history.data?.some(({ state }) => isOnItsWay(state));
  const { refresh } = history;
  useEffect(() => {
    const timer = isSending ? setInterval(refresh, FOLLOW_EVERY_MS) : undefined;
    return () => clearInterval(timer);
  }, [isSending, refresh]);
  return {
    schedule: useRead(reportScheduleApi.read, { id }),
    history,
    retry: delivery => action.run(() => retry({ id: delivery.id })),
    remove: () =>
      action.run(
        () => remove({ id }).then(() => navigator.popTo('ReportSchedules')),
        {
          confirm: {
            title: t('reportSchedules.remove'),
            text: t('reportSchedules.removeText'),
            confirmLabel: t('common.delete'),
            isDanger: true,
          },
        },
      ),
  };
}
