import { loadCatalog } from '../src/api/catalog/loadCatalog';
import { identifySpecies } from '../src/utils/catalog';
import { balanceEquation } from '../src/utils/chemistry';
import { EMPTY_ROW_ENTRY } from '../src/utils/chemistry/stoichiometry/form/rowEntry';
import { GAS_PRESETS } from '../src/utils/chemistry/stoichiometry/gasConditions';

/** entries maps a formula to its fields, each as the text and the unit: { H2: { amount: '4 g' } }. */
export function createStoichiometryForm(inputText, entries = {}, overrides = {}) {
  const catalog = loadCatalog();
  const rows = balanceEquation(inputText, catalog).equation.species.map(species => {
    const fields = { ...EMPTY_ROW_ENTRY.fields };
    for (const [field, quantityText] of Object.entries(entries[species.formula] ?? {})) {
      const [text, unit] = quantityText.split(' ');
      fields[field] = { text, unit };
    }
    const { substance } = identifySpecies(species, catalog);
    return { species, substance, entry: { chosenState: null, fields } };
  });
  return {
    rows,
    conditionsResult: { ok: true, conditions: GAS_PRESETS.STP },
    expectedYield: { text: '', unit: '%' },
    isLimitingMode: true,
    ...overrides,
  };
}
