import { readFileSync } from 'node:fs';
import path from 'node:path';
import { getBalanceError, getBalanceSuccess } from '../../../../test/equationHelpers';

// Model-written and model-labelled inputs, after the faults reported against other balancers.
const cases = readFileSync(
  path.join(__dirname, '../../../../test/fixtures/typed-forms.jsonl'),
  'utf8',
)
  .trim()
  .split('\n')
  .map(line => JSON.parse(line));

test.each(cases.filter(({ expected }) => expected.coefficients))(
  '$category: balances $input',
  ({ input, expected }) => {
    const { species } = getBalanceSuccess(input).equation;

    expect(species.map(({ coefficient }) => coefficient)).toEqual(expected.coefficients);
  },
);

test.each(cases.filter(({ expected }) => expected.error))(
  '$category: rejects $input',
  ({ input, expected }) => {
    expect(getBalanceError(input).kind).toBe(expected.error);
  },
);

test.each(cases.filter(({ expected }) => expected.has_suggestion))(
  '$category: suggests an equation that balances for $input',
  ({ input }) => {
    const [suggestion] = getBalanceError(input).suggestions;

    expect(getBalanceSuccess(suggestion.inputText).ok).toBe(true);
  },
);
