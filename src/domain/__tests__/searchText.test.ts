import * as fc from 'fast-check';

import { PROPERTY_OPTIONS } from '@dev/testing/propertyOptions';

import { createQueryMatcher, createSearchTokens, splitWords, stemWord } from '../searchText';

function matchesLabel(query: string, label: string): boolean {
  return createQueryMatcher(query)(createSearchTokens(label));
}

test.each([
  ['breast chicken', 'Chicken breast'],
  ['chick brea', 'Chicken breast'],
  ['eggs', 'Egg'],
  ['blueberry', 'Blueberries'],
  ['jalapeno', 'Jalapeño'],
  ['CRÈME BRÛLÉE', 'Creme brulee'],
  ['mcdonald’s', "McDonald's Big Mac"],
  ['mcdonalds', "McDonald's Big Mac"],
  ['chickfila', 'Chick-fil-A Nuggets'],
  ['chick fil a', 'Chick-fil-A Nuggets'],
  ['m&m', "M & M's"],
  ['ben and jerrys', "Ben & Jerry's"],
  ['pf changs', "P.F. Chang's"],
  ['6" sub', '6 inch sub'],
  ['2 percent milk', '2% milk'],
  ['yoghurt', 'Greek yogurt'],
  ['oj', 'Orange juice'],
  ['hotdog', 'Hot dog'],
  ['almond milk', 'Almondmilk'],
  ['борщ', 'Борщ'],
  ['  ', 'Anything'],
])('%j matches %j', (query, label) => {
  expect(matchesLabel(query, label)).toBe(true);
});

test.each([
  ['apple pie', 'Apple'],
  ['apple', 'Pineapple'],
  ['1% milk', '2% milk'],
  ['*', 'Apple'],
])('%j does not match %j', (query, label) => {
  expect(matchesLabel(query, label)).toBe(false);
});

test.each([
  ['tomato', 'tomatoes'],
  ['peach', 'peaches'],
  ['cookie', 'cookies'],
  ['cheese', 'cheeses'],
  ['glass', 'glasses'],
  ['pie', 'pies'],
])('gives %s and %s one stem', (singular, plural) => {
  expect(stemWord(plural)).toBe(stemWord(singular));
});

test.each(['Strawberries', 'Mayonnaise', 'Meatloaf', 'Sweet potatoes', 'Turkey jerky'])(
  'matches %s at every keystroke',
  (label) => {
    const queries = [...label].map((_, index) => label.slice(0, index + 1));

    expect(queries.filter((query) => !matchesLabel(query, label))).toEqual([]);
  },
);

test('never puts query syntax or a marker token in a word', () => {
  fc.assert(
    fc.property(fc.string({ unit: 'binary' }), fc.string(), (unicodeText, asciiText) => {
      expect(splitWords(unicodeText + asciiText).join('')).not.toMatch(/["*_\s():^\0]/);
    }),
    PROPERTY_OPTIONS,
  );
});

test('matches every label that has a word against itself', () => {
  fc.assert(
    fc.property(fc.string({ maxLength: 40 }), (text) => {
      const label = `${text} food`;
      expect(matchesLabel(label, label)).toBe(true);
    }),
    PROPERTY_OPTIONS,
  );
});
