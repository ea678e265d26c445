import { insertAtSelection } from './insertAtSelection';

test.each([
  ['at the cursor', { start: 1, end: 1 }, { text: 'H2O', cursor: 2 }],
  ['over a selection', { start: 0, end: 1 }, { text: '2O', cursor: 1 }],
  ['over a selection made backwards', { start: 1, end: 0 }, { text: '2O', cursor: 1 }],
  ['at the end without a selection', null, { text: 'HO2', cursor: 3 }],
  [
    'at the end when the selection lies beyond it',
    { start: 9, end: 9 },
    { text: 'HO2', cursor: 3 },
  ],
])('inserts %s', (_, selection, expected) => {
  expect(insertAtSelection('HO', selection, '2')).toEqual(expected);
});
