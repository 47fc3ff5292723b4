import * as fc from 'fast-check';
import { execFileSync } from 'node:child_process';

import { PROPERTY_OPTIONS } from '@dev/testing/propertyOptions';

import type { Entry } from '../diary';
import { createCsvFile, formatCsvRecords } from '../exportCsv';
import { createEntry } from './entryFixtures';

const PYTHON_READER = `
import csv, io, json, sys
file = io.TextIOWrapper(sys.stdin.buffer, encoding="utf-8-sig", newline="")
json.dump(list(csv.reader(file, strict=True)), sys.stdout)
`;

/** Exports `entries` and returns the records after the header, as Python's csv module reads them. */
function readBack(entries: Entry[]): string[][] {
  const input = createCsvFile([formatCsvRecords(entries)]);
  const output = execFileSync('python3', ['-c', PYTHON_READER], { input, encoding: 'utf8' });
  return JSON.parse(output).slice(1);
}

function readBackNames(names: string[]) {
  const entries = names.map((name, createdAt) => createEntry(name, { carbs: 1 }, { createdAt }));
  return readBack(entries).map((record) => record[2]!);
}

function createWeighedEntry(fields: Partial<Entry>): Entry {
  const entry = createEntry('Apple', { carbs: 13.8, fiber: 2.4, kcal: 52 }, fields);
  return { ...entry, foodSnapshot: { ...entry.foodSnapshot, basis: 'mass' } };
}

test('the file has a byte order mark, the header and CRLF line ends', () => {
  const entry = createWeighedEntry({ servingLabel: '1 medium', grams: 182, quantity: 2 });

  expect(createCsvFile([formatCsvRecords([entry])])).toBe(
    '\uFEFFdate,meal,food,serving,quantity,carbs_g,fiber_g,net_carbs_g,kcal\r\n' +
      '2027-01-13,Lunch,Apple,1 medium (182 g),2,50.2,8.7,41.5,189\r\n',
  );
});

test('a name with a comma and a quote, and a formula, each give nine columns of text', () => {
  const records = readBack([
    createEntry('Crème brûlée, 6" dish', { carbs: 30 }),
    createEntry('=1+1', { carbs: 2 }, { createdAt: 1 }),
  ]);

  expect(records).toEqual([
    ['2027-01-13', 'Lunch', 'Crème brûlée, 6" dish', '1 piece', '1', '30.0', '', '30.0', ''],
    ['2027-01-13', 'Lunch', "'=1+1", '1 piece', '1', '2.0', '', '2.0', ''],
  ]);
});

test('awkward names are read back unchanged', () => {
  const names = [
    '"',
    'a\r\nb',
    'a\nb',
    ' padded ',
    'a;b\tc',
    '寿司 🍣',
    'خبز',
    'back\\slash',
    "'n'",
  ];
  names.push('2% milk', '7UP', '1/2 & 1/2', 'Mayo', 'Jam');

  expect(readBackNames(names)).toEqual(names);
});

test('text that starts like a formula is guarded, also when it has several lines', () => {
  const names = ['=SUM(A1)', '+x', '-x', '@cmd', '\tx', '\rx', ' =x', '=A1\nsecond line'];

  expect(readBackNames(names)).toEqual(names.map((name) => `'${name}`));
});

test('any name is read back unchanged apart from a leading guard', () => {
  const unit = fc.oneof(fc.constantFrom(...'",\r\n=-@ 1/'), fc.string({ unit: 'grapheme' }));
  const names = fc.sample(fc.string({ unit, minLength: 1 }), PROPERTY_OPTIONS);

  const cells = readBackNames(names);

  expect(cells.map((cell, index) => (cell === `'${names[index]}` ? cell.slice(1) : cell))).toEqual(
    names,
  );
  expect(cells.filter((cell) => /^[=+\-@\t\r]/.test(cell))).toEqual([]);
});

test('a serving label that looks like a date, time or number is guarded', () => {
  const labels = ['1/2', '1 1/2', '3-4', 'May 5', '12:30', '007', '1e5', '50%'];
  const entries = labels.map((servingLabel, createdAt) =>
    createEntry('Pie', { carbs: 1 }, { servingLabel, createdAt }),
  );

  expect(readBack(entries).map((record) => record[3])).toEqual(labels.map((label) => `'${label}`));
});

test.each([
  [{ servingLabel: 'g', grams: 1, quantity: 225 }, ['1 g', '225']],
  [{ servingLabel: 'oz', grams: 28.35, quantity: 3.5 }, ['1 oz', '3.5']],
  [{ servingLabel: '100 g', grams: 100, quantity: 1.5 }, ['100 g', '1.5']],
  [{ servingLabel: '½ cup', grams: 55, quantity: 1 / 3 }, ['½ cup (55 g)', '0.333']],
])('the serving of %j is what the quantity multiplies', (portion, expected) => {
  expect(readBack([createWeighedEntry(portion)])[0]?.slice(3, 5)).toEqual(expected);
});

test.each([{ brand: 'Acme' }, { restaurant: 'Acme' }])('the food column includes %j', (vendor) => {
  const entry = createEntry('Fries', { carbs: 40 });

  const [record] = readBack([{ ...entry, foodSnapshot: { ...entry.foodSnapshot, ...vendor } }]);

  expect(record?.[2]).toBe('Fries (Acme)');
});

test('records are ordered by date, then by meal', () => {
  const records = readBack([
    createEntry('Third', { carbs: 1 }, { meal: 'dinner', createdAt: 1 }),
    createEntry('Second', { carbs: 1 }, { meal: 'breakfast', createdAt: 2 }),
    createEntry('First', { carbs: 1 }, { date: '2027-01-12', meal: 'snacks', createdAt: 3 }),
  ]);

  expect(records.map((record) => record[2])).toEqual(['First', 'Second', 'Third']);
});
