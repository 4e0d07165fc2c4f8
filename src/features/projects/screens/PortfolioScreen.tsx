import Building from 'lucide-react-native/icons/building';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactElement } from 'react';
import type { Project } from '../../../../core/contracts/projects';
import { useTranslation } from '../../../shared/application/translation';
import { HeaderButtons } from '../../../shared/slots/HeaderButtons';
import {
  DetailHeader,
  Grid,
  IconButton,
  ListFrame,
  Screen,
  TabHeader,
  useDisclosure,
} from '../../../shared/ui';
import { PortfolioCard } from '../components/PortfolioCard';
import { ProjectSheet } from '../components/ProjectSheet';
import { PORTFOLIO_COLUMNS, usePortfolio } from '../hooks/usePortfolio';

export function PortfolioScreen(): ReactElement {
  const { t } = useTranslation();
  const vm = usePortfolio();
  const adding = useDisclosure();
  const editing = useDisclosure<Project>();
  const create = {
    label: t('projects.create'),
    icon: Plus,
    onPress: adding.open,
  };

  return (
    <Screen
      header={
        vm.currentId ? (
          <DetailHeader title={t('projects.title')}>
            {vm.isEditable && <IconButton {...create} />}
          </DetailHeader>
        ) : (
          <TabHeader title={t('projects.title')} subtitle={vm.companyName}>
            <HeaderButtons />
          </TabHeader>
        )
      }
    >
      <ListFrame
        source={vm.rows}
        keyOf={row => row.map(({ id }) => id).join()}
        empty={
          vm.isEditable
            ? {
                icon: Building,
                title: t('projects.emptyTitle'),
                hint: t('projects.emptyHint'),
                action: create,
              }
            : {
                icon: Building,
                title: t('projects.noneYetTitle'),
                hint: t('projects.noneYetHint'),
              }
        }
        renderRow={row => (
          <Grid columns={PORTFOLIO_COLUMNS}>
            {row.map(project => (
              <PortfolioCard
                key={project.id}
                project={project}
                isCurrent={project.id === vm.currentId}
                onOpen={() => vm.open(project)}
                onEdit={vm.isEditable ? () => editing.open(project) : undefined}
              />
            ))}
          </Grid>
        )}
      />
      {adding.isOpen && (
        <ProjectSheet
          onCreated={vm.currentId ? vm.open : undefined}
          onClose={adding.close}
        />
      )}
      {editing.value && (
        <ProjectSheet project={editing.value} onClose={editing.close} />
      )}
    </Screen>
  );
}
