import type { DataSource, Phase, PhysicalState } from '../../../src/utils/catalog/types';

/** Holds no number: a correction selects, removes or qualifies a value that a source gives. */
export interface PropertyCorrection {
  /** The source to take the value from, or null to leave it out. */
  meltingPointSource?: DataSource | null;
  boilingPointSource?: DataSource | null;
  hasWrongDensity?: boolean;
  wrongThermochemistryPhase?: Phase;
  state?: PhysicalState;
  sublimes?: boolean;
  decomposesOn?: 'melting' | 'boiling';
}

interface CorrectionGroup {
  reason: string;
  correction: PropertyCorrection;
  /** Display names, separated by semicolons. */
  names: string;
}

const CORRECTION_GROUPS: CorrectionGroup[] = [
  {
    reason: 'Exists only in solution',
    correction: { state: 'aqueous', meltingPointSource: null, hasWrongDensity: true },
    names: `Carbonic acid; Sulfurous acid; Nitrous acid; Hypochlorous acid; Chlorous acid;
      Chloric acid; Ammonium hydroxide; Calcium hydrogen carbonate; Calcium hydrogen sulfite;
      Magnesium hydrogen carbonate; Chromic acid; Hypobromous acid; Bromic acid;
      Hexafluorosilicic acid; Permanganic acid; Dichromic acid; Arsenous acid;
      Tetrafluoroboric acid; Cadmium tetrafluoroborate`,
  },
  {
    reason:
      'Decomposes or loses its water first; a listed melting point is that of the residue or was measured under pressure',
    correction: {
      decomposesOn: 'melting',
      meltingPointSource: null,
      boilingPointSource: null,
      state: 'solid',
    },
    names: `Sodium hydrogen carbonate; Potassium hydrogen carbonate; Ammonium hydrogen carbonate;
      Calcium carbonate; Magnesium carbonate; Barium carbonate; Zinc carbonate; Copper(II) carbonate;
      Copper(II) carbonate hydroxide; Ammonium carbonate; Calcium hydroxide; Magnesium hydroxide;
      Aluminium hydroxide; Zinc hydroxide; Copper(II) hydroxide; Iron(II) hydroxide;
      Iron(III) hydroxide; Copper(II) sulfate; Iron(II) sulfate; Iron(III) sulfate; Zinc sulfate;
      Nickel(II) sulfate; Aluminium sulfate; Ammonium sulfate; Ammonium persulfate;
      Ammonium dichromate; Potassium permanganate; Manganese(IV) oxide; Lead(IV) oxide;
      Lead(II,IV) oxide; Mercury(II) oxide; Silver oxide; Calcium hypochlorite; Calcium oxalate;
      Sodium azide; Sodium metabisulfite; Potassium ferricyanide; Potassium ferrocyanide;
      Lithium aluminium hydride; Potassium hydrogen phthalate; Copper(II) sulfate pentahydrate;
      Magnesium sulfate heptahydrate; Iron(II) sulfate heptahydrate; Calcium sulfate dihydrate;
      Calcium sulfate hemihydrate; Barium chloride dihydrate; Magnesium chloride hexahydrate;
      Ammonium iron(II) sulfate hexahydrate; Glycine; Tyrosine; Arginine; Isoleucine;
      Aspartic acid; Methylene blue; Ninhydrin; Methyl orange; Sodium citrate;
      Sodium methoxide; Cisplatin; Indigo; Crystal violet; Thymol blue; Congo red`,
  },
  {
    reason: 'Decomposes at its listed melting point',
    correction: { decomposesOn: 'melting', boilingPointSource: null },
    names: `Sucrose; Fructose; Lactose; Ascorbic acid; Malonic acid; Lead(II) nitrate;
      Potassium perchlorate; Sodium peroxide; Sodium hydride; Ethylenediaminetetraacetic acid;
      Alanine; Valine; Leucine; Serine; Threonine; Cysteine; Methionine; Proline; Phenylalanine;
      Tryptophan; Glutamic acid; Asparagine; Glutamine; Lysine; Histidine; Adenine; Guanine;
      Adrenaline; Adenosine triphosphate; Benzoyl peroxide`,
  },
  {
    reason:
      'Decomposes before it boils; a listed boiling point is extrapolated or for a reduced pressure',
    correction: { decomposesOn: 'boiling', boilingPointSource: null },
    names: `Phosphoric acid; Phosphorous acid; Hydroxylamine; Glycolic acid; Succinic acid;
      Trinitrotoluene; Nitroglycerin; Picric acid; Citric acid; Urea; Glucose; Aspirin;
      Silver nitrate; Potassium nitrate; Sodium nitrate; Sodium nitrite; Ammonium nitrate;
      Potassium chlorate; Sodium chlorate; Potassium dichromate; Chromium(VI) oxide;
      O-Ethyl dithiocarbonate`,
  },
  {
    reason: 'A gas whose solid sublimes at 1 atm; a listed melting point is the triple point',
    correction: { sublimes: true, state: 'gas', boilingPointSource: 'wikidata' },
    names: 'Carbon dioxide; Acetylene; Sulfur hexafluoride',
  },
  {
    reason: 'A solid that sublimes at 1 atm; a listed melting point was measured under pressure',
    correction: { sublimes: true, state: 'solid', boilingPointSource: null },
    names: `Ammonium chloride; Aluminium chloride; Phosphorus pentachloride; Uranium hexafluoride;
      Dinitrogen pentoxide; Mercury(I) chloride; Mercury(II) sulfide; Buckminsterfullerene;
      Tetraphosphorus decoxide; Terephthalic acid; Fumaric acid; Phosphonium iodide`,
  },
  {
    reason: 'The handbook has no melting point for this form, or the other sources list a hydrate',
    correction: { meltingPointSource: 'wikidata' },
    names: 'Silicon dioxide; Oxalic acid',
  },
  {
    reason: 'The handbook files the transitions of the equilibrium mixture under N2O4',
    correction: { meltingPointSource: 'wikidata', boilingPointSource: 'wikidata' },
    names: 'Nitrogen dioxide',
  },
  {
    reason: "The other sources repeat an older value or an enantiomer's",
    correction: { meltingPointSource: 'crc-organic' },
    names: '2-Butanol; Isobutanol; Chlorodifluoromethane',
  },
  {
    reason: 'The listed melting point belongs to another form or is misprinted',
    correction: { meltingPointSource: null, state: 'solid' },
    names: `Maltose; Cytosine; Monosodium glutamate; Iron(III) fluoride; Ammonium stearate;
      Ammonium palmitate; Phosphonium iodide`,
  },
  {
    reason: "The only listed melting point is misfiled: mostly the boiling point or a derivative's",
    correction: { meltingPointSource: null, state: 'unknown' },
    names: `2-Methylbutyraldehyde; 1,2-Epoxyhexane; 1-Methylcyclopropene; 7-Methylbenzofuran;
      2-Isopropylcyclohexanone; trans-2-Methyl-1,3-pentadiene; Cyclohexanecarboxaldehyde;
      4-Benzylmorpholine; Carvone`,
  },
  {
    reason: 'The handbook lists the hemihydrate under this CAS number',
    correction: { meltingPointSource: null, hasWrongDensity: true, state: 'solid' },
    names: 'Arsenic acid',
  },
  {
    reason: 'Stable only when cold, so the listed form does not exist at 25 °C',
    correction: { state: 'unknown', hasWrongDensity: true },
    names:
      'Dinitrogen trioxide; Phosphonium chloride; Chromium(IV) chloride; Hydrogen chloride dihydrate',
  },
  {
    reason: 'The listed density is misprinted or belongs to another crystal form',
    correction: { hasWrongDensity: true },
    names: 'Propanal; Glycine; Mercury(II) sulfide; Phthalic acid',
  },
  {
    reason: "The solid's formation enthalpy has the wrong sign",
    correction: { wrongThermochemistryPhase: 'solid' },
    names: 'Iodoform',
  },
  {
    reason: "The solid's formation enthalpy is filed under the gas",
    correction: { wrongThermochemistryPhase: 'gas' },
    names: 'Sodium oxalate',
  },
  {
    reason: "The liquid's formation enthalpy is too far below the gas's",
    correction: { wrongThermochemistryPhase: 'liquid' },
    names: 'Ethylene carbonate',
  },
];

/** By display name. A substance in several groups gets all of their corrections. */
export const PROPERTY_CORRECTIONS = new Map<string, PropertyCorrection>();
for (const { correction, names } of CORRECTION_GROUPS) {
  for (const name of names.split(/;\s+/)) {
    PROPERTY_CORRECTIONS.set(name, { ...PROPERTY_CORRECTIONS.get(name), ...correction });
  }
}
