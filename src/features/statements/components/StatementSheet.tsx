import Download from 'lucide-react-native/icons/download';
import type { ReactElement } from 'react';
import { useTranslation } from '../../../shared/application/translation';
import { Button, ButtonRow, Loaded, Sheet, Text } from '../../../shared/ui';
import { useStatementSheet } from '../hooks/useStatementSheet';
import { Fingerprint } from './Fingerprint';

export function StatementSheet({
  partyId,
  onClose,
}: {
  partyId: string;
  onClose(): void;
}): ReactElement {
  const { t } = useTranslation();
  const vm = useStatementSheet(partyId, onClose);
  return (
    <Sheet
      title={t('statements.title')}
      onClose={onClose}
      footer={
        <ButtonRow>
          <Button
            variant="secondary"
            label={t('statements.check')}
            onPress={vm.openCheck}
          />
          <Button
            icon={Download}
            label={t('statements.download')}
            isBusy={vm.isBusy}
            onPress={vm.download}
          />
        </ButtonRow>
      }
    >
      <Text>{t('statements.about')}</Text>
      <Loaded source={vm.fingerprint}>
        {value => (
          <Fingerprint
            value={value}
            hint={t('statements.ownFingerprintHint')}
          />
        )}
      </Loaded>
    </Sheet>
  );
}
