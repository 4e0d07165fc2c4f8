import Pencil from 'lucide-react-native/icons/pencil';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { Project } from '../../../../core/contracts/projects';
import { useFormats } from '../../../shared/application/formats';
import { Card, IconButton, Text } from '../../../shared/ui';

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
  const isActive = project.status === 'active';
  return (
    <View>
      <Card
        title={project.name}
        pill={
          isCurrent && isActive
            ? { label: t('projects.current'), tone: 'moving' }
            : {
                label: t(`projects.statuses.${project.status}`),
                tone: isActive ? 'done' : 'neutral',
              }
        }
        onPress={onOpen}
      >
        <View className="gap-1 pr-12">
          <Text
            variant="body"
            tone="muted"
          >{`${formats.day(project.startDate)} – ${formats.day(project.plannedEnd)}`}</Text>
          {project.budget !== null && (
            <Text variant="cardTitle" isFigure>
              {formats.money(project.budget)}
            </Text>
          )}
        </View>
      </Card>
      {onEdit && (
        <View className="absolute bottom-4 right-4">
          <IconButton
            icon={Pencil}
            label={t('projects.editNamed', { name: project.name })}
            onPress={onEdit}
          />
        </View>
      )}
    </View>
  );
}
