import { Directory, File, Paths } from 'expo-file-system';
import { composeAsync, isAvailableAsync, MailComposerStatus } from 'expo-mail-composer';
import { printToFileAsync } from 'expo-print';
import { shareAsync } from 'expo-sharing';
import { Platform } from 'react-native';

import { deviceExporter } from '../deviceExporter';

// expo-file-system runs on the in-memory mock that its package ships.
jest.mock('expo-mail-composer', () => ({
  ...jest.requireActual('expo-mail-composer'),
  isAvailableAsync: jest.fn(),
  composeAsync: jest.fn(),
}));
jest.mock('expo-print', () => ({ printToFileAsync: jest.fn() }));
jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));

const DELIVERY = { subject: 'Carb diary', channel: 'mail' } as const;
const CSV = { ...DELIVERY, fileName: 'diary.csv', contents: 'food\r\nCrème\r\n' };
const PDF = { ...DELIVERY, fileName: 'diary.pdf', html: '<h1>Carb diary</h1>' };
const HOUR_MS = 60 * 60 * 1000;

const exportDirectory = new Directory(Paths.cache, 'exports');
const printedFile = new File(Paths.cache, 'printed.pdf');
let attachments: { name: string; text: string }[] = [];

beforeEach(() => {
  jest.restoreAllMocks();
  if (exportDirectory.exists) exportDirectory.delete();
  jest.mocked(shareAsync).mockReset();
  jest.mocked(isAvailableAsync).mockResolvedValue(true);
  jest
    .mocked(composeAsync)
    .mockReset()
    .mockImplementation(async (options) => {
      const files = options.attachments!.map((uri) => new File(uri));
      attachments = files.map((file) => ({ name: file.name, text: file.textSync() }));
      return { status: MailComposerStatus.CANCELLED };
    });
  jest.mocked(printToFileAsync).mockImplementation(async (options) => {
    printedFile.write(`PDF of ${options?.html}`);
    return { uri: printedFile.uri, numberOfPages: 1 };
  });
});

test('acceptance 9: the mail composer opens with the CSV attached', async () => {
  await deviceExporter.sendCsv(CSV);

  expect(composeAsync).toHaveBeenCalledWith(expect.objectContaining({ subject: CSV.subject }));
  expect(attachments).toEqual([{ name: 'diary.csv', text: CSV.contents }]);
});

test('cancelling the mail opens no share sheet', async () => {
  await deviceExporter.sendCsv(CSV);

  expect(shareAsync).not.toHaveBeenCalled();
});

test('the share channel opens the share sheet although mail is available', async () => {
  await deviceExporter.sendCsv({ ...CSV, channel: 'share' });

  expect(composeAsync).not.toHaveBeenCalled();
  expect(shareAsync).toHaveBeenCalledTimes(1);
});

test('without mail, the share sheet opens with the type of the file', async () => {
  jest.mocked(isAvailableAsync).mockResolvedValue(false);

  await deviceExporter.sendCsv(CSV);

  expect(composeAsync).not.toHaveBeenCalled();
  expect(shareAsync).toHaveBeenCalledWith(expect.stringMatching(/\/diary\.csv$/), {
    mimeType: 'text/csv',
    UTI: 'public.comma-separated-values-text',
    dialogTitle: CSV.subject,
  });
});

test('the share sheet opens when the mail composer fails', async () => {
  jest.mocked(composeAsync).mockRejectedValue(new Error('No activity found'));

  await deviceExporter.sendCsv(CSV);

  expect(shareAsync).toHaveBeenCalledTimes(1);
});

test('a failure of the share sheet rejects', async () => {
  jest.mocked(isAvailableAsync).mockResolvedValue(false);
  jest.mocked(shareAsync).mockRejectedValue(new Error('Sharing failed'));

  await expect(deviceExporter.sendCsv(CSV)).rejects.toThrow('Sharing failed');
});

test('the printed PDF is moved to the requested name and attached', async () => {
  await deviceExporter.sendPdf(PDF);

  expect(attachments).toEqual([{ name: 'diary.pdf', text: `PDF of ${PDF.html}` }]);
  expect(printedFile.exists).toBe(false);
});

test('a second PDF of the same name replaces the first', async () => {
  await deviceExporter.sendPdf(PDF);
  await deviceExporter.sendPdf({ ...PDF, html: 'new' });

  expect(attachments).toEqual([{ name: 'diary.pdf', text: 'PDF of new' }]);
});

test('only Android keeps the file, for the app that received it', async () => {
  await deviceExporter.sendCsv(CSV);

  expect(new File(exportDirectory, CSV.fileName).exists).toBe(Platform.OS === 'android');
});

test.each([
  [HOUR_MS, true],
  [HOUR_MS + 1, false],
])('an export leaves a file of age %d ms in the cache: %s', async (ageMs, expectedToExist) => {
  exportDirectory.create();
  const earlierFile = new File(exportDirectory, 'earlier.csv');
  earlierFile.write('food');
  jest.spyOn(Date, 'now').mockReturnValue(earlierFile.lastModified! + ageMs);

  await deviceExporter.sendCsv(CSV);

  expect(earlierFile.exists).toBe(expectedToExist);
});
