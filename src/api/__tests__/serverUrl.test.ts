import { parseProductionServerUrl } from '../serverUrl';

test.each([
  ['https://diary.example.com', 'https://diary.example.com'],
  [' https://example.com:8443/api/ ', 'https://example.com:8443/api'],
])('accepts "%s"', (value, expected) => {
  expect(parseProductionServerUrl(value)).toBe(expected);
});

test.each([
  undefined,
  '',
  'https://',
  'http://diary.example.com',
  'diary.example.com',
  'https://example.com?a=1',
])('refuses "%s"', (value) => {
  expect(parseProductionServerUrl(value)).toBeNull();
});
