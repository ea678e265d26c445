export interface Ion {
  formula: string;
  charge: number;
}

/** Reads "name formula charge" entries. A name listed twice has two usual meanings. */
function parseIonTable(table: string): Map<string, Ion[]> {
  const ions = new Map<string, Ion[]>();
  for (const entry of table.split(',')) {
    const [name, formula, charge] = entry.trim().split(' ');
    ions.set(name, [...(ions.get(name) ?? []), { formula, charge: Number(charge) }]);
  }
  return ions;
}

/** Cations that are not written as an element's name. */
export const NAMED_CATIONS = parseIonTable(`
  ammonium NH4 1, phosphonium PH4 1, uranyl UO2 2, zirconyl ZrO 2, vanadyl VO 1, vanadyl VO 2,
  vanadyl VO 3, thionyl SO 2, sulfuryl SO2 2, pyrosulfuryl S2O5 2, phosphoryl PO 3,
  thiophosphoryl PS 3, nitrosyl NO 1, nitryl NO2 1, carbonyl CO 2, chloryl ClO2 1,
  perchloryl ClO3 1, bromyl BrO2 1, perbromyl BrO3 1, chromyl CrO2 2, ferrous Fe 2, ferric Fe 3,
  cuprous Cu 1, cupric Cu 2, stannous Sn 2, stannic Sn 4, plumbous Pb 2, plumbic Pb 4,
  mercurous Hg2 2, mercuric Hg 2, cobaltous Co 2, cobaltic Co 3, manganous Mn 2, manganic Mn 3,
  chromous Cr 2, chromic Cr 3, nickelous Ni 2, thallous Tl 1, thallic Tl 3, cerous Ce 3,
  ceric Ce 4, aurous Au 1, auric Au 3`);

/** A charge of 0 marks a ligand, or an anion whose compounds follow no valence rule. */
export const ANIONS = parseIonTable(`
  hydride H -1, fluoride F -1, chloride Cl -1, bromide Br -1, iodide I -1, oxide O -2,
  sulfide S -2, selenide Se -2, telluride Te -2, nitride N -3, phosphide P -3, arsenide As -3,
  antimonide Sb -3, boride B 0, carbide C 0, silicide Si 0, germanide Ge 0, stannide Sn 0,
  aluminide Al 0, carbonyl CO 0, hydroxide OH -1, peroxide O2 -2, superoxide O2 -1, azide N3 -1,
  amide NH2 -1, cyanide CN -1, cyanate OCN -1, thiocyanate SCN -1, fulminate CNO -1,
  cyanamide CN2 -2, carbonate CO3 -2, bicarbonate HCO3 -1, nitrate NO3 -1, nitrite NO2 -1,
  sulfate SO4 -2, bisulfate HSO4 -1, sulfite SO3 -2, bisulfite HSO3 -1, hydrosulfide HS -1,
  bifluoride HF2 -1, thiosulfate S2O3 -2, dithionate S2O6 -2, dithionite S2O4 -2,
  persulfate S2O8 -2, peroxydisulfate S2O8 -2, pyrosulfate S2O7 -2, metabisulfite S2O5 -2,
  sulfamate SO3NH2 -1, fluorosulfonate SO3F -1, selenate SeO4 -2, selenite SeO3 -2,
  tellurate TeO4 -2, tellurite TeO3 -2, phosphate PO4 -3, orthophosphate PO4 -3,
  pyrophosphate P2O7 -4, metaphosphate PO3 -1, trimetaphosphate P3O9 -3,
  tripolyphosphate P3O10 -5, hypophosphate P2O6 -4, hypophosphite H2PO2 -1, thiophosphate PO3S -3,
  arsenate AsO4 -3, metaarsenate AsO3 -1, arsenite AsO2 -1, arsenite AsO3 -3, antimonate SbO4 -3,
  antimonate SbO3 -1, thioantimonate SbS4 -3, hypochlorite ClO -1, chlorite ClO2 -1,
  chlorate ClO3 -1, perchlorate ClO4 -1, bromate BrO3 -1, perbromate BrO4 -1, iodate IO3 -1,
  periodate IO4 -1, borate BO3 -3, borate BO2 -1, metaborate BO2 -1, tetraborate B4O7 -2,
  hexaborate B6O11 -4, borohydride BH4 -1, cyanoborohydride BH3CN -1, fluoroborate BF4 -1,
  silicate SiO3 -2, silicate SiO4 -4, metasilicate SiO3 -2, orthosilicate SiO4 -4,
  disilicate Si2O5 -2, germanate GeO3 -2, germanate GeO4 -4, stannate SnO3 -2, stannate SnO4 -4,
  plumbate PbO4 -4, plumbate PbO3 -2, aluminate AlO2 -1, aluminate AlO3 -3, chromate CrO4 -2,
  dichromate Cr2O7 -2, chlorochromate CrO3Cl -1, chromite Cr2O4 -2, molybdate MoO4 -2,
  tungstate WO4 -2, manganate MnO4 -2, manganate Mn2O4 -1, permanganate MnO4 -1, perrhenate ReO4 -1,
  titanate TiO3 -2, titanate TiO4 -4, metatitanate TiO3 -2, orthotitanate TiO4 -4,
  zirconate ZrO3 -2, vanadate VO3 -1, vanadate VO4 -3, vanadate V2O7 -4, metavanadate VO3 -1,
  orthovanadate VO4 -3, niobate NbO3 -1, tantalate TaO3 -1, uranate U2O7 -2, uranate UO4 -2,
  ferrocyanide [Fe(CN)6] -4, ferricyanide [Fe(CN)6] -3, nitroferricyanide [Fe(CN)5NO] -2,
  fluorotantalate TaF7 -2, cyanoaurite [Au(CN)2] -1, formate HCOO -1, acetate CH3COO -1,
  trifluoroacetate CF3COO -1, benzoate C6H5COO -1, oxalate C2O4 -2, tartrate C4H4O6 -2,
  malate C4H4O5 -2, citrate C6H5O7 -3, lactate C3H5O3 -1, gluconate C6H11O7 -1, laurate C12H23O2 -1,
  palmitate C16H31O2 -1, stearate C18H35O2 -1, oleate C18H33O2 -1, ethoxide OC2H5 -1,
  acetylacetonate C5H7O2 -1, hexafluoroacetylacetonate C5HF6O2 -1`);

/** The central atom of a complex anion such as "hexafluorosilicate", with its oxidation state. */
export const COMPLEX_CENTERS = parseIonTable(`
  borate B 3, beryllate Be 2, aluminate Al 3, gallate Ga 3, silicate Si 4, germanate Ge 4,
  phosphate P 5, arsenate As 5, antimonate Sb 5, titanate Ti 4, zirconate Zr 4, tungstate W 6,
  ferrate Fe 2, ferrate Fe 3, cobaltate Co 3, osmate Os 4, iridate Ir 4, iridate Ir 3,
  palladate Pd 2, palladate Pd 4, platinate Pt 2, platinate Pt 4, aurate Au 3, zincate Zn 2,
  cadmate Cd 2, mercurate Hg 2`);

export const LIGANDS = parseIonTable(
  'fluoro F -1, chloro Cl -1, bromo Br -1, iodo I -1, cyano (CN) -1, thio S -2',
);
