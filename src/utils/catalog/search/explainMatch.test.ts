import { findMatchedAlias, splitAtMatches } from './explainMatch';

const aceticAcid = { name: 'Acetic acid', synonyms: ['Ethanoic acid'], casNumber: '64-19-7' };

test.each([
  ['acet', null],
  ['eth', 'Ethanoic acid'],
  ['64-19', 'CAS 64-19-7'],
  ['CH3COOH', null],
])('the alias that explains the query %s is %s', (query, expected) => {
  expect(findMatchedAlias(aceticAcid, query)).toBe(expected);
});

test.each([
  ['Ethyl methyl ether', 'eth', ['Eth', 'eth']],
  ['Dichloro\u200bdifluoro\u200bmethane', 'chlorodi', ['chloro\u200bdi']],
  ['Chlorobenzene', 'benzene', ['benzene']],
  ['Copper(II) sulfate', 'sulf (copper', ['Copper', 'sulf']],
])('highlights in %s the words of %s', (text, query, expected) => {
  const matches = splitAtMatches(text, query).filter(segment => segment.isMatch);

  expect(matches.map(segment => segment.text)).toEqual(expected);
});
