import { formatDate } from './formatDate';

test.each([
  [new Date(2027, 0, 1, 0, 5), '1 Jan 2027'],
  [new Date(2026, 11, 31, 23, 55), '31 Dec 2026'],
])('formats %s as its local date', (date, expectedText) => {
  expect(formatDate(date.toISOString())).toBe(expectedText);
});
