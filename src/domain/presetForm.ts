import { z } from 'zod';

import type { FoodAmount } from './diary';
import { createNameField } from './textField';

const MAX_NAME_LENGTH = 40;
const MAX_ITEM_COUNT = 100;

export const presetSchema = z.object({
  name: createNameField(MAX_NAME_LENGTH),
  items: z
    .array(z.custom<FoodAmount>())
    .min(1, 'Add at least one food.')
    .max(MAX_ITEM_COUNT, `A preset holds at most ${MAX_ITEM_COUNT} foods.`),
});
