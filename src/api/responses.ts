import { z } from 'zod';

import type { paths } from './generated/schema';

const sessionSchema = z.object({ token: z.string(), accountId: z.string() });
const entitlementSchema = z.object({ syncAddOn: z.boolean(), checkedAt: z.number() });
/** Checks the envelope only. The server validated each change when it was uploaded. */
const pageSchema = z.object({
  changes: z.array(z.unknown()),
  cursor: z.number(),
  hasMore: z.boolean(),
  syncedAt: z.number(),
});

/** The paths that respond with 200 and a body. The others respond with 202 or 204. */
const BODY_SCHEMAS: Partial<Record<keyof paths, z.ZodType>> = {
  '/auth/signup': sessionSchema,
  '/auth/login': sessionSchema,
  '/entitlement': entitlementSchema,
  '/sync': pageSchema,
  '/sync/export': pageSchema,
};

/** Returns false for an error status, and for a 200 from a proxy or a captive portal. */
export function isSuccessResponse(path: keyof paths, status: number, body: unknown): boolean {
  const schema = BODY_SCHEMAS[path];
  if (schema === undefined) return status === 202 || status === 204;
  return status === 200 && schema.safeParse(body).success;
}
