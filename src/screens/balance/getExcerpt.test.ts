import { getExcerpt } from './getExcerpt';

test('a formula at the edge of the context is kept whole', () => {
  const excerpt = getExcerpt('Ca(OH2 + HCl -> CaCl2 + H2O', { start: 2, end: 3 });

  expect(excerpt).toEqual({ before: 'Ca', marked: '(', after: 'OH2 + HCl -> CaCl2 …' });
});

test('distant text before the range is left out', () => {
  const excerpt = getExcerpt('KMnO4 + H2SO4 -> K2SO4 + MnSO4 + Xq', { start: 33, end: 35 });

  expect(excerpt).toEqual({ before: '… K2SO4 + MnSO4 + ', marked: 'Xq', after: '' });
});

test('a long range is marked only in part', () => {
  const excerpt = getExcerpt('X'.repeat(500), { start: 0, end: 500 });

  expect(excerpt.marked).toHaveLength(40);
});
