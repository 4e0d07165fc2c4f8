import { randomUUID } from 'node:crypto';
import { photosApi } from '../../core/contracts/photos';
import { drawPhoto, uploadPhoto } from '../../dev/sample/photos';
import { EVERY_ROLE, right } from '../support/rights/right';

export const rights = [
  right(
    photosApi.upload,
    EVERY_ROLE,
    async () => ({
      // The first to upload owns an id, so each caller gets a new one.
      get id() {
        return randomUUID();
      },
      file: new Blob([await drawPhoto()]),
    }),
    {
      newIds: ['id'],
      isSharedByContractors: true,
    },
  ),
  right(photosApi.read, EVERY_ROLE, async ({ caller }) => ({
    id: await uploadPhoto(caller),
  })),
];
