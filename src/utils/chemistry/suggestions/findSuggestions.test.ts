import { getBalanceError, getSuggestedTexts } from '../../../../test/equationHelpers';

test.each([
  ['c6h1206 + 02 = c02 + h20', 'C6H12O6 + O2 = CO2 + H2O'],
  ['H+ + 20H- -> H2O', 'H+ + 2OH- -> H2O'],
  ['H2 + O2 -> H2O(I)', 'H2 + O2 -> H2O(l)'],
  ['C(graphite) -> C(diamond)', 'C(s, graphite) -> C(s, diamond)'],
  ['Zn + HCI -> ZnCl2 + H2', 'Zn + HCl -> ZnCl2 + H2'],
  ['Co2 + H2O -> H2CO3', 'CO2 + H2O -> H2CO3'],
  ['CaCo3 -> CaO + Co2', 'CaCO3 -> CaO + CO2'],
  ['Ca(OH2 + HCl -> CaCl2 + H2O', 'Ca(OH)2 + HCl -> CaCl2 + H2O'],
  ['H2 O2 -> H2O', 'H2 + O2 -> H2O'],
  ['H 2 + O 2 → H 2 O', 'H2 + O2 → H2O'],
  ['H_2 + O_{2} -> H_2O', 'H2 + O2 -> H2O'],
  ['H2(g) O2(g) -> H2O(l)', 'H2(g) + O2(g) -> H2O(l)'],
  ['Ag+ Cl- -> AgCl', 'Ag+ + Cl- -> AgCl'],
  ['Fe0,95O + O2 -> Fe2O3', 'Fe0.95O + O2 -> Fe2O3'],
  ['H2O2 →(MnO2) H2O + O2', 'H2O2 → H2O + O2'],
  ['Na + + Cl - -> NaCl', 'Na+ + Cl- -> NaCl'],
  ['CuSO4-5H2O -> CuSO4 + H2O', 'CuSO4·5H2O -> CuSO4 + H2O'],
  ['hydrogen and oxygen gives water', 'hydrogen + oxygen → water'],
  ['hydrogen + oxygen -> watter', 'hydrogen + oxygen -> water'],
  ['CaCO3 --heat--> CaO + CO2', 'CaCO3 → CaO + CO2'],
  ['H2 + O2 -> H2O ΔH = -286 kJ', 'H2 + O2 -> H2O'],
  ['Fe(III) + e- -> Fe(II)', 'Fe^3+ + e- -> Fe^2+'],
])('corrects %s', (inputText, suggestedText) => {
  expect(getSuggestedTexts(inputText)).toEqual([suggestedText]);
});

test('completes an ionic skeleton in acidic and in basic solution', () => {
  expect(getBalanceError('MnO4^- + Fe^2+ -> Mn^2+ + Fe^3+').suggestions).toEqual([
    { kind: 'acidic_completion', inputText: 'MnO4^- + Fe^2+ + H^+ → Mn^2+ + Fe^3+ + H2O' },
    { kind: 'basic_completion', inputText: 'MnO4^- + Fe^2+ + H2O → Mn^2+ + Fe^3+ + OH^-' },
  ]);
});

test('completes a half-reaction with electrons', () => {
  expect(getSuggestedTexts('NO3^- + H^+ -> NO')).toEqual(['NO3^- + H^+ + e^- → NO + H2O']);
});

test('labels the added species when the skeleton has states', () => {
  expect(getSuggestedTexts('CH4(g) + O2(g) -> CO2(g)')).toEqual([
    'CH4(g) + O2(g) → CO2(g) + H2O(l)',
  ]);
});

test('removes a species whose coefficient is zero', () => {
  expect(getBalanceError('KClO3 + N2 -> KCl + O2').suggestions).toEqual([
    { kind: 'species_removed', inputText: 'KClO3 → KCl + O2' },
  ]);
});

test('moves a species whose coefficient is negative', () => {
  expect(getBalanceError('Cu^2+ -> Cu + e^-').suggestions).toEqual([
    { kind: 'species_moved', inputText: 'Cu^2+ + e^- → Cu' },
  ]);
});

test('offers the separate reactions, then the smallest balance of all species', () => {
  expect(getBalanceError('S + O2 -> SO2 + SO3').suggestions).toEqual([
    { kind: 'separate_reaction', inputText: 'S + O2 → SO2' },
    { kind: 'separate_reaction', inputText: 'S + O2 → SO3' },
    { kind: 'smallest_balance', inputText: '3S + 4O2 → SO2 + 2SO3' },
  ]);
});

test('offers the net reaction without a species that is on both sides', () => {
  expect(getSuggestedTexts('H2O2 + MnO2 -> H2O + O2 + MnO2')[0]).toBe('H2O2 → H2O + O2');
});

test.each([
  [
    'KMnO4 + H2O2 + H2SO4 -> K2SO4 + MnSO4 + O2 + H2O',
    '2KMnO4 + 5H2O2 + 3H2SO4 → K2SO4 + 2MnSO4 + 5O2 + 8H2O',
  ],
  ['Cr2O7^2- + H2O2 + H+ -> Cr^3+ + O2 + H2O', 'Cr2O7^2- + 3H2O2 + 8H^+ → 2Cr^3+ + 3O2 + 7H2O'],
  ['PbS + O3 -> PbSO4 + O2', 'PbS + 4O3 → PbSO4 + 4O2'],
])('first offers the textbook balance of %s', (inputText, expected) => {
  expect(getBalanceError(inputText).suggestions[0]).toEqual({
    kind: 'oxygen_release',
    inputText: expected,
  });
});

test('offers no balance by released oxygen when the peroxide is the oxidant', () => {
  const { suggestions } = getBalanceError('Fe^2+ + H2O2 + H+ -> Fe^3+ + H2O + O2');

  expect(suggestions.map(({ kind }) => kind)).not.toContain('oxygen_release');
});

test('finds the smallest balance when three reactions combine', () => {
  expect(getSuggestedTexts('N2 + O2 -> NO + NO2 + N2O').pop()).toBe('2N2 + 2O2 → NO + NO2 + N2O');
});

test('offers the first separate reactions of an equation with twelve species', () => {
  const alkanes = [2, 3, 4, 5, 6, 7, 8, 9, 10].map(count => `C${count}H${2 * count + 2}`);

  expect(getSuggestedTexts(`${alkanes.join(' + ')} + O2 -> CO2 + H2O`)[0]).toBe(
    'C2H6 + O2 → CO2 + H2O',
  );
});
