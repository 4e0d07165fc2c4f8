import type { ReactElement } from 'react';
import { useFormats } from '../../../shared/application/formats';
import { useTranslation } from '../../../shared/application/translation';
import { SheetImportScreen } from '../../../shared/sheets';
import { WorkerCard } from '../components/WorkerCard';
import { useWorkerColumns } from '../hooks/useWorkerColumns';
import { useWorkerImport } from '../hooks/useWorkerImport';

export function WorkerImportScreen(): ReactElement {
  const { t } = useTranslation();
  const formats = useFormats();
  const flow = useWorkerImport();
  const columns = useWorkerColumns();
  return (
    <SheetImportScreen
      title={t('workers.import.title')}
      hint={t('workers.import.hint')}
      flow={flow}
      columns={[
        { key: 'name', label: t('common.name') },
        { key: 'dailyWage', label: t('workers.dailyWage'), isSum: true },
        { key: 'pieceRate', label: t('workers.pieceRate') },
        { key: 'kind', label: t('workers.kind') },
        { key: 'trade', label: t('workers.trade') },
        { key: 'contractor', label: t('workers.contractor') },
        { key: 'paidBy', label: t('workers.paidBy') },
        { key: 'phone', label: t('parties.phone') },
        { key: 'joinedAt', label: t('workers.joinedAt'), isDate: true },
        { key: 'leftAt', label: t('workers.leftAt'), isDate: true },
      ]}
      renderItem={worker => <WorkerCard worker={worker} />}
      tableColumns={[
        ...columns,
        {
          label: t('workers.joinedAt'),
          cell: worker => formats.day(worker.joinedAt),
        },
      ]}
    />
  );
}
