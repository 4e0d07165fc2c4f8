import { memo, type ReactElement } from 'react';
import { useNavigator } from '../../shared/application/navigation';
import type { Tab } from '../../shared/application/slice';
import { useTranslation } from '../../shared/application/translation';
import { useProject } from '../../shared/application/workspace';
import { HeaderButtons } from '../../shared/slots/HeaderButtons';
import { Slot } from '../../shared/slots/Slot';
import { TabHeader } from '../../shared/ui';

// The same under every tab, so a change of tab doesn't draw them again.
const BUTTONS = <HeaderButtons />;
const STRIPS = <Slot name="underTabHeader" props={{}} />;

export const TabHeading = memo(({ tab }: { tab: Tab }): ReactElement => {
  const { t } = useTranslation();
  const navigator = useNavigator();
  return (
    <>
      <TabHeader
        title={t(`common.tabs.${tab}`)}
        subtitle={useProject().name}
        onSubtitlePress={() => navigator.navigate('Projects')}
      >
        {BUTTONS}
      </TabHeader>
      {STRIPS}
    </>
  );
});
