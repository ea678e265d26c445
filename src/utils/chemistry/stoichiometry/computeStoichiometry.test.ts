import fc from 'fast-check';
import { loadCatalog } from '../../../api/catalog/loadCatalog';
import { balanceEquation } from '../balancing/balanceEquation';
import { computeStoichiometry } from './computeStoichiometry';

const WATER_SYNTHESIS = 'H2 + O2 -> H2O';
const NEUTRALIZATION = 'H2SO4 + KOH -> K2SO4 + H2O';

const createQuantity = (value, unit) => ({ value, unit });

/** rowOptions maps a formula to the fields of its row. */
function solveEquation(inputText, rowOptions, requestOptions = {}) {
  const { species } = balanceEquation(inputText, loadCatalog()).equation;
  const rows = species.map(item => ({ ...item, state: 'unknown', ...rowOptions[item.formula] }));
  return computeStoichiometry({ rows, molarVolumeLPerMol: 22.414, ...requestOptions });
}

describe('one known amount', () => {
  test.each([
    [31.998, 'g'],
    [31998, 'mg'],
    [0.031998, 'kg'],
    [1000, 'mmol'],
    [22.414, 'L'],
    [22414, 'mL'],
    [6.02214076e23, 'particles'],
  ])('%p %s of oxygen gives 2 mol of water', (value, unit) => {
    const { rows } = solveEquation(WATER_SYNTHESIS, {
      O2: { state: 'gas', amount: { value, unit } },
    });

    expect(rows[2].moles).toBeCloseTo(2, 9);
  });

  test('a liquid has the volume that its density gives', () => {
    const { rows } = solveEquation(WATER_SYNTHESIS, {
      H2O: { state: 'liquid', densityGPerMl: 0.5, amount: createQuantity(10, 'g') },
    });

    expect(rows[2].volumeL).toBeCloseTo(0.02, 9);
  });

  test('a solution has no volume from a density alone', () => {
    const { rows } = solveEquation(NEUTRALIZATION, {
      H2SO4: { state: 'aqueous', densityGPerMl: 1.83, amount: createQuantity(1, 'mol') },
    });

    expect(rows[0].volumeL).toBeNull();
  });
});

describe('limiting reagent', () => {
  test('is the reactant with the smallest moles per coefficient', () => {
    const { rows } = solveEquation(WATER_SYNTHESIS, {
      H2: { amount: createQuantity(3, 'mol') },
      O2: { amount: createQuantity(2, 'mol') },
    });

    expect(rows.map(row => row.isLimiting)).toEqual([true, false, false]);
    expect(rows[1].leftoverAmounts.moles).toBeCloseTo(0.5, 9);
  });

  test.each([
    [1 + 1e-10, true],
    [1 + 1e-8, false],
  ])('with %p mol of oxygen to 2 of hydrogen, exact proportions is %p', (moles, expected) => {
    const result = solveEquation(WATER_SYNTHESIS, {
      H2: { amount: createQuantity(2, 'mol') },
      O2: { amount: createQuantity(moles, 'mol') },
    });

    expect(result.hasExactProportions).toBe(expected);
  });

  test('can be a reactant given in too few equivalents', () => {
    const { rows } = solveEquation(NEUTRALIZATION, {
      H2SO4: { amount: createQuantity(10, 'mmol') },
      KOH: { amount: createQuantity(1.5, 'equiv') },
    });

    expect(rows[1].isLimiting).toBe(true);
    expect(rows[2].moles).toBeCloseTo(0.0075, 9);
  });
});

describe('solutions and purity', () => {
  test('a titration gives the unknown concentration', () => {
    const { rows } = solveEquation(NEUTRALIZATION, {
      H2SO4: { state: 'aqueous', solutionVolume: createQuantity(25, 'mL') },
      KOH: { state: 'aqueous', concentrationMolPerL: 0.1, amount: createQuantity(40, 'mL') },
    });

    expect(rows[0].foundConcentrationMolPerL).toBeCloseTo(0.08, 9);
  });

  test('mass percent and density give the moles in a volume of solution', () => {
    const acid = { state: 'aqueous', purityPercent: 98, densityGPerMl: 1.84 };
    const { rows } = solveEquation(NEUTRALIZATION, {
      H2SO4: { ...acid, amount: createQuantity(1, 'L') },
    });

    expect(rows[0].moles).toBeCloseTo(18.39, 2);
  });

  test('an impure reactant needs a larger mass than reacts', () => {
    const { rows } = solveEquation(NEUTRALIZATION, {
      H2SO4: { amount: createQuantity(0.5, 'mol') },
      KOH: { purityPercent: 85 },
    });

    expect(rows[1].massG).toBeCloseTo(56.105, 2);
    expect(rows[1].suppliedAmounts.massG).toBeCloseTo(66.006, 2);
  });

  test('the mass of a sample gives its purity', () => {
    const { rows } = solveEquation(NEUTRALIZATION, {
      H2SO4: { amount: createQuantity(0.5, 'mol') },
      KOH: { sampleMass: createQuantity(0.1, 'kg') },
    });

    expect(rows[1].foundPurityPercent).toBeCloseTo(56.105, 2);
  });
});

