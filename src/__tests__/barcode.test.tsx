import { fireEvent, screen } from '@testing-library/react-native';

import { saveCustomFood } from '@/db/repositories/customFoods';
import { restoreFood } from '@/domain/food';
import type { Services } from '@/services/types';
import { openNodeCatalog } from '@dev/node/openNodeCatalog';
import { createTestServices } from '@dev/testing/createTestServices';
import { getDayTotal, listResultNames, searchForMeal } from '@dev/testing/diaryActions';
import { createTestCustomFood, createTestSnapshot } from '@dev/testing/fixtures';
import { advanceTime, renderApp } from '@dev/testing/renderApp';
import { countActions, press, setAppState, typeText } from '@dev/testing/userActions';

const GTIN = '00042100005264';
const UPC_A = '042100005264';
/** Prefix 2 is for use within one store, so no catalog food has it. */
const UNKNOWN_CODE = '2000000000008';
const crackers = restoreFood('test:crackers', createTestSnapshot('Crackers', { carbs: 20 }));
const ownCrackers = { ...createTestCustomFood('My crackers', { carbs: 18 }), barcode: GTIN };

/** The starter catalog has no barcodes, so this one holds a single made-up product. */
const openCatalog: Services['openCatalog'] = async () => ({
  ...openNodeCatalog(),
  findFoodByBarcode: async (gtin) => (gtin === GTIN ? crackers : null),
  getFoods: async (ids) => (ids.includes(crackers.id) ? [crackers] : []),
});

async function openScanner() {
  await press('Add food to Lunch');
  await press('Scan a barcode');
}

async function scanBarcode(digits: string) {
  fireEvent(screen.getByTestId('barcode-view'), 'scan', digits, undefined);
  await advanceTime();
}

test('a scan with a custom amount takes 4 actions from Today and back', async () => {
  await renderApp({ services: { openCatalog } });
  const actionCount = await countActions(async () => {
    await openScanner();
    await scanBarcode(UPC_A);
    expect(screen.getByLabelText('Quantity')).toHaveProp('autoFocus', true);
    await typeText('Quantity', '1.5');
    await press('Add to Lunch');
  });
  expect([actionCount, getDayTotal()]).toEqual([4, '30.0 g carbs, 30.0 g net']);
});

test.each(['04252614', UPC_A, '0042100005264', GTIN])(
  'finds the same food by typing %s',
  async (digits) => {
    await renderApp({ services: { openCatalog } });
    await openScanner();
    await typeText('Barcode digits', digits);
    await press('Look up');
    expect(screen.getByRole('heading', { name: 'Crackers' })).toBeVisible();
  },
);

test('refuses typed digits with a wrong check digit', async () => {
  await renderApp();
  await openScanner();
  await typeText('Barcode digits', '042100005265');
  await press('Look up');
  expect(screen.getByRole('alert')).toHaveTextContent(/isn’t a valid barcode/);
});

test('prefers the user’s own food', async () => {
  await renderApp({
    services: { openCatalog },
    seed: (writer) => saveCustomFood(writer, ownCrackers),
  });
  await openScanner();
  await scanBarcode(UPC_A);
  expect(screen.getByRole('heading', { name: 'My crackers' })).toBeVisible();
});

test('finds the user’s own food by a barcode typed in Search', async () => {
  await renderApp({ seed: (writer) => saveCustomFood(writer, ownCrackers) });
  await searchForMeal('Lunch', UPC_A);
  expect(listResultNames()[0]).toBe('My crackers');
});

test('remembers an unknown code through the Custom Food form', async () => {
  await renderApp();
  await openScanner();
  await scanBarcode(UNKNOWN_CODE);
  await typeText('Name', 'Market bread');
  await typeText('Carbs', '14');
  await press('Save');
  await press('Close');
  await press('Scan a barcode');
  await scanBarcode(UNKNOWN_CODE);
  expect(screen.getByRole('heading', { name: 'Market bread' })).toBeVisible();
});

test('starts scanning once a denied permission is granted in the system’s settings', async () => {
  const camera = { ...createTestServices().camera, requestAccess: async () => 'denied' as const };
  await renderApp({ services: { camera } });
  await openScanner();
  expect(screen.getByText('Camera access is off')).toBeVisible();
  await setAppState('active');
  expect(screen.getByTestId('barcode-view')).toBeOnTheScreen();
});

test('falls back to typing when the camera does not start', async () => {
  await renderApp();
  await openScanner();
  fireEvent(screen.getByTestId('barcode-view'), 'error');
  expect(screen.getByText('No camera available')).toBeVisible();
});
