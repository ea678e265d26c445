import { getPhaseRanges } from './getPhaseRanges';

const LIQUID = {
  stateAt25C: 'liquid',
  meltingPointC: 0,
  boilingPointC: 100,
  sublimes: false,
  decomposesOn: null,
};

test.each([
  ['both points', {}, ['solid', 'liquid', 'gas'], [0, 100]],
  ['no boiling point', { boilingPointC: null }, ['solid', 'liquid'], [0]],
  ['no melting point', { meltingPointC: null }, ['liquid', 'gas'], [100]],
  ['sublimation', { sublimes: true }, ['solid', 'gas'], [100]],
  ['decomposition on melting', { decomposesOn: 'melting' }, ['solid', 'decomposed'], [0]],
  [
    'decomposition on boiling',
    { decomposesOn: 'boiling' },
    ['solid', 'liquid', 'decomposed'],
    [0, 100],
  ],
])('gives the phases for %s', (_, changes, phases, transitionsC) => {
  expect(getPhaseRanges({ ...LIQUID, ...changes })).toEqual({ phases, transitionsC });
});

test.each([
  ['a solid without a melting point', { stateAt25C: 'solid', meltingPointC: null }],
  ['a gas without a boiling point', { stateAt25C: 'gas', boilingPointC: null }],
  ['sublimation at an unknown temperature', { sublimes: true, boilingPointC: null }],
  ['a substance known only in solution', { stateAt25C: 'aqueous' }],
])('gives none for %s', (_, changes) => {
  expect(getPhaseRanges({ ...LIQUID, ...changes })).toBeNull();
});