describe('yield', () => {
  const eightyPercent = { expectedYieldPercent: 80 };

  test('percent yield counts only the pure part of what was isolated', () => {
    const { rows } = solveEquation(WATER_SYNTHESIS, {
      H2: { amount: createQuantity(1, 'mol') },
      H2O: { actualAmount: createQuantity(18.015, 'g'), purityPercent: 90 },
    });

    expect(rows[2].percentYield).toBeCloseTo(90, 6);
  });

  test('an expected yield scales up the reactants for a target', () => {
    const target = { H2O: { amount: createQuantity(2, 'mol') } };
    const { rows } = solveEquation(WATER_SYNTHESIS, target, eightyPercent);

    expect(rows[0].suppliedAmounts.moles).toBeCloseTo(2.5, 9);
    expect(rows[1].suppliedAmounts.moles).toBeCloseTo(1.25, 9);
  });

  test('an expected yield scales down the product of a known reactant', () => {
    const known = { H2: { amount: createQuantity(2, 'mol') } };
    const { rows } = solveEquation(WATER_SYNTHESIS, known, eightyPercent);

    expect(rows[2].expectedAmounts.moles).toBeCloseTo(1.6, 9);
  });

  test('isolating the target gives the expected yield', () => {
    const amount = createQuantity(2, 'mol');
    const target = { H2O: { amount, actualAmount: amount } };

    expect(solveEquation(WATER_SYNTHESIS, target, eightyPercent).rows[2].percentYield).toBe(80);
  });

  test('equivalents for a target refer to the blank reactant', () => {
    const rowOptions = {
      KOH: { amount: createQuantity(2.2, 'equiv') },
      K2SO4: { amount: createQuantity(1, 'mol') },
    };
    const { rows } = solveEquation(NEUTRALIZATION, rowOptions, eightyPercent);

    expect(rows[0].suppliedAmounts.moles).toBeCloseTo(1.25, 9);
    expect(rows[1].suppliedAmounts.moles).toBeCloseTo(2.75, 9);
  });
});

test.each([
  ['no_amount', {}],
  ['only_equivalents', { H2: { amount: createQuantity(1, 'equiv') } }],
  ['invalid_value', { H2: { amount: createQuantity(NaN, 'g') } }],
  ['invalid_value', { H2: { amount: createQuantity(0, 'g') } }],
  ['invalid_value', { H2: { amount: createQuantity(1, 'g'), purityPercent: 101 } }],
  ['no_volume_basis', { H2O: { amount: createQuantity(1, 'L') } }],
  ['mass_too_large', { O2: { amount: createQuantity(1e8, 'mol') } }],
  [
    'product_with_other_amounts',
    { H2: { amount: createQuantity(1, 'g') }, H2O: { amount: createQuantity(1, 'g') } },
  ],
])('reports %s for %j', (kind, rowOptions) => {
  expect(solveEquation(WATER_SYNTHESIS, rowOptions)).toMatchObject({ ok: false, error: { kind } });
});

describe('properties', () => {
  const equations = fc
    .constantFrom(
      WATER_SYNTHESIS,
      'C8H18 + O2 -> CO2 + H2O',
      'KMnO4 + HCl -> KCl + MnCl2 + H2O + Cl2',
      'CuSO4·5H2O -> CuSO4 + H2O',
    )
    .map(inputText => balanceEquation(inputText, loadCatalog()).equation.species);
  const values = fc.double({ min: 1e-3, max: 1e3, noNaN: true });
  const materials = fc.oneof(
    fc.record({ state: fc.constant('gas') }),
    fc.record({ state: fc.constant('liquid'), densityGPerMl: values }),
    fc.record({ state: fc.constant('aqueous'), concentrationMolPerL: values }),
  );
  const rowLists = fc
    .tuple(equations, fc.array(materials, { minLength: 6, maxLength: 6 }))
    .map(([species, options]) => species.map((item, index) => ({ ...item, ...options[index] })));

  function solveRows(rows, getAmount) {
    const filledRows = rows.map((row, index) => ({ ...row, amount: getAmount(row, index) }));
    return computeStoichiometry({ rows: filledRows, molarVolumeLPerMol: 24.789 }).rows;
  }

  test('the mass supplied equals the mass formed and left over', () => {
    const massLists = fc.array(values, { minLength: 2, maxLength: 2 });
    fc.assert(
      fc.property(rowLists, massLists, (rows, masses) => {
        const results = solveRows(rows, (row, index) =>
          row.side === 'reactant' ? createQuantity(masses[index], 'g') : undefined,
        );
        const sumMasses = getMass => results.reduce((total, row) => total + getMass(row), 0);

        const initialMass = sumMasses(row => row.suppliedAmounts?.massG ?? 0);
        const finalMass = sumMasses(row =>
          row.suppliedAmounts ? (row.leftoverAmounts?.massG ?? 0) : row.massG,
        );
        expect(finalMass / initialMass).toBeCloseTo(1, 8);
      }),
      { seed: 1 },
    );
  });

  test('any computed amount, entered as the known one, reproduces the others', () => {
    const measures = fc.constantFrom(['moles', 'mol'], ['massG', 'g'], ['volumeL', 'L']);
    fc.assert(
      fc.property(rowLists, values, fc.nat(), measures, (rows, mass, seed, [field, unit]) => {
        const knownIndex = seed % rows.length;
        const expected = solveRows(rows, (_, index) =>
          index === 0 ? createQuantity(mass, 'g') : undefined,
        );

        const actual = solveRows(rows, (_, index) =>
          index === knownIndex ? createQuantity(expected[index][field], unit) : undefined,
        );

        actual.forEach((row, index) => expect(row.moles / expected[index].moles).toBeCloseTo(1, 9));
      }),
      { seed: 1 },
    );
  });
});
