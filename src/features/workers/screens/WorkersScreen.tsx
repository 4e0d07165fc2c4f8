import FileSpreadsheet from 'lucide-react-native/icons/file-spreadsheet';
import Plus from 'lucide-react-native/icons/plus';
import Users from 'lucide-react-native/icons/users';
import type { ReactElement } from 'react';
import type { Worker } from '../../../../core/contracts/workers';
import { useFormats } from '../../../shared/application/formats';
import { useTranslation } from '../../../shared/application/translation';
import {
  Chips,
  ListFrame,
  SearchField,
  Toolbar,
  useDisclosure,
} from '../../../shared/ui';
import { WorkerCard } from '../components/WorkerCard';
import { WorkerSheet } from '../components/WorkerSheet';
import { useRoll } from '../hooks/useRoll';
import { useWorkerColumns } from '../hooks/useWorkerColumns';

export function WorkersScreen(): ReactElement {
  const { t } = useTranslation();
  const formats = useFormats();
  const vm = useRoll();
  const columns = useWorkerColumns();
  const adding = useDisclosure();
  const add = { label: t('workers.add'), icon: Plus, onPress: adding.open };
  const bringIn = {
    label: t('workers.import.button'),
    icon: FileSpreadsheet,
    onPress: vm.openImport,
  };

  return (
    <>
      <ListFrame<Worker>
        source={vm.workers}
        header={
          <>
            <Chips
              options={vm.filters}
              value={vm.filter}
              onChange={vm.setFilter}
            />
            <Toolbar actions={vm.isOpenToAdd ? [add, bringIn] : []}>
              <SearchField
                label={t('workers.search')}
                value={vm.workers.search}
                onChange={vm.workers.setSearch}
              />
            </Toolbar>
          </>
        }
        rowsInSight={5}
        empty={
          vm.hasWorkers
            ? { icon: Users, title: t('workers.noneInGroup') }
            : {
                icon: Users,
                title: t('workers.emptyTitle'),
                hint: t(
                  vm.isOpenToAdd
                    ? 'workers.emptyHint'
                    : 'workers.emptyHintForReaders',
                ),
                action: vm.isOpenToAdd ? add : undefined,
              }
        }
        renderRow={worker => (
          <WorkerCard worker={worker} onPress={() => vm.openWorker(worker)} />
        )}
        columns={[
          ...columns,
          {
            label: t(
              vm.filter === 'left' ? 'workers.leftAt' : 'workers.joinedAt',
            ),
            cell: worker => formats.day(worker.leftAt ?? worker.joinedAt),
          },
        ]}
        onRowPress={vm.openWorker}
      />
      {adding.isOpen && <WorkerSheet onClose={adding.close} />}
    </>
  );
}
