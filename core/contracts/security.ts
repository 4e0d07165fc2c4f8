import * as z from 'zod';
import { code, newPassword, pin, proofSchema, userSchema } from './accounts';
import { byId, id, instant, noContent, pageInput, pageOf } from './fields';
import { defineOperation } from './operation';

const deviceSchema = z.object({
  id,
  label: z.string().nullable(),
  isCurrent: z.boolean(),
  signedInAt: instant,
  lastSeenAt: instant,
});
export type SignedInDevice = z.infer<typeof deviceSchema>;

export const securityApi = {
  confirmAddress: defineOperation({
    summary: 'Confirm one’s address with a code',
    method: 'POST',
    path: '/me/confirm',
    access: 'account',
    status: 200,
    input: z.object({ code }),
    output: userSchema,
    changes: ['account', 'members'],
  }),
  setPassword: defineOperation({
    summary: 'Set the password, and end every other sign-in',
    method: 'PUT',
    path: '/me/password',
    access: 'account',
    input: proofSchema.safeExtend({ newPassword }),
    output: userSchema,
    changes: ['account'],
  }),
  setPin: defineOperation({
    summary: 'Set or unlock the payout PIN',
    method: 'PUT',
    path: '/me/pin',
    access: 'account',
    input: proofSchema.safeExtend({ pin }),
    output: userSchema,
    changes: ['account'],
  }),
  enrolDevice: defineOperation({
    summary: 'Get a secret that stands for the PIN in this sign-in',
    method: 'POST',
    path: '/me/device-secret',
    access: 'account',
    input: z.object({ pin }),
    output: z.object({ deviceSecret: z.string() }),
  }),
  listDevices: defineOperation({
    summary: 'List one’s signed-in devices, newest first',
    method: 'GET',
    path: '/me/devices',
    access: 'account',
    input: pageInput,
    output: pageOf(deviceSchema),
    reads: ['account'],
  }),
  signOutDevice: defineOperation({
    summary: 'End the sign-in of one device',
    method: 'DELETE',
    path: '/me/devices/:id',
    access: 'account',
    input: byId,
    output: noContent,
    changes: ['account'],
  }),
};
