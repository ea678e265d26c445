import type { Element } from '../../src/utils/catalog/types';
import { deriveFormulasFromName } from './formulas/deriveFormulasFromName';
import { PROPERTY_CORRECTIONS } from './overrides/propertyCorrections';
import type { Draft } from './types';

const SIMPLE_SALT_NAME_PATTERN = /^\S+( (di)?hydrogen)? \S+( \w+hydrate)?$/;

function isSimpleSalt({ names, formula, properties }: Draft, elements: Element[]): boolean {
  return (
    properties.stateAt25C === 'solid' &&
    SIMPLE_SALT_NAME_PATTERN.test(names[0]) &&
    deriveFormulasFromName(names[0], elements).definite === formula.formula
  );
}

/** A curated or handbook entry or a simple salt is worth its molar mass alone; others need a value. */
export function isWorthListing(draft: Draft, elements: Element[]): boolean {
  const { record, names, properties, thermochemistry } = draft;
  const entry =
    record.teaching ??
    record.element ??
    record.crcInorganic ??
    record.crcOrganic ??
    PROPERTY_CORRECTIONS.get(names[0]);
  const value = properties.meltingPointC ?? thermochemistry.solid ?? thermochemistry.liquid;
  return entry !== undefined || value !== undefined || isSimpleSalt(draft, elements);
}
