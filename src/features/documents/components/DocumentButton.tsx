import FileText from 'lucide-react-native/icons/file-text';
import type { ReactElement } from 'react';
import { useTranslation } from '../../../shared/application/translation';
import { Button } from '../../../shared/ui';
import { useDocument, type DocumentRequest } from '../hooks/useDocument';

/** Opens the record's PDF in the share sheet. */
export function DocumentButton({
  label,
  ...request
}: DocumentRequest & { label?: string }): ReactElement {
  const { t } = useTranslation();
  const { isBusy, share } = useDocument(request);
  return (
    <Button
      variant="plain"
      icon={FileText}
      label={label ?? t('documents.pdf')}
      isBusy={isBusy}
      onPress={share}
    />
  );
}
