import { createGasConditions } from './gasConditions';

test.each([
  [0, '°C', 1, 'atm'],
  [273.15, 'K', 101.325, 'kPa'],
  [32, '°F', 1.01325, 'bar'],
  [0, '°C', 760, 'mmHg'],
  [0, '°C', 760, 'torr'],
])('%p %s and %p %s give 22.414 L/mol', (temperature, temperatureUnit, pressure, pressureUnit) => {
  const conditions = createGasConditions(
    { value: temperature, unit: temperatureUnit },
    { value: pressure, unit: pressureUnit },
  );

  expect(conditions.molarVolumeLPerMol).toBeCloseTo(22.414, 3);
});
