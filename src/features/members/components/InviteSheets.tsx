import Share2 from 'lucide-react-native/icons/share-2';
import type { ReactElement } from 'react';
import { inviteApi, type Place } from '../../../../core/contracts/members';
import { useFormats } from '../../../shared/application/formats';
import { useTranslation } from '../../../shared/application/translation';
import {
  Button,
  FormSheet,
  Panel,
  Sheet,
  Text,
  TextField,
} from '../../../shared/ui';
import type { Inviting } from '../hooks/useInviting';
import { PlaceFields } from './PlaceFields';

export function InviteSheets({
  form,
  sent,
  send,
  share,
}: Inviting): ReactElement | undefined {
  const { t } = useTranslation();
  const formats = useFormats();
  const invite = sent.value;
  if (form.isOpen) {
    return (
      <FormSheet
        title={t('members.invite')}
        submitLabel={t('members.send')}
        schema={inviteApi.create.input}
        initialValues={{}}
        toInput={(place: Partial<Place>) =>
          place.role === 'contractor'
            ? { ...place, partyId: place.partyId ?? '' }
            : place
        }
        onSubmit={send}
        onClose={form.close}
      >
        <TextField name="email" kind="email" label={t('accounts.email')} />
        <PlaceFields />
      </FormSheet>
    );
  }
  return (
    invite && (
      <Sheet
        title={t('members.sent')}
        onClose={sent.close}
        footer={
          <Button
            icon={Share2}
            label={t('members.share')}
            onPress={() => share(invite)}
          />
        }
      >
        <Panel>
          <Text variant="title" isFigure selectable className="text-center">
            {invite.code}
          </Text>
        </Panel>
        <Text tone="muted">
          {t('members.sentText', {
            email: invite.email,
            time: formats.dayAndTime(invite.expiresAt),
          })}
        </Text>
      </Sheet>
    )
  );
}
