import fs from 'node:fs';
import path from 'node:path';
import initSqlJs, { type Database } from 'sql.js';
import type { Isotope } from '../../../src/utils/catalog/types';

interface ElementRow {
  atomicNumber: number;
  symbol: string;
  name: string;
  casNumber: string;
  atomicWeight: number;
  isRadioactive: 0 | 1;
  electronAffinityEv: number | null;
  ionizationEnergyEv: number | null;
  covalentRadiusPm: number | null;
  configuration: string;
  group: number | null;
  period: number;
  discoveryYear: number | null;
}

interface PhaseTransitionRow {
  allotrope: string | null;
  meltingPointK: number | null;
  boilingPointK: number | null;
  isSublimationPoint: 1 | null;
}

export interface MendeleevElement extends ElementRow {
  phaseTransitions: PhaseTransitionRow[];
  oxidationStates: { value: number; isMain: 0 | 1 }[];
  isotopes: Isotope[];
}

const ELEMENT_QUERY = `
  SELECT elements.atomic_number AS atomicNumber, symbol, name, cas AS casNumber,
    atomic_weight AS atomicWeight, is_radioactive AS isRadioactive,
    electron_affinity AS electronAffinityEv, ionization_energy AS ionizationEnergyEv,
    covalent_radius_cordero AS covalentRadiusPm, electronic_configuration AS configuration,
    group_id AS "group", period, discovery_year AS discoveryYear
  FROM elements LEFT JOIN ionizationenergies
    ON ionizationenergies.atomic_number = elements.atomic_number AND ion_charge = 0
  ORDER BY elements.atomic_number`;
const PHASE_TRANSITION_QUERY = `
  SELECT allotrope, melting_point AS meltingPointK, boiling_point AS boilingPointK,
    is_sublimation_point AS isSublimationPoint
  FROM phasetransitions WHERE atomic_number = ?`;
const OXIDATION_STATE_QUERY = `
  SELECT oxidation_state AS value, category = 'main' AS isMain
  FROM oxidationstates WHERE atomic_number = ?`;
const ISOTOPE_QUERY = `
  SELECT mass_number AS massNumber, abundance AS abundancePercent
  FROM isotopes WHERE atomic_number = ? AND abundance > 0 ORDER BY mass_number`;

function selectRows<Row>(database: Database, query: string, parameters: number[] = []): Row[] {
  const statement = database.prepare(query, parameters);
  const rows: Row[] = [];
  while (statement.step()) {
    rows.push(statement.getAsObject() as Row);
  }
  statement.free();
  return rows;
}

export async function readMendeleevElements(sourceDirectory: string): Promise<MendeleevElement[]> {
  const sqlite = await initSqlJs();
  const database = new sqlite.Database(
    fs.readFileSync(path.join(sourceDirectory, 'mendeleev/elements.db')),
  );
  return selectRows<ElementRow>(database, ELEMENT_QUERY).map(row => ({
    ...row,
    phaseTransitions: selectRows(database, PHASE_TRANSITION_QUERY, [row.atomicNumber]),
    oxidationStates: selectRows(database, OXIDATION_STATE_QUERY, [row.atomicNumber]),
    isotopes: selectRows(database, ISOTOPE_QUERY, [row.atomicNumber]),
  }));
}
