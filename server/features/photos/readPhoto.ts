import type { FileAnswer } from '../../../core/contracts/fields';
import type { ParsedInputOf } from '../../../core/contracts/operation';
import type { photosApi } from '../../../core/contracts/photos';
import { notFound } from '../../../core/domain/refusal';
import type { Listener, MemberContext } from '../../shared/context';
import { findOwned } from '../../shared/database/records';
import { defineEvent, emit, on } from '../../shared/events';
import { photos } from './tables';

const photoWanted = defineEvent<
  { recordKind: string | null; recordId: string },
  boolean
>('photoWanted');

/** Each slice says who may see the photos of its own records. */
export const showPhotosOf = (
  kind: string,
  isVisible: (context: MemberContext, recordId: string) => Promise<boolean>,
): Listener =>
  on(
    photoWanted,
    async (context, { recordKind, recordId }) =>
      recordKind === kind && isVisible(context, recordId),
  );

export async function readPhoto(
  context: MemberContext,
  { id, size }: ParsedInputOf<typeof photosApi.read>,
): Promise<FileAnswer> {
  const { recordKind, recordId, uploadedBy } = await findOwned(
    context,
    photos,
    id,
  );
  const isVisible = recordId
    ? (await emit(context, photoWanted, { recordKind, recordId })).includes(
        true,
      )
    : uploadedBy === context.userId;
  if (!isVisible) {
    throw notFound();
  }
  return {
    fileName: `${id}.jpg`,
    mediaType: 'image/jpeg',
    content: await context.services.ports.photoStorage.read(context, id, size),
  };
}
