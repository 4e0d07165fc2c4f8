import * as z from 'zod';
import { ROLES } from '../domain/roles';
import { LANGUAGES } from '../locales/catalogue';
import { because, id, name, noContent, nothing, text } from './fields';
import { defineOperation } from './operation';

export const email = z
  .string()
  .trim()
  .toLowerCase()
  .min(1)
  .max(254)
  .check(z.email(because('notAnEmail')));
export const newPassword = z.string().min(8).max(200);
export const code = z.string().trim().min(1).max(40);
export const pin = z.string().regex(/^\d{6}$/, because('notSixDigits'));

const language = z.enum(LANGUAGES);
const device = {
  deviceLabel: text(100).optional(),
  /** The language of the user's mail from now on. */
  language: language.optional(),
};

/** How people show that an account is theirs: its password, or a code mailed to its address. */
export const proofSchema = z
  .object({
    password: z.string().min(1).max(200).nullish(),
    code: code.nullish(),
  })
  .refine(
    proof => typeof (proof.password ?? proof.code) === 'string',
    because('proofMissing', 'password'),
  );
export type Proof = z.infer<typeof proofSchema>;

export const userSchema = z.object({
  id,
  email: z.string(),
  name: z.string(),
  language,
  isConfirmed: z.boolean(),
  hasPassword: z.boolean(),
  hasPin: z.boolean(),
  isPinLocked: z.boolean(),
  companyId: id.nullable(),
  role: z.enum(ROLES).nullable(),
  partyId: id.nullable(),
  /** The company was made or joined before the address was confirmed. Its owner has yet to keep or leave it. */
  isPlaceInDoubt: z.boolean(),
  company: z.object({ id, name: z.string(), currency: z.string() }).nullable(),
});
export type User = z.infer<typeof userSchema>;

export const tokensSchema = z.object({
  accessToken: z.string(),
  refreshToken: z.string(),
  user: userSchema,
});
export type Tokens = z.infer<typeof tokensSchema>;

export const accountApi = {
  requestCode: defineOperation({
    summary: 'Mail a one-time code, whether or not the address has an account',
    method: 'POST',
    path: '/auth/code',
    access: 'public',
    status: 202,
    input: z.object({ email }),
    output: nothing,
  }),
  signUp: defineOperation({
    summary: 'Create an account',
    method: 'POST',
    path: '/auth/signup',
    access: 'public',
    input: proofSchema.safeExtend({
      email,
      name,
      password: newPassword.nullish(),
      ...device,
    }),
    output: tokensSchema,
  }),
  signIn: defineOperation({
    summary: 'Sign in',
    method: 'POST',
    path: '/auth/signin',
    access: 'public',
    status: 200,
    input: proofSchema.safeExtend({ email, ...device }),
    output: tokensSchema,
  }),
  resetPassword: defineOperation({
    summary: 'Replace a forgotten password, and end every other sign-in',
    method: 'POST',
    path: '/auth/password-reset',
    access: 'public',
    status: 200,
    input: z.object({ email, code, newPassword, ...device }),
    output: tokensSchema,
  }),
  refresh: defineOperation({
    summary: 'Trade a refresh token for new tokens',
    method: 'POST',
    path: '/auth/refresh',
    access: 'public',
    status: 200,
    input: z.object({ refreshToken: z.string().max(200) }),
    output: tokensSchema,
  }),
  signOut: defineOperation({
    summary: 'End this sign-in',
    method: 'POST',
    path: '/auth/signout',
    access: 'account',
    input: nothing,
    output: noContent,
  }),
  me: defineOperation({
    summary: 'Read the signed-in user',
    method: 'GET',
    path: '/me',
    access: 'account',
    input: nothing,
    output: userSchema,
    reads: ['account', 'company'],
  }),
  update: defineOperation({
    summary: 'Change one’s own name or language',
    method: 'PATCH',
    path: '/me',
    access: 'account',
    input: z.object({ name, language }).partial(),
    output: userSchema,
    changes: ['account', 'members'],
  }),
  erase: defineOperation({
    summary: 'Delete My Data',
    method: 'DELETE',
    path: '/me',
    access: 'account',
    input: proofSchema,
    output: noContent,
  }),
};
