/** Every page and state of the web view, for the screenshots and the accessibility checks. */
import { expect, type Page } from '@playwright/test';

import { buildEntry, buildGoal, US_NET_SETTINGS } from '@dev/sync/sampleChanges';
import { createNutrients } from '@dev/testing/fixtures';

import { openAs, submitSignIn, waitForLiveConnection, type TestAccount } from './webViewFixtures';

interface StateContext {
  page: Page;
  account: TestAccount;
  accountWithoutAddOn: TestAccount;
}

type Changes = Parameters<TestAccount['push']>[0];

const DAY_PATH = '/day/2027-01-10';

const GOALS = [
  buildGoal('breakfast', 30),
  buildGoal('lunch', 45),
  buildGoal('dinner', 45),
  buildGoal('snacks', 15),
];

function buildTypicalDay(): Changes {
  const latte = createNutrients({ carbs: 4, kcal: 40, protein: 2.7, fat: 1.5 });
  const cheese = createNutrients({ carbs: 3.4, kcal: 98, protein: 11.1, fat: 4.3 });
  const pasta = createNutrients({ carbs: 19.5, fiber: 1.8, kcal: 108, protein: 3.8, fat: 1.5 });
  return [
    ...GOALS,
    buildEntry({ time: '07:40' }),
    buildEntry(
      { time: '07:45', servingLabel: 'g', grams: 1, quantity: 85 },
      { name: 'Cottage cheese', per100: cheese },
    ),
    buildEntry(
      { meal: 'lunch', time: '12:30', servingLabel: 'Grande', grams: 473 },
      { name: 'Caffè Latte', restaurant: 'Starbucks', basis: 'volume', per100: latte },
    ),
    buildEntry(
      { meal: 'dinner', time: '18:50', servingLabel: '1 cup', grams: 150, quantity: 2 },
      { name: 'Spaghetti with tomato sauce', per100: pasta },
    ),
    ...['04', '05', '07', '08', '09'].map((day) => buildEntry({ date: `2027-01-${day}` })),
  ];
}

function buildTypicalMonth(): Changes {
  const appleCounts = [4.2, 3.6, 5, 4.4, 6.1, 3.1, 0, 4.6, 5.2, 3.8, 4, 4.9, 5.8, 3.4, 4.1, 2];
  const januaryEntries = appleCounts.flatMap((appleCount, index) => {
    const date = `2027-01-${String(index + 1).padStart(2, '0')}`;
    const entryCount = Math.ceil(appleCount * 2);
    return Array.from({ length: entryCount }, () =>
      buildEntry({ date, quantity: appleCount / entryCount }),
    );
  });
  const earlierEntries = ['08', '09', '10', '11', '12'].map((month) =>
    buildEntry({ date: `2026-${month}-15` }),
  );
  return [...GOALS, ...januaryEntries, ...earlierEntries];
}

function buildExtremeDay(): Changes {
  const name = 'Double Chocolate Chip Crème Brûlée Cheesecake with Salted Caramel, Family Size';
  return [
    ...US_NET_SETTINGS,
    buildGoal('day', 0, 20),
    buildGoal('breakfast', 0, 12.5),
    buildEntry(
      { time: '10:15', servingLabel: '1 slice (1/8 of the cake)', quantity: 12.5 },
      {
        name,
        brand: 'The Very Long Bakery Company',
        per100: createNutrients({ carbs: 56, kcal: 420 }),
      },
    ),
    buildEntry({ meal: 'lunch', quantity: 99 }, { name: 'Pneumonoultramicroscopic'.repeat(3) }),
    buildEntry(
      { meal: 'snacks', servingLabel: '1 serving', grams: 100 },
      { name: 'Quick add', basis: 'count', per100: createNutrients({ carbs: 15 }) },
    ),
  ];
}

function openDiary(path: string, buildChanges: () => Changes) {
  return async ({ page, account }: StateContext): Promise<void> => {
    await account.push(buildChanges());
    await openAs(page, account, path);
    await waitForLiveConnection(page);
  };
}

async function requestResetCode({ page, account }: StateContext): Promise<void> {
  await page.goto('/reset-password');
  await page.getByLabel('E-mail address').fill(account.email);
  await page.getByRole('button', { name: 'Send code' }).click();
  await expect(page.getByRole('status')).toBeVisible();
}

export const WEB_VIEW_STATES: Record<string, (context: StateContext) => Promise<unknown>> = {
  'sign-in': ({ page }) => page.goto('/sign-in'),
  'sign-in-refused': async ({ page, account }) => {
    await page.goto('/sign-in');
    await submitSignIn(page, account.email, 'wrong password');
    await expect(page.getByRole('alert')).toBeVisible();
  },
  'signed-out': ({ page }) => page.goto('/sign-in?notice=signed-out'),
  'reset-request': ({ page }) => page.goto('/reset-password'),
  'reset-code-sent': requestResetCode,
  'reset-code-refused': async (context) => {
    await requestResetCode(context);
    await context.page.getByLabel('Code').fill('1234');
    await context.page.getByLabel('New password').fill('a new password');
    await context.page.getByRole('button', { name: 'Change password' }).click();
    await expect(context.page.getByText('That code is wrong')).toBeVisible();
  },
  'no-add-on': ({ page, accountWithoutAddOn }) => openAs(page, accountWithoutAddOn, '/'),
  'not-found': ({ page }) => page.goto('/missing'),
  'form-expired': async ({ page, account }) => {
    await page.goto('/sign-in');
    await page.context().clearCookies();
    await submitSignIn(page, account.email, account.password);
    await expect(page.getByText('This form has expired')).toBeVisible();
  },
  'journal-empty': openDiary('/', () => []),
  'journal-empty-month': openDiary('/journal/2026-03', buildTypicalMonth),
  journal: openDiary('/', buildTypicalMonth),
  'journal-month-picker': async (context) => {
    await openDiary('/', buildTypicalMonth)(context);
    await context.page.getByText('January 2027').click();
  },
  'journal-extreme': openDiary('/', buildExtremeDay),
  day: openDiary(DAY_PATH, buildTypicalDay),
  'day-empty': openDiary(DAY_PATH, () => []),
  'day-extreme': openDiary(DAY_PATH, buildExtremeDay),
  'day-reconnecting': async ({ page, account }) => {
    await page.routeWebSocket('**/sync/live', (socket) => socket.close());
    await account.push(buildTypicalDay());
    await openAs(page, account, DAY_PATH);
    await expect(page.getByRole('status')).toContainText('Reconnecting');
  },
};
