import { createTestAmount } from '@dev/testing/fixtures';

import type { Entry } from '../diary';
import type { Nutrients } from '../food';

/** Returns one piece of a made-up food, logged to lunch on 2027-01-13 unless `fields` differ. */
export function createEntry(
  name: string,
  perPiece: Partial<Nutrients>,
  fields: Partial<Entry> = {},
): Entry {
  const schedule = { date: '2027-01-13', meal: 'lunch', time: null } as const;
  return { ...createTestAmount(name, perPiece), ...schedule, id: name, createdAt: 0, ...fields };
}
