import { fireEvent, screen } from '@testing-library/react-native';

import { listEntries } from '@/db/repositories/entries';
import type { Writer } from '@/db/userStore';
import { getTrailingRange, listDates } from '@/domain/dates';
import { advanceTime, renderApp, TEST_DATE, type TestApp } from '@dev/testing/renderApp';
import { setTimeZone } from '@dev/testing/timeZone';
import { pickDateOrTime, press } from '@dev/testing/userActions';

import { addToBreakfast, getDayLabels, logCarbs } from './journalSupport';

function seedDays(dayCount: number) {
  return (writer: Writer) =>
    listDates(getTrailingRange(TEST_DATE, dayCount)).forEach((date) => logCarbs(writer, date, 12));
}

async function openExport(seed?: (writer: Writer) => void) {
  const app = await renderApp({ seed });
  await press('Journal tab');
  await press('Export');
  return app;
}

/** Sends the CSV and returns its lines, the header first. */
async function sendCsv({ services }: TestApp) {
  await press('Send CSV');
  await advanceTime(100);
  const [file] = jest.mocked(services.exporter.sendCsv).mock.lastCall!;
  return file.contents.trimEnd().split('\r\n');
}

function getDates(lines: string[]) {
  return lines.slice(1).map((line) => line.split(',')[0]);
}

test('acceptance 9: exporting the last 7 days sends a CSV with the specified header', async () => {
  const app = await openExport(seedDays(1));

  const [header] = await sendCsv(app);

  expect(header).toBe('\uFEFFdate,meal,food,serving,quantity,carbs_g,fiber_g,net_carbs_g,kcal');
  expect(app.services.exporter.sendCsv).toHaveBeenCalledWith(
    expect.objectContaining({
      fileName: 'crumbtrail-2027-01-07-to-2027-01-13.csv',
      channel: 'mail',
    }),
  );
});

test('shares the file instead on request', async () => {
  const { services } = await openExport(seedDays(1));

  await press('Share or save instead');
  await advanceTime(100);

  expect(services.exporter.sendCsv).toHaveBeenCalledWith(
    expect.objectContaining({ channel: 'share' }),
  );
});

test('the last 7 of 8 logged days give 7 rows, today included', async () => {
  const app = await openExport(seedDays(8));

  expect(getDates(await sendCsv(app))).toEqual(listDates({ from: '2027-01-07', to: TEST_DATE }));
});

test('All includes the oldest entry and one dated in the future', async () => {
  const dates = ['2017-03-01', TEST_DATE, '2027-01-20'];
  const app = await openExport((writer) => dates.forEach((date) => logCarbs(writer, date, 12)));

  await press('All');

  expect(getDates(await sendCsv(app))).toEqual(dates);
});

test('a custom range includes both of its dates', async () => {
  const app = await openExport(seedDays(8));

  await pickDateOrTime(/^From, /, '2027-01-09');
  await pickDateOrTime(/^To, /, '2027-01-10');

  expect(screen.getByText('2 entries on 2 days')).toBeVisible();
  expect(getDates(await sendCsv(app))).toEqual(['2027-01-09', '2027-01-10']);
});

test.each([
  ['a reversed range', '2027-01-06', /^The From date is after the To date/],
  ['a range without entries', '2027-01-08', /^Nothing was logged on these dates/],
])('%s is explained and cannot be sent', async (_, lastDate, message) => {
  await openExport(seedDays(1));

  await pickDateOrTime(/^To, /, lastDate);

  expect(screen.getByText(message)).toBeVisible();
  expect(screen.getByLabelText('Send CSV')).toBeDisabled();
});

test('an empty diary says that there is nothing to export', async () => {
  await openExport();

  expect(screen.getByText('Nothing to export yet')).toBeVisible();
});

test('a double tap sends one file', async () => {
  const { services } = await openExport(seedDays(1));
  const button = screen.getByLabelText('Send CSV');

  fireEvent.press(button);
  fireEvent.press(button);
  await advanceTime(100);

  expect(services.exporter.sendCsv).toHaveBeenCalledTimes(1);
});

test('leaving the screen during an export opens no composer', async () => {
  const { services } = await openExport(seedDays(1));

  fireEvent.press(screen.getByLabelText('Send CSV'));
  await press('Back');
  await advanceTime(100);

  expect(services.exporter.sendCsv).not.toHaveBeenCalled();
});

test('a failed export shows an error and can be tried again', async () => {
  const app = await openExport(seedDays(1));
  jest.mocked(app.services.exporter.sendCsv).mockRejectedValueOnce(new Error('Disk is full'));

  await sendCsv(app);
  expect(screen.getByText(/^The export didn’t finish/)).toBeVisible();
  await sendCsv(app);

  expect(screen.queryByText(/^The export didn’t finish/)).toBeNull();
});

test('the PDF report covers the selected range', async () => {
  const { services } = await openExport(seedDays(8));

  await press(/^Report \(PDF\)/);
  await press('Send PDF');
  await advanceTime(100);

  const [file] = jest.mocked(services.exporter.sendPdf).mock.lastCall!;
  expect(file.fileName).toBe('crumbtrail-2027-01-07-to-2027-01-13.pdf');
  expect(file.html).toContain('Thursday, January 7, 2027');
  expect(file.html).not.toContain('January 6');
});

test('in Los Angeles at 20:00, the picker, entry, Journal and CSV show the same date', async () => {
  setTimeZone('America/Los_Angeles');
  const app = await renderApp({ now: `${TEST_DATE}T20:00` });
  await addToBreakfast('20');

  await pickDateOrTime(/Choose a date$/, '2027-01-08');
  expect(screen.getByLabelText('Friday, January 8. Choose a date')).toBeVisible();
  await addToBreakfast('12');
  await press('Journal tab');
  expect(getDayLabels()).toEqual([
    'Today, 1 entry, 20.0 g carbs, 20.0 g net',
    'Friday, Jan 8, 1 entry, 12.0 g carbs, 12.0 g net',
  ]);
  await press('Export');

  const expectedDates = ['2027-01-08', TEST_DATE];
  const entries = listEntries(app.db, { from: '2027-01-01', to: '2027-01-31' });
  expect(entries.map((entry) => entry.date)).toEqual(expectedDates);
  expect(getDates(await sendCsv(app))).toEqual(expectedDates);
});
