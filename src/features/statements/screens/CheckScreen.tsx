import FileCheck from 'lucide-react-native/icons/file-check';
import type { ReactElement } from 'react';
import { useTranslation } from '../../../shared/application/translation';
import {
  Button,
  ButtonRow,
  DetailHeader,
  EmptyState,
  Screen,
  ScrollBody,
} from '../../../shared/ui';
import { CheckedEntries } from '../components/CheckedEntries';
import { CheckReport } from '../components/CheckReport';
import { useStatementCheck } from '../hooks/useStatementCheck';

export function CheckScreen(): ReactElement {
  const { t } = useTranslation();
  const vm = useStatementCheck();
  return (
    <Screen
      header={<DetailHeader title={t('statements.check')} />}
      footer={
        vm.result && (
          <ButtonRow>
            <Button
              variant="secondary"
              label={t('statements.chooseAnother')}
              onPress={vm.choose}
            />
            <Button
              label={t('statements.compare')}
              isBusy={vm.isBusy}
              onPress={vm.compare}
            />
          </ButtonRow>
        )
      }
    >
      <ScrollBody
        isNarrow
        key={`${vm.result?.statement.signature}${vm.result?.older?.signature}`}
      >
        {vm.result ? (
          <>
            <CheckReport {...vm.result} />
            <CheckedEntries {...vm.result} />
          </>
        ) : (
          <EmptyState
            icon={FileCheck}
            title={t('statements.emptyTitle')}
            hint={t('statements.emptyHint')}
            action={{ label: t('statements.choose'), onPress: vm.choose }}
          />
        )}
      </ScrollBody>
    </Screen>
  );
}
