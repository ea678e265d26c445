import {
  calculateFrom,
  enterAmount,
  expectLabel,
  openCalculator,
  toggleLimitingMode,
} from '../stoichiometryActions';

beforeEach(() => openCalculator('H2 + O2 -> H2O'));

test('check 7: a mass gives the amounts of the other species', async () => {
  await calculateFrom('H2', '4');

  expectLabel('Moles of H2: 1.984 mol');
  expectLabel('Mass of O2: 31.74 g');
  expectLabel('Mass of H2O: 35.74 g');
});

test('check 8: one mole of a gas is 22.41 L at STP', async () => {
  await calculateFrom('O2', '1', 'mol');

  expectLabel('Volume of O2: 22.41 L');
});

test('check 9: the limiting reagent is marked and the excess is shown', async () => {
  toggleLimitingMode();
  await enterAmount('H2', '4');
  await calculateFrom('O2', '40');

  expectLabel(/^H2: Limiting/);
  expectLabel(/^O2: Excess, 8.256 g left over/);
});
