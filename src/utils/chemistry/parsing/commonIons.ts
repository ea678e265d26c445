import { getHillFormula } from '../getHillFormula';
import type { AtomCounts } from '../types';
import type { Formula } from './types';

const POLYATOMIC_IONS_BY_CHARGE: [number, string][] = [
  [
    1,
    'NH4 H3O PH4 NO NO2 VO2 UO2 NpO2 PuO2 BiO SbO N2H5 NH3OH CH3NH3 H2 H3 N2 O2 ' +
      'AgNH3NH3 AlOHOH FeOHOH FeSCNSCN',
  ],
  [2, 'Hg2 VO UO2 NpO2 PuO2 TiO ZrO FeSCN FeOH AlOH'],
  [
    -1,
    'OH CN SCN OCN NO2 NO3 NH2 N3 O2 O3 HO2 HS HSO3 HSO4 HCO3 HCO2 HC2O4 CH3CO2 H2PO2 H2PO3 H2PO4 ' +
      'PO3 ClO ClO2 ClO3 ClO4 BrO BrO2 BrO3 BrO4 IO IO3 IO4 I3 Br3 HF2 MnO4 ReO4 TcO4 HCrO4 CrO2 ' +
      'AlO2 BO2 BiO3 VO3 BH4 BF4 PF6 AlH4 AlCl4 AuCl4 CuCl2 AgCl2',
  ],
  [
    -2,
    'O2 S2 C2 CO3 C2O4 SO3 SO4 S2O3 S2O4 S2O8 S4O6 SeO3 SeO4 HPO3 HPO4 CrO4 Cr2O7 MnO4 MoO4 WO4 ' +
      'FeO4 SiO3 SiF6 SnO2 SnO3 ZnO2 B4O7',
  ],
  [-3, 'PO3 PO4 AsO3 AsO4 BO3 VO4 AlF6 C6H5O7'],
  [-4, 'SiO4 P2O7'],
];

function getIonKey(atomCounts: AtomCounts, charge: number): string {
  return `${getHillFormula(atomCounts)} ${charge}`;
}

function countAtoms(flatFormula: string): AtomCounts {
  const atomCounts: AtomCounts = {};
  for (const [, symbol, count] of flatFormula.matchAll(/([A-Z][a-z]?)(\d*)/g)) {
    atomCounts[symbol] = (atomCounts[symbol] ?? 0) + Number(count || 1);
  }
  return atomCounts;
}

let polyatomicIonKeys: Set<string> | undefined;

export function isMonatomic({ atoms }: Formula): boolean {
  return atoms.length === 1 && atoms[0].count === 1;
}

/** True for a listed polyatomic ion, or an atom in one of its element's main oxidation states. */
export function isCommonIon(ion: Formula): boolean {
  if (isMonatomic(ion)) {
    return ion.atoms[0].type.element.oxidationStates.includes(ion.charge);
  }
  polyatomicIonKeys ??= new Set(
    POLYATOMIC_IONS_BY_CHARGE.flatMap(([charge, formulas]) =>
      formulas.split(' ').map(formula => getIonKey(countAtoms(formula), charge)),
    ),
  );
  return polyatomicIonKeys.has(getIonKey(ion.atomCounts, ion.charge));
}
