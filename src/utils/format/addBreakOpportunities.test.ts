import { addBreakOpportunities } from './addBreakOpportunities';

test.each([
  ['Ethylenediaminetetraacetic acid', 'Ethylene|diamine|tetraacetic acid'],
  ['Dichlorodifluoromethane', 'Dichloro|difluoro|methane'],
  ['Chlorobenzene', 'Chlorobenzene'],
])('%s may wrap as %s', (name, expected) => {
  expect(addBreakOpportunities(name).replaceAll('\u200b', '|')).toBe(expected);
});
