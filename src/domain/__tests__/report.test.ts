import type { Entry } from '../diary';
import type { GoalRecord } from '../goals';
import { createReportHtml } from '../report';
import { createEntry } from './entryFixtures';

const RANGE = { from: '2027-01-07', to: '2027-01-13' };

function renderReport(entries: Entry[], goalRecords: GoalRecord[] = []) {
  return createReportHtml({ entries, goalRecords, headline: 'carbs' }, RANGE, 'metric');
}

function getText(markup: string) {
  return markup.replace(/<[^>]*>/g, ' ').replace(/\s+/g, ' ');
}

const ENTRIES = [
  createEntry('Rice', { carbs: 20, fiber: 0, kcal: 90 }, { date: '2027-01-12' }),
  createEntry('Toast', { carbs: 24, fiber: 4, kcal: 130 }, { meal: 'breakfast', time: '07:45' }),
  createEntry('Jam', { carbs: 9 }, { meal: 'breakfast' }),
  createEntry('Soup', { carbs: 7, fiber: 2, kcal: 60 }),
];

test('the summary averages the logged days', () => {
  expect(getText(renderReport(ENTRIES))).toContain(
    '30.0 g Average carbs a day 27.0 g Average net carbs a day 2 of 7 Days logged',
  );
});

test('an entry shows its time, food, portion and nutrients', () => {
  expect(getText(renderReport(ENTRIES))).toMatch(
    /7:45( AM)? Toast · 1 piece 24.0 g 4.0 g 20.0 g 130/,
  );
});

test('an unknown nutrient is a dash, and marks its totals as partial', () => {
  const text = getText(renderReport(ENTRIES));

  expect(text).toContain('Jam · 1 piece 9.0 g – 9.0 g –');
  expect(text).toContain('Day total 40.0 g 6.0+ g 34.0 g 190+');
});

test('a meal over its goal says by how much', () => {
  const goal = { effectiveDate: RANGE.from, scope: 'breakfast', carbs: 30, netCarbs: 0 } as const;

  expect(getText(renderReport(ENTRIES, [goal]))).toContain(
    'Breakfast · goal 30 g · 3.0 g over 33.0 g',
  );
});

test('markup in a name, brand or serving label stays text', () => {
  const text = '<img src=x>';
  const entry = createEntry(text, { carbs: 5 }, { servingLabel: text });

  const markup = renderReport([{ ...entry, foodSnapshot: { ...entry.foodSnapshot, brand: text } }]);

  expect(markup).not.toContain('<img');
  expect(markup).toContain('&#60;img src=x&#62;');
});
