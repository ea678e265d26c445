import { formatDilution } from './formatDilution';

test('a divisor in scientific notation is bracketed', () => {
  const dilution = {
    stockConcentration: 1e-3,
    stockVolume: 1e-3,
    finalConcentration: 2e-5,
    finalVolume: 0.05,
  };
  const unknown = { name: 'finalVolume', unit: 'mL' };

  const { steps } = formatDilution({ dilution, dilutionFactor: 50, unknown }, 4);

  expect(steps[1].lines[0].text).toBe('V₂ = 0.001 mol/L × 0.001 L ÷ (2 × 10⁻⁵ mol/L)');
});
