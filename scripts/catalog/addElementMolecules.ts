import type { SourceRecord } from './sources/types';
import { roundToDecimals } from './units';

/** The reference solids of these elements consist of molecules, and are tabulated per atom. */
const ELEMENT_MOLECULES = [
  { casNumber: '12185-10-3', symbol: 'P', atomCount: 4 },
  { casNumber: '10544-50-0', symbol: 'S', atomCount: 8 },
];

/** Gives P4 and S8 their element's values. The element's gas row is the free atom's, so it is left out. */
export function addElementMolecules(records: SourceRecord[]): SourceRecord[] {
  return records.map(record => {
    const molecule = ELEMENT_MOLECULES.find(({ casNumber }) => casNumber === record.casNumber);
    const elementRecord =
      molecule && records.find(({ element }) => element?.symbol === molecule.symbol);
    const entropyPerAtom = elementRecord?.thermodynamics?.phases.solid?.entropyJPerMolK;
    if (!molecule || !elementRecord || !entropyPerAtom) {
      return record;
    }
    const solid = {
      formationEnthalpyKjPerMol: 0,
      entropyJPerMolK: roundToDecimals(entropyPerAtom * molecule.atomCount, 1),
    };
    return {
      ...record,
      element: elementRecord.element,
      thermodynamics: {
        name: record.casNumber,
        phases: { solid, ...record.thermodynamics?.phases },
      },
    };
  });
}
