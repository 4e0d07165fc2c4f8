import BadgeCheck from 'lucide-react-native/icons/badge-check';
import Check from 'lucide-react-native/icons/check';
import type { ReactElement } from 'react';
import { decisionInput } from '../../../../core/contracts/approvals';
import { reason } from '../../../../core/contracts/fields';
import { useTranslation } from '../../../shared/application/translation';
import {
  Button,
  ButtonRow,
  FormSheet,
  Notice,
  TextField,
  useDisclosure,
} from '../../../shared/ui';
import { useDecisions, type DecisionProps } from '../hooks/useDecisions';

const rejection = decisionInput.extend({ reason });

/** The steps that the user's role may take now, and whom the record waits for. */
export function ApprovalButtons(props: DecisionProps): ReactElement {
  const { t } = useTranslation();
  const vm = useDecisions(props);
  const rejecting = useDisclosure();
  return (
    <>
      {!!vm.waitingText && <Notice tone="waiting" text={vm.waitingText} />}
      {vm.actions.length > 0 && (
        <ButtonRow>
          {vm.actions.includes('reject') && (
            <Button
              variant="secondary"
              label={t('common.reject')}
              onPress={rejecting.open}
            />
          )}
          {vm.actions.includes('verify') && (
            <Button
              icon={BadgeCheck}
              label={t('approvals.verify')}
              isBusy={vm.isBusy}
              onPress={vm.verify}
            />
          )}
          {vm.actions.includes('approve') && (
            <Button
              icon={Check}
              label={t('common.approve')}
              isBusy={vm.isBusy}
              onPress={vm.approve}
            />
          )}
        </ButtonRow>
      )}
      {rejecting.isOpen && (
        <FormSheet
          title={t('common.reject')}
          submitLabel={t('common.reject')}
          isDanger
          schema={rejection}
          initialValues={vm.decision}
          onSubmit={vm.reject}
          onClose={rejecting.close}
        >
          <TextField
            name="reason"
            kind="multiline"
            label={t('common.reason')}
            hint={t('approvals.rejectHint')}
          />
        </FormSheet>
      )}
    </>
  );
}
