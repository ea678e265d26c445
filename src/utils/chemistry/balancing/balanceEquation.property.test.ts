import fc from 'fast-check';
import { loadCatalog } from '../../../api/catalog/loadCatalog';
import { formatEquation } from '../../format/formatEquation';
import { formatEquationError } from '../../format/formatEquationError';
import { typesetFormula } from '../../format/typesetFormula';
import { previewEquation } from '../previewEquation';
import { balanceEquation } from './balanceEquation';

const catalog = loadCatalog();
const RUN_OPTIONS = { seed: 20270110, numRuns: 150 };
const SOLVER_ERROR_KINDS = ['unbalanceable', 'multiple_solutions', 'non_participating_species'];

const joinTexts = texts => texts.join('');
const count = fc.constantFrom('', '', '2', '3', '12', '0.25');
const atom = fc.tuple(fc.constantFrom('H', 'O', 'C', 'Fe'), count).map(joinTexts);
const atoms = fc.array(atom, { minLength: 1, maxLength: 3 }).map(joinTexts);
const formula = fc
  .tuple(
    atoms,
    fc.oneof(
      fc.constant(''),
      atoms.map(text => `(${text})2`),
      fc.constantFrom('·5H2O', '·1/2H2O'),
    ),
    fc.constantFrom('', '', '', '^+', '^2-'),
    fc.constantFrom('', '', '(aq)', '(s, graphite)', '↑'),
  )
  .map(joinTexts);
const side = fc.array(formula, { minLength: 1, maxLength: 4 }).map(terms => terms.join(' + '));
const randomEquation = fc.tuple(side, side).map(sides => sides.join(' -> '));

/** A formula falling apart into its elements and electrons, which always has one balance. */
const solvableEquation = formula.map(text => {
  const elements = ['H', 'O', 'C', 'Fe'].filter(symbol => text.includes(symbol));
  const reactants = [text, ...(text.includes('^+') ? ['e^-'] : [])];
  const products = [
    ...elements.map(symbol => `${symbol}2`),
    ...(text.includes('^2-') ? ['e'] : []),
  ];
  return `${reactants.join(' + ')} -> ${products.join(' + ')}`;
});
const wellFormedEquation = fc.oneof(solvableEquation, randomEquation);

const fragment = fc.oneof(
  fc.constantFrom(...'HOCoenSsl0123+-=>^.,·*()[]{} /_?₂²⁺⁻½→↑Δ\u200B'),
  fc.constantFrom(' + ', ' -> ', '(aq)', '(S)', 'H2O', 'water', 'heat', '(II)'),
  fc.string({ unit: 'binary', maxLength: 1 }),
);
const damagedEquation = fc
  .tuple(
    fc.oneof(
      wellFormedEquation,
      wellFormedEquation.map(text => text.toLowerCase()),
    ),
    fc.array(fc.tuple(fc.nat(60), fc.nat(2), fragment), { maxLength: 3 }),
  )
  .map(([text, edits]) =>
    edits.reduce(
      (edited, [index, length, insert]) =>
        edited.slice(0, index) + insert + edited.slice(index + length),
      text,
    ),
  );
const anyText = fc.oneof(damagedEquation, fc.array(fragment, { size: 'medium' }).map(joinTexts));

function assertForBalanced(arbitrary, checkEquation) {
  fc.assert(
    fc.property(arbitrary, inputText => {
      const result = balanceEquation(inputText, catalog);
      fc.pre(result.ok);
      checkEquation(result.equation);
    }),
    RUN_OPTIONS,
  );
}

function assertForErrors(checkError) {
  fc.assert(
    fc.property(anyText, inputText => {
      const result = balanceEquation(inputText, catalog);
      fc.pre(!result.ok);
      checkError(result.error, inputText);
    }),
    RUN_OPTIONS,
  );
}

function getGreatestCommonDivisor(left, right) {
  return right === 0 ? left : getGreatestCommonDivisor(right, left % right);
}

test('coefficients conserve every element and the charge', () => {
  assertForBalanced(wellFormedEquation, ({ species }) => {
    for (const label of ['H', 'O', 'C', 'Fe', 'charge']) {
      const amounts = species.map(
        ({ side, coefficient, atomCounts, charge }) =>
          (side === 'reactant' ? coefficient : -coefficient) *
          ({ ...atomCounts, charge }[label] ?? 0),
      );
      expect(Math.abs(amounts.reduce((sum, amount) => sum + amount))).toBe(0);
    }
  });
});

test('coefficients are positive and coprime', () => {
  assertForBalanced(wellFormedEquation, ({ species }) => {
    const coefficients = species.map(({ coefficient }) => coefficient);
    expect(Math.min(...coefficients)).toBeGreaterThan(0);
    expect(coefficients.reduce(getGreatestCommonDivisor)).toBe(1);
  });
});

test.each([
  ['plain', formatEquation],
  ['typeset', equation => typesetFormula(formatEquation(equation))],
])('the %s form balances again to the same equation', (_, format) => {
  assertForBalanced(fc.oneof(wellFormedEquation, damagedEquation), equation => {
    const species = equation.species.map(term => ({ ...term, namedSubstanceId: null }));
    expect(balanceEquation(format(equation), catalog).equation).toEqual({ ...equation, species });
  });
});

test('no text makes balancing or previewing throw', () => {
  fc.assert(
    fc.property(anyText, inputText => {
      expect(() => balanceEquation(inputText, catalog)).not.toThrow();
      expect(() => previewEquation(inputText, catalog)).not.toThrow();
    }),
    RUN_OPTIONS,
  );
});

test('every suggestion parses', () => {
  assertForErrors(({ suggestions }) => {
    for (const { inputText } of suggestions) {
      const result = balanceEquation(inputText, catalog);
      expect(['balanced', ...SOLVER_ERROR_KINDS]).toContain(
        result.ok ? 'balanced' : result.error.kind,
      );
    }
  });
});

test('every error range lies within the text as typed', () => {
  assertForErrors(({ range }, inputText) => {
    const { start, end } = range ?? { start: 0, end: 0 };
    expect(range === null || (start >= 0 && start < end && end <= inputText.length)).toBe(true);
  });
});

test('every error has a title and an explanation', () => {
  assertForErrors(error => {
    expect(formatEquationError(error)).toEqual({
      title: expect.stringMatching(/\S$/),
      explanation: expect.stringMatching(/\.$/),
    });
  });
});
