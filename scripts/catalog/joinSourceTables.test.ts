import { loadCatalog } from '../../src/api/catalog/loadCatalog';
import { createCrcRow, createIdentity } from './createTestRows';
import { joinSourceTables } from './joinSourceTables';

function join(rowsByTable) {
  const tables = Object.entries({ identity: {}, teaching: {}, ...rowsByTable }).map(
    ([name, rows]) => [name, new Map(Object.entries(rows))],
  );
  const records = joinSourceTables(Object.fromEntries(tables), loadCatalog().elements);
  return Object.fromEntries(records.map(record => [record.casNumber, record]));
}

test("a racemate's row joins the structure of the same name", () => {
  const records = join({
    crcOrganic: { retired: createCrcRow('2-Octanol, (±)-') },
    identity: { current: createIdentity('C8H18O', 'CCCCCCC(C)O', ['2-octanol']) },
  });
  expect(records.current.crcOrganic.name).toBe('2-Octanol, (±)-');
  expect(records.retired).toBeUndefined();
});

test("a cis isomer borrows the trans isomer's formula but not its names", () => {
  const records = join({
    crcOrganic: { cis: createCrcRow('cis-2-Undecene'), trans: createCrcRow('trans-2-Undecene') },
    identity: { trans: createIdentity('C11H22', '', ['(e)-undec-2-ene']) },
  });
  expect(records.cis.identity).toMatchObject({ hillFormula: 'C11H22', names: [] });
});

test('a structure that no property table lists is joined only if it is a salt', () => {
  const records = join({
    identity: {
      salt: createIdentity('K2O3S', '', ['potassium sulfite']),
      ester: createIdentity('C36H70O2', '', ['oleyl isostearate']),
    },
  });
  expect([records.salt?.casNumber, records.ester]).toEqual(['salt', undefined]);
});
