import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { Component, type ReactElement, type ReactNode } from 'react';
import { usePorts } from '../../application/services';
import { useTranslation } from '../../application/translation';
import { EmptyState } from './EmptyState';

function Apology({ onRetry }: { onRetry(): void }): ReactElement {
  const { t } = useTranslation();
  const { device } = usePorts();
  return (
    <EmptyState
      icon={TriangleAlert}
      title={t('ui.faultTitle')}
      hint={t('ui.faultHint')}
      action={{ label: t('common.retry'), onPress: device.reload ?? onRetry }}
    />
  );
}

interface Props {
  /** Puts the message in a screen of its own, where the fault has taken the header too. */
  frame?(message: ReactElement): ReactElement;
  children: ReactNode;
}

/** Keeps the rest of the app on screen when one page can't be loaded or drawn. */
export class FaultBoundary extends Component<Props, { hasFailed: boolean }> {
  override state = { hasFailed: false };

  static getDerivedStateFromError(): { hasFailed: boolean } {
    return { hasFailed: true };
  }

  override render(): ReactNode {
    const { frame = message => message, children } = this.props;
    return this.state.hasFailed
      ? frame(<Apology onRetry={() => this.setState({ hasFailed: false })} />)
      : children;
  }
}
