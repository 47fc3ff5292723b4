import { screen } from '@testing-library/react-native';
import { sql } from 'drizzle-orm';

import { openNodeConnection } from '@dev/node/openNodeStore';
import { getDayTotal, seedEntries } from '@dev/testing/diaryActions';
import { createTestAmount } from '@dev/testing/fixtures';
import { renderApp } from '@dev/testing/renderApp';
import { press } from '@dev/testing/userActions';

const toast = createTestAmount('Toast', { carbs: 12 });

test('keeps a diary that fails to open, and opens it on Retry', async () => {
  const openUserConnection = jest.fn().mockResolvedValue(openNodeConnection());
  const app = await renderApp({
    services: { openUserConnection },
    seed: (writer) => seedEntries(writer, [toast]),
  });
  openUserConnection.mockRejectedValueOnce(new Error('database is locked'));
  await app.restart();
  expect(screen.getByText('Your diary didn’t open')).toBeVisible();

  await press('Retry');
  expect(getDayTotal()).toBe('12.0 g carbs, 12.0 g net');
});

test('shows a screen that throws as an error, and recovers on Retry', async () => {
  const consoleError = jest.spyOn(console, 'error').mockImplementation(() => {});
  const { db } = await renderApp();
  db.run(sql`alter table goals rename to unreadable_goals`);
  await press('Previous day');
  expect(screen.getByText('Something went wrong')).toBeVisible();

  db.run(sql`alter table unreadable_goals rename to goals`);
  await press('Retry');
  expect(getDayTotal()).toBe('0.0 g carbs, 0.0 g net');
  consoleError.mockRestore();
});
