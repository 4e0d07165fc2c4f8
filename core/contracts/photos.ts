import * as z from 'zod';
import { ROLES } from '../domain/roles';
import { fileAnswer, id, noContent, uploadedFile } from './fields';
import { defineOperation } from './operation';

export const PHOTOS_PER_RECORD = 10;
/** Devices and server alike scale a photo down to this many pixels. */
export const LONGEST_PHOTO_SIDE = 1600;

/** The photos of a record, each uploaded before the record is sent. */
export const photoIds = z.array(id).max(PHOTOS_PER_RECORD).nullish();

const photoSize = z.enum(['thumbnail', 'full']);
export type PhotoSize = z.infer<typeof photoSize>;

export const photosApi = {
  upload: defineOperation({
    summary: 'Store a JPEG, PNG or WebP photo under an id that you choose',
    method: 'PUT',
    path: '/photos/:id',
    access: ROLES,
    input: z.object({ id, file: uploadedFile }),
    output: noContent,
    uploadMegabytes: 15,
  }),
  read: defineOperation({
    summary: 'Read a photo of a record that you may see',
    method: 'GET',
    path: '/photos/:id',
    access: ROLES,
    input: z.object({ id, size: photoSize.default('full') }),
    output: fileAnswer,
  }),
};
