import type { BottomTabScreenProps } from '@react-navigation/bottom-tabs';
import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Awaiting } from '../../shared/application/awaiting';
import { useNavigator } from '../../shared/application/navigation';
import type { Tab, TabParams } from '../../shared/application/slice';
import { useProject } from '../../shared/application/workspace';
import { HeaderButtons } from '../../shared/slots/HeaderButtons';
import { Slot } from '../../shared/slots/Slot';
import { Screen, SectionTabs, Spinner, TabHeader } from '../../shared/ui';
import { useSections } from './tabs';

const Heading = memo(({ tab }: { tab: Tab }): ReactElement => {
  const { t } = useTranslation();
  const navigator = useNavigator();
  return (
    <>
      <TabHeader
        title={t(`common.tabs.${tab}`)}
        subtitle={useProject().name}
        onSubtitlePress={() => navigator.navigate('Projects')}
      >
        <HeaderButtons />
      </TabHeader>
      <Slot name="underTabHeader" props={{}} />
    </>
  );
});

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
    <Screen header={<Heading tab={route.name} />}>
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
      <Awaiting fallback={<Spinner />}>
        {section && <section.component key={project.id} />}
      </Awaiting>
    </Screen>
  );
}
