import { formatTemperature } from './formatTemperature';

test.each([
  [0, 'K', '273.15 K'],
  [100, 'F', '212 °F'],
  [-114.14, 'F', '−173.45 °F'],
  [-0.001, 'C', '0 °C'],
  [null, 'K', '—'],
])('formatTemperature writes %p °C in unit %s as %s', (celsius, unit, expected) => {
  expect(formatTemperature(celsius, unit)).toBe(expected);
});
