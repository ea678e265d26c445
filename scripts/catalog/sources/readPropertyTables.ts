import path from 'node:path';
import { convertKelvinToCelsius, roundToDecimals } from '../units';
import { readTsvWithHeader, type TsvRow } from './readTsv';
import type {
  CrcConstants,
  CrcThermodynamics,
  MolarVolume,
  SourceTables,
  Temperatures,
} from './types';

type PropertyTables = Omit<SourceTables, 'identity' | 'teaching' | 'element'>;

const PHASE_COLUMN_SUFFIXES = [
  ['solid', 's'],
  ['liquid', 'l'],
  ['gas', 'g'],
] as const;

function parseNumber(text: string | undefined, factor = 1): number | null {
  return text ? Number(text) * factor : null;
}

/** Wikidata's table omits the hyphens. */
function normalizeCasNumber(text: string): string {
  return text.replaceAll('-', '').replace(/(\d\d)(\d)$/, '-$1-$2');
}

function toTemperatures(row: TsvRow): Temperatures {
  return {
    meltingPointC: convertKelvinToCelsius(parseNumber(row.Tm)),
    boilingPointC: convertKelvinToCelsius(parseNumber(row.Tb)),
  };
}

/** Long decimals come from a conversion of whole degrees Fahrenheit and are not significant. */
function toWikidataTemperatures(row: TsvRow): Temperatures {
  const convert = (text: string): number | null => {
    const temperatureC = convertKelvinToCelsius(parseNumber(text));
    return temperatureC !== null && /\.\d{4}/.test(text)
      ? roundToDecimals(temperatureC, 0)
      : temperatureC;
  };
  return { meltingPointC: convert(row.Tm), boilingPointC: convert(row.Tb) };
}

function toCrcConstants(row: TsvRow): CrcConstants {
  return {
    ...toTemperatures(row),
    name: row.Name ?? row.Chemical,
    densityGPerCm3: parseNumber(row.rho, 1e-3),
    hasRefractiveIndex: Boolean(row.RI),
  };
}

function toCrcThermodynamics(row: TsvRow): CrcThermodynamics {
  const phases: CrcThermodynamics['phases'] = {};
  for (const [phase, suffix] of PHASE_COLUMN_SUFFIXES) {
    const enthalpy = parseNumber(row[`Hf${suffix}`], 1e-3);
    const entropyJPerMolK = parseNumber(row[`S0${suffix}`]);
    if (enthalpy !== null || entropyJPerMolK !== null) {
      const formationEnthalpyKjPerMol = enthalpy === null ? null : roundToDecimals(enthalpy, 2);
      phases[phase] = { formationEnthalpyKjPerMol, entropyJPerMolK };
    }
  }
  return { name: row.Chemical, phases };
}

export function readPropertyTables(packageDirectory: string): PropertyTables {
  const readTable = <Row>(fileName: string, toRow: (row: TsvRow) => Row): Map<string, Row> =>
    new Map(
      readTsvWithHeader(path.join(packageDirectory, fileName)).map(row => [
        normalizeCasNumber(row.CAS),
        toRow(row),
      ]),
    );
  const readMolarVolumes = (
    fileName: string,
    phase: MolarVolume['phase'],
  ): Map<string, MolarVolume> =>
    readTable(fileName, row => ({ phase, cm3PerMol: Number(row.Vm) * 1e6 }));

  return {
    crcInorganic: readTable('Misc/Physical Constants of Inorganic Compounds.csv', toCrcConstants),
    crcOrganic: readTable('Misc/Physical Constants of Organic Compounds.csv', toCrcConstants),
    molarVolume: new Map([
      ...readMolarVolumes('Density/CRC Solid Inorganic Constant Densities.tsv', 'solid'),
      ...readMolarVolumes('Density/CRC Liquid Inorganic Constant Densities.tsv', 'liquid'),
    ]),
    thermodynamics: readTable(
      'Heat Capacity/CRC Standard Thermodynamic Properties of Chemical Substances.tsv',
      toCrcThermodynamics,
    ),
    openNotebook: readTable('Phase Change/OpenNotebook Melting Points.tsv', toTemperatures),
    wikidata: readTable('Misc/wikidata_properties.tsv', toWikidataTemperatures),
  };
}
