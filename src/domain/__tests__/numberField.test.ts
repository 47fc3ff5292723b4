import { createNumberField, createOptionalNumberField } from '../numberField';

const RANGE = { min: 0, max: 500 };

test('parses text as people type it', () => {
  expect(createNumberField(RANGE).parse(' 1,5 ')).toBe(1.5);
});

test.each([
  ['', 'Enter a number.'],
  ['501', 'Enter a number from 0 to 500.'],
])('rejects "%s" with the message of the parser', (text, message) => {
  expect(createNumberField(RANGE).safeParse(text).error?.issues).toMatchObject([{ message }]);
});

test.each([
  ['  ', null],
  ['0', 0],
])('an optional field parses "%s" as %s', (text, expected) => {
  expect(createOptionalNumberField(RANGE).parse(text)).toBe(expected);
});
