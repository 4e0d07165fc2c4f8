import ClipboardList from 'lucide-react-native/icons/clipboard-list';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactElement } from 'react';
import { INDENT_STATES } from '../../../../core/domain/indents';
import { useTranslation } from '../../../shared/application/translation';
import {
  Chips,
  ListFrame,
  Pill,
  RowCard,
  Text,
  Toolbar,
  useDisclosure,
} from '../../../shared/ui';
import { IndentSheet } from '../components/IndentSheet';
import { useIndents } from '../hooks/useIndents';

export function IndentsScreen(): ReactElement {
  const { t } = useTranslation();
  const vm = useIndents();
  const adding = useDisclosure();
  const add = { label: t('indents.add'), icon: Plus, onPress: adding.open };
  return (
    <>
      <ListFrame
        source={vm.indents}
        header={
          <Toolbar actions={[add]}>
            <Chips
              label={t('indents.state')}
              options={[
                { value: undefined, label: t('common.all') },
                ...INDENT_STATES.map(value => ({
                  value,
                  label: t(`indents.states.${value}`),
                })),
              ]}
              value={vm.state}
              onChange={vm.setState}
            />
          </Toolbar>
        }
        empty={{
          icon: ClipboardList,
          title: t('indents.emptyTitle'),
          hint: t('indents.emptyHint'),
          action: add,
        }}
        renderRow={indent => (
          <RowCard
            title={vm.titleOf(indent)}
            subtitle={vm.materialsOf(indent)}
            pill={vm.pillOf(indent)}
            strip={vm.dueOf(indent)}
            onPress={() => vm.open(indent)}
          />
        )}
        columns={[
          { label: t('indents.one'), cell: vm.titleOf },
          { label: t('indents.materials'), cell: vm.materialsOf, flex: 3 },
          {
            label: t('indents.requestedBy'),
            cell: indent => indent.requestedByName ?? t('common.deletedUser'),
            flex: 1.3,
          },
          {
            label: t('indents.neededBy'),
            cell: indent =>
              vm.dueOf(indent)?.tone === 'problem' ? (
                <Text tone="danger">{vm.dueOf(indent)?.text}</Text>
              ) : (
                vm.dayOf(indent)
              ),
            flex: 1.5,
          },
          {
            label: t('indents.state'),
            cell: indent => <Pill {...vm.pillOf(indent)} />,
          },
        ]}
        onRowPress={vm.open}
      />
      {adding.isOpen && <IndentSheet onClose={adding.close} />}
    </>
  );
}
