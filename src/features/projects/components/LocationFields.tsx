import LocateFixed from 'lucide-react-native/icons/locate-fixed';
import type { ReactElement } from 'react';
import { useTranslation } from '../../../shared/application/translation';
import { Button, FieldRow, Notice, NumberField } from '../../../shared/ui';
import { SiteMap } from '../../map';
import { useLocationFields } from '../hooks/useLocationFields';

export function LocationFields(): ReactElement {
  const { t } = useTranslation();
  const vm = useLocationFields();
  return (
    <>
      <FieldRow>
        <NumberField name="lat" label={t('projects.latitude')} isSigned />
        <NumberField name="lng" label={t('projects.longitude')} isSigned />
      </FieldRow>
      <Button
        variant="secondary"
        icon={LocateFixed}
        label={t('projects.useMyLocation')}
        isBusy={vm.status === 'locating'}
        onPress={vm.fillFromDevice}
      />
      {vm.status === 'unavailable' && (
        <Notice tone="waiting" text={t('projects.noLocation')} />
      )}
      {vm.point && (
        <SiteMap key={`${vm.point.lat},${vm.point.lng}`} site={vm.point} />
      )}
    </>
  );
}
