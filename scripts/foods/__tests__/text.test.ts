import * as fc from 'fast-check';

import { isMeasureUnit } from '@/domain/units';

import { createCategorizer } from '../categorize';
import { createLabelServing } from '../servings';
import { toTitleCase } from '../text/casing';
import { createProductName, includeBrand } from '../text/productName';
import { createServingLabel } from '../text/servingLabel';

test.each([
  ['PLUM GREEK YOGURT, PLUM', 'Plum Greek yogurt'],
  ['HILLFARM, BBQ SAUCE, SMOKY, SMOKY', 'BBQ sauce, smoky'],
  ['Hillfarm Oat Rings 1.2oz 96ct', 'Oat rings'],
  ['Plum Soda Cans, 12 fl oz, 8 Pack', 'Plum soda'],
  ['20G PROTEIN BAR', '20g protein bar'],
  ['2% MILK', '2% milk'],
  ['HILLFARM CEREAL', 'Hillfarm cereal'],
])('names the product %j %j', (description, name) => {
  expect(createProductName(description, ['hillfarm'])).toBe(name);
});

test('puts the brand before a name that says too little', () => {
  expect(includeBrand('Bars', 'Hillfarm')).toBe('Hillfarm bars');
});

test.each([
  ["O'MALLEY'S OF THE HILL", "O'Malley's of the Hill"],
  ['MCHILL BBQ', 'McHill BBQ'],
])('spells the brand %j as %j', (published, name) => {
  expect(toTitleCase(published)).toBe(name);
});

test.each([
  ['1 ONZ', '1 oz'],
  ['8 OZA', '8 fl oz'],
  ['0.25 CUP (30g)', '¼ cup'],
  ['1 1/2 cup', '1½ cups'],
  ['0.083 PIE', '1/12 pie'],
  ['18 PCS | ABOUT', '18 pieces'],
  ['About 14 chips (28g)', '14 chips'],
  ['1oz. (28g/About 13 Chips)', '1 oz (about 13 chips)'],
  ['3/4 cup (20g) (age 1-3 years)', '¾ cup (age 1-3 years)'],
  ['1 serving, 1/2 cup', '½ cup'],
  ['227 GRM', null],
  ['2-3 pieces', null],
  ['None', null],
  ['37', null],
])('labels the portion %j %j', (text, label) => {
  expect(createServingLabel(text)).toBe(label);
});

test('never writes a label that is a bare unit or too long', () => {
  const portions = fc
    .array(
      fc.constantFrom('1', '0.5', '1/0', 'ONZ', 'g', 'ml', 'cup', '(', ')', '|', ',', 'about'),
      { maxLength: 30 },
    )
    .map((words) => words.join(' '));
  fc.assert(
    fc.property(portions, (text) => {
      const label = createServingLabel(text) ?? '';
      expect(isMeasureUnit(label) || label.length > 60).toBe(false);
    }),
    { seed: 1, numRuns: 300 },
  );
});

test.each([
  ['1 oz', 28, 'mass', '1 oz'],
  ['8 oz', 240, 'volume', '8 fl oz'],
  ['8 fl oz', 2, 'mass', '1 serving'],
] as const)('shows the measure %j beside %d (%s) as %j', (label, size, basis, expectedLabel) => {
  expect(createLabelServing(label, size, basis).label).toBe(expectedLabel);
});

test.each([
  ['Apple pie', 'dessert'],
  ['Chicken sandwich with fries', 'sandwich'],
  ['Pizza slice chicken', 'pizza'],
  ['Root beer', 'drink'],
  ['Chocolate ice cream', 'frozenDessert'],
  ['The big one', 'meal'],
])('categorizes the menu item %j as %s', (name, category) => {
  expect(createCategorizer('cfd')('Any chain', name)).toBe(category);
});
