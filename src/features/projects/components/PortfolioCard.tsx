import Pencil from 'lucide-react-native/icons/pencil';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import type { Project } from '../../../../core/contracts/projects';
import { useFormats } from '../../../shared/application/formats';
import { useTranslation } from '../../../shared/application/translation';
import { Slot } from '../../../shared/slots/Slot';
import { Card, IconButton, Text, type PillProps } from '../../../shared/ui';

interface PortfolioCardProps {
  project: Project;
  isCurrent: boolean;
  onOpen(): void;
  onEdit?(): void;
}

export function PortfolioCard({
  project,
  isCurrent,
  onOpen,
  onEdit,
}: PortfolioCardProps): ReactElement {
  const { t } = useTranslation();
  const formats = useFormats();
  const current: PillProps | undefined = isCurrent
    ? { label: t('projects.current'), tone: 'moving' }
    : undefined;
  return (
    <Card
      title={project.name}
      pill={
        project.status === 'closed'
          ? { label: t('projects.statuses.closed'), tone: 'neutral' }
          : current
      }
      onPress={onOpen}
    >
      <Slot name="portfolioCard" props={{ project }} />
      <View className="flex-row items-center gap-3">
        <View className="flex-1 gap-0.5">
          <Text tone="muted">{`${formats.day(project.startDate)} – ${formats.day(project.plannedEnd)}`}</Text>
          {project.budget !== null && (
            <Text tone="muted">{`${t('projects.budget')} ${formats.money(project.budget)}`}</Text>
          )}
        </View>
        {onEdit && (
          <IconButton
            icon={Pencil}
            label={t('projects.editNamed', { name: project.name })}
            onPress={onEdit}
          />
        )}
      </View>
    </Card>
  );
}
