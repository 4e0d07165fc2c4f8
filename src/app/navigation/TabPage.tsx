import type { BottomTabScreenProps } from '@react-navigation/bottom-tabs';
import type { ReactElement } from 'react';
import { Awaiting } from '../../shared/application/awaiting';
import type { TabParams } from '../../shared/application/slice';
import { useTranslation } from '../../shared/application/translation';
import { useProject } from '../../shared/application/workspace';
import {
  BelowTheFold,
  FaultBoundary,
  SectionTabs,
  Spinner,
} from '../../shared/ui';
import { CodeLoader } from './CodeLoader';
import { useSections } from './tabs';

export function TabPage({
  route,
  navigation,
}: BottomTabScreenProps<TabParams>): ReactElement {
  const { t } = useTranslation();
  const project = useProject();
  const sections = useSections().filter(({ tab }) => tab === route.name);
  const section =
    sections.find(({ key }) => key === route.params?.section) ?? sections[0];

  return (
    <>
      {section && sections.length > 1 && (
        <SectionTabs
          options={sections.map(({ key, label }) => ({
            value: key,
            label: t(label),
          }))}
          value={section.key}
          onChange={key => navigation.setParams({ section: key })}
        />
      )}
      <FaultBoundary key={`${project.id}:${section?.key}`}>
        <Awaiting fallback={<Spinner />}>
          {section && <section.component />}
          <BelowTheFold>
            <CodeLoader />
          </BelowTheFold>
        </Awaiting>
      </FaultBoundary>
    </>
  );
}
