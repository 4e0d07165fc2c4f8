import * as z from 'zod';
import { isTimeZone } from '../domain/calendar';
import { ADMINS, ROLES } from '../domain/roles';
import {
  because,
  byId,
  day,
  decimal,
  id,
  latitude,
  longitude,
  name,
  noContent,
  pageInput,
  pageOf,
  zeroOrMore,
} from './fields';
import { defineOperation } from './operation';

export const PROJECT_STATUSES = ['active', 'closed'] as const;

const projectSchema = z.object({
  id,
  companyId: id,
  name: z.string(),
  lat: z.number(),
  lng: z.number(),
  startDate: day,
  plannedEnd: day,
  /** Null for all but admins. */
  budget: decimal.nullable(),
  timeZone: z.string(),
  status: z.enum(PROJECT_STATUSES),
});
export type Project = z.infer<typeof projectSchema>;

const projectFields = z.object({
  name,
  lat: latitude,
  lng: longitude,
  startDate: day,
  plannedEnd: day,
  budget: zeroOrMore,
  timeZone: z
    .string()
    .refine(isTimeZone, because('unknownTimeZone'))
    .optional(),
});

export const projectApi = {
  list: defineOperation({
    summary: 'List projects',
    method: 'GET',
    path: '/projects',
    access: ROLES,
    input: pageInput,
    output: pageOf(projectSchema),
    reads: ['projects'],
  }),
  read: defineOperation({
    summary: 'Read a project',
    method: 'GET',
    path: '/projects/:id',
    access: ROLES,
    input: byId,
    output: projectSchema,
    reads: ['projects'],
  }),
  create: defineOperation({
    summary: 'Create a project',
    method: 'POST',
    path: '/projects',
    access: ADMINS,
    input: projectFields,
    output: projectSchema,
    changes: ['projects'],
  }),
  update: defineOperation({
    summary:
      'Change a project. A `status` closes or reopens it, whatever its close-out checks say.',
    method: 'PATCH',
    path: '/projects/:id',
    access: ADMINS,
    input: projectFields
      .extend({ status: projectSchema.shape.status })
      .partial()
      .extend({ id }),
    output: projectSchema,
    changes: ['projects'],
  }),
  remove: defineOperation({
    summary: 'Delete a project that has no records',
    method: 'DELETE',
    path: '/projects/:id',
    access: ADMINS,
    input: byId,
    output: noContent,
    changes: ['projects'],
  }),
};
