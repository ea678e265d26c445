import { loadCatalog } from '../../../api/catalog/loadCatalog';
import { balanceEquation } from '../balancing/balanceEquation';
import { parseFormula } from '../parsing/parseFormula';
import { computeReactionEnthalpy } from './computeReactionEnthalpy';

const catalog = loadCatalog();

function createSubstance(formula, stateAt25C, valuesByPhase) {
  const thermochemistry = Object.fromEntries(
    Object.entries(valuesByPhase).map(([phase, [formationEnthalpyKjPerMol, entropyJPerMolK]]) => [
      phase,
      { formationEnthalpyKjPerMol, entropyJPerMolK },
    ]),
  );
  const { molarMass } = parseFormula(formula, catalog).formula;
  return { formula, molarMass, stateAt25C, thermochemistry };
}

// Values from the CRC table of standard thermodynamic properties.
const SUBSTANCES = {
  CH4: createSubstance('CH4', 'gas', { gas: [-74.6, 186.3] }),
  O2: createSubstance('O2', 'gas', { gas: [0, 205.2] }),
  CO2: createSubstance('CO2', 'gas', { gas: [-393.5, 213.8] }),
  H2O: createSubstance('H2O', 'liquid', { liquid: [-285.8, 70], gas: [-241.8, 188.8] }),
  S: createSubstance('S', 'solid', { solid: [0, 32.1], gas: [277.2, 167.8] }),
  SO2: createSubstance('SO2', 'gas', { gas: [-296.8, 248.2] }),
};

function computeFor(inputText, substanceOverrides = {}) {
  const substances = { ...SUBSTANCES, ...substanceOverrides };
  return computeReactionEnthalpy(
    balanceEquation(inputText, catalog).equation.species.map(species => ({
      ...species,
      substance: substances[species.formula] ?? null,
    })),
  );
}

test('uses the state at 25 °C when no state is typed', () => {
  const result = computeFor('CH4 + O2 -> CO2 + H2O');
  expect(result.enthalpyKj).toBe(-890.5);
  expect(result.species.map(({ phase }) => phase)).toEqual(['gas', 'gas', 'gas', 'liquid']);
});

test('uses the typed state', () => {
  expect(computeFor('CH4 + O2 -> CO2 + H2O(g)').enthalpyKj).toBe(-802.5);
});

test('derives the Gibbs energy from the enthalpy and the entropy', () => {
  const result = computeFor('CH4 + O2 -> CO2 + H2O');
  expect(result.entropyJPerK).toBe(-242.9);
  expect(result.gibbsEnergyKj).toBeCloseTo(-818.1, 1);
});

test('gives the enthalpy alone when an entropy is missing', () => {
  const CH4 = createSubstance('CH4', 'gas', { gas: [-74.6, null] });
  expect(computeFor('CH4 + O2 -> CO2 + H2O', { CH4 })).toMatchObject({
    enthalpyKj: -890.5,
    entropyJPerK: null,
    gibbsEnergyKj: null,
  });
});

test('scales the values of a solid to the typed formula unit', () => {
  const perRing = computeFor('S8 + O2 -> SO2', { S8: SUBSTANCES.S });
  expect(perRing.entropyJPerK).toBeCloseTo(8 * computeFor('S + O2 -> SO2').entropyJPerK);
});

test.each([
  ['S8(g) + O2 -> SO2', { S8: SUBSTANCES.S }],
  ['O + S -> SO2', { O: SUBSTANCES.O2 }],
])('does not scale the values of a gas in %s', (inputText, substanceOverrides) => {
  expect(computeFor(inputText, substanceOverrides).missingSpecies).toMatchObject([
    { speciesIndex: 0 },
  ]);
});

test('does not give an aqueous species the value of the pure substance', () => {
  expect(computeFor('CH4 + O2 -> CO2(aq) + H2O').missingSpecies).toEqual([
    { speciesIndex: 2, reason: 'aqueous' },
  ]);
});

test('does not give an ion the value of the neutral substance', () => {
  expect(computeFor('S + e- -> S^2-', { 'S^2-': SUBSTANCES.S }).missingSpecies).toEqual([
    { speciesIndex: 1, reason: 'ion' },
    { speciesIndex: 2, reason: 'ion' },
  ]);
});

test('reports an unidentified species', () => {
  expect(computeFor('C4H10 + O2 -> CO2 + H2O').missingSpecies).toEqual([
    { speciesIndex: 0, reason: 'unidentified' },
  ]);
});

test('lists the phases with data when the typed phase has none', () => {
  expect(computeFor('CH4 + O2 -> CO2 + H2O(s)').missingSpecies).toEqual([
    {
      speciesIndex: 3,
      reason: 'no_data_for_phase',
      phase: 'solid',
      availablePhases: ['liquid', 'gas'],
    },
  ]);
});

test('does not guess a phase when the state at 25 °C is unknown', () => {
  const CH4 = { ...SUBSTANCES.CH4, stateAt25C: 'unknown' };
  expect(computeFor('CH4 + O2 -> CO2 + H2O', { CH4 }).missingSpecies).toEqual([
    { speciesIndex: 0, reason: 'unknown_state' },
  ]);
});

test('reports a substance without thermochemical data', () => {
  const CH4 = { ...SUBSTANCES.CH4, thermochemistry: {} };
  expect(computeFor('CH4 + O2 -> CO2 + H2O', { CH4 }).missingSpecies).toEqual([
    { speciesIndex: 0, reason: 'no_data' },
  ]);
});
