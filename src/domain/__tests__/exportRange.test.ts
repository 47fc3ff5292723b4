import { getTrailingRange } from '../dates';
import { getExportProblem } from '../exportRange';

test('a PDF covers 180 days', () => {
  expect(getExportProblem('pdf', getTrailingRange('2027-01-13', 180), 1)).toBeNull();
});

test('a PDF of 181 days is refused with the limit', () => {
  expect(getExportProblem('pdf', getTrailingRange('2027-01-13', 181), 1)).toMatch(/up to 180 days/);
});

test('a CSV has no limit', () => {
  expect(getExportProblem('csv', getTrailingRange('2027-01-13', 10_000), 1)).toBeNull();
});
