import Ruler from 'lucide-react-native/icons/ruler';
import { memo, type ReactElement } from 'react';
import { useTranslation } from '../../../shared/application/translation';
import { Button, useDisclosure } from '../../../shared/ui';
import { LogProgressSheet } from './LogProgressSheet';

/** Holds its own sheet, so that neither it nor the screen draws the other again. */
export const LogProgressButton = memo(
  ({ boqItemId }: { boqItemId: string }): ReactElement => {
    const { t } = useTranslation();
    const logging = useDisclosure();
    return (
      <>
        <Button icon={Ruler} label={t('progress.log')} onPress={logging.open} />
        {logging.isOpen && (
          <LogProgressSheet boqItemId={boqItemId} onClose={logging.close} />
        )}
      </>
    );
  },
);
