import type { Catalog } from '../catalog/types';
import { getSymbolTable, type SymbolTable } from './getSymbolTable';
import { splitIons, type IonPair } from './splitIons';
import type { BalancedEquation, Species } from './types';

export type ReactionType =
  | 'combustion'
  | 'synthesis'
  | 'decomposition'
  | 'single_replacement'
  | 'double_replacement'
  | 'neutralization'
  | 'half_reaction';

const COMBUSTION_PRODUCTS = ['CO2', 'H2O', 'CO', 'N2', 'SO2'];

function getSymbols({ atomCounts }: Species): string[] {
  return Object.keys(atomCounts);
}

function isElement(species: Species): boolean {
  return species.charge === 0 && getSymbols(species).length === 1;
}

function hasFormulas(species: Species[], formulas: string[]): boolean {
  return formulas.every(formula => species.some(term => term.formula === formula));
}

function sharesAnion(left: IonPair, right: IonPair): boolean {
  return left.anions.some(anion => right.anions.includes(anion));
}

function isCombustion(reactants: Species[], products: Species[]): boolean {
  return (
    reactants.length === 2 &&
    hasFormulas(reactants, ['O2']) &&
    hasFormulas(products, ['H2O']) &&
    (hasFormulas(products, ['CO2']) || hasFormulas(products, ['CO'])) &&
    products.every(({ formula }) => COMBUSTION_PRODUCTS.includes(formula))
  );
}

/** A + BC → AC + B, where A takes the place of the cation or of the anion. */
function isSingleReplacement(
  reactants: Species[],
  products: Species[],
  table: SymbolTable,
): boolean {
  const [entering, leaving] = [reactants, products].map(side => side.find(isElement));
  const [before, after] = [reactants, products].map(side => {
    const compound = side.find(species => !isElement(species));
    return compound && splitIons(compound, table);
  });
  if (!entering || !leaving || !before || !after) {
    return false;
  }
  const [enteringSymbol, leavingSymbol] = [entering, leaving].flatMap(getSymbols);
  return before.cation === after.cation
    ? before.anions.includes(leavingSymbol) && after.anions.includes(enteringSymbol)
    : before.cation === leavingSymbol &&
        after.cation === enteringSymbol &&
        sharesAnion(before, after);
}

/** AB + CD → AD + CB, which is a neutralization when an acid and a hydroxide give water. */
function classifyExchange(species: Species[], symbolTable: SymbolTable): ReactionType | null {
  const pairs = species.flatMap(term => splitIons(term, symbolTable) ?? []);
  const [first, second, ...products] = pairs;
  const isFormed = (cationSource: IonPair, anionSource: IonPair): boolean =>
    products.some(pair => pair.cation === cationSource.cation && sharesAnion(pair, anionSource));
  if (
    pairs.length < 4 ||
    first.cation === second.cation ||
    sharesAnion(first, second) ||
    !isFormed(first, second) ||
    !isFormed(second, first)
  ) {
    return null;
  }
  const hasHydroxide = [first, second].some(pair => pair.cation !== 'H' && pair.anions[0] === 'OH');
  const hasAcid = [first, second].some(pair => pair.cation === 'H');
  return hasAcid && hasHydroxide ? 'neutralization' : 'double_replacement';
}

function classifyIonicReaction(reactants: Species[], products: Species[]): ReactionType | null {
  const species = [...reactants, ...products];
  if (hasFormulas(species, ['e^-'])) {
    return 'half_reaction';
  }
  if (reactants.length !== 2) {
    return null;
  }
  const hasAcid = hasFormulas(reactants, ['H^+']) || hasFormulas(reactants, ['H3O^+']);
  if (hasAcid && hasFormulas(reactants, ['OH^-']) && products.length === 1) {
    return 'neutralization';
  }
  const isDisplacement =
    products.length === 2 &&
    species.every(term => getSymbols(term).length === 1) &&
    [reactants, products].every(side => side.filter(isElement).length === 1) &&
    new Set(species.filter(isElement).flatMap(getSymbols)).size === 2;
  return isDisplacement ? 'single_replacement' : null;
}

/** Returns null unless the equation certainly has one of the textbook patterns. */
export function classifyReaction(
  equation: BalancedEquation,
  catalog: Catalog,
): ReactionType | null {
  const { species, hasOtherBalances } = equation;
  const reactants = species.filter(({ side }) => side === 'reactant');
  const products = species.filter(({ side }) => side === 'product');
  if (species.some(({ charge }) => charge !== 0)) {
    return classifyIonicReaction(reactants, products);
  }
  if (isCombustion(reactants, products)) {
    return 'combustion';
  }
  if (hasOtherBalances || species.length === 2) {
    return null;
  }
  if (products.length === 1) {
    return 'synthesis';
  }
  if (reactants.length === 1) {
    return 'decomposition';
  }
  if (species.length !== 4) {
    return null;
  }
  const symbolTable = getSymbolTable(catalog);
  return isSingleReplacement(reactants, products, symbolTable)
    ? 'single_replacement'
    : classifyExchange(species, symbolTable);
}
