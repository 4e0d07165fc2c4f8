import * as z from 'zod';
import { ROLES } from '../domain/roles';
import { because, id, name, noContent, nothing, text } from './fields';
import { defineOperation } from './operation';

const email = z
  .string()
  .trim()
  .toLowerCase()
  .min(1)
  .max(254)
  .check(z.email(because('notAnEmail')));
const newPassword = z.string().min(8).max(200);
const deviceLabel = text(100).optional();

const userSchema = z.object({
  id,
  email: z.string(),
  name: z.string(),
  companyId: id.nullable(),
  role: z.enum(ROLES).nullable(),
  partyId: id.nullable(),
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
  signUp: defineOperation({
    summary: 'Create an account',
    method: 'POST',
    path: '/auth/signup',
    access: 'public',
    input: z.object({ email, name, password: newPassword, deviceLabel }),
    output: tokensSchema,
  }),
  signIn: defineOperation({
    summary: 'Sign in',
    method: 'POST',
    path: '/auth/signin',
    access: 'public',
    status: 200,
    input: z.object({
      email,
      password: z.string().min(1).max(200),
      deviceLabel,
    }),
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
};
