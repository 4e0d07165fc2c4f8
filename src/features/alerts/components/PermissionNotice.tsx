import type { ReactElement } from 'react';
import { Notice } from '../../../shared/ui';
import { usePermissionNotice } from '../hooks/usePermissionNotice';

/** With `isOfferOnly` it never nags someone who has said no. */
export function PermissionNotice({
  isOfferOnly,
}: {
  isOfferOnly?: boolean;
}): ReactElement | null {
  const notice = usePermissionNotice();
  if (!notice || (isOfferOnly && !notice.isUnasked)) {
    return null;
  }
  return (
    <Notice
      tone={notice.isUnasked ? 'moving' : 'waiting'}
      text={notice.text}
      action={notice.action}
    />
  );
}
