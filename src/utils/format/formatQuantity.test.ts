import { formatQuantity, formatTypedQuantity, scaleForDisplay } from './formatQuantity';

test.each([
  [31.744, 'g', '31.74 g'],
  [0.002, 'g', '2.000 mg'],
  [52000, 'g', '52.00 kg'],
  [1.234e-9, 'g', '1.234 × 10⁻⁹ g'],
  [0.0025, 'mol', '2.500 mmol'],
  [0.03585, 'L', '35.85 mL'],
  [2.5e-5, 'L', '25.00 µL'],
  [22.414, 'L', '22.41 L'],
])('shows %p %s as %s', (value, baseUnit, expected) => {
  expect(formatQuantity(scaleForDisplay(value, baseUnit), 4)).toBe(expected);
});

test.each([
  [4, 'g', '4 g'],
  [-78.5, '°C', '−78.5 °C'],
  [88.3, '%', '88.3%'],
  [6.02e23, 'particles', '6.02 × 10²³ particles'],
])('shows the typed %p %s as %s', (value, unit, expected) => {
  expect(formatTypedQuantity({ value, unit })).toBe(expected);
});
