export const ROLES = [
  'admin',
  'engineer',
  'storekeeper',
  'supervisor',
  'contractor',
] as const;

export type Role = (typeof ROLES)[number];

/** Everyone who works for the company itself. */
export const STAFF: readonly Role[] = [
  'admin',
  'engineer',
  'storekeeper',
  'supervisor',
];
export const ADMINS: readonly Role[] = ['admin'];
export const SITE_MANAGERS: readonly Role[] = ['admin', 'engineer'];
