import fs from 'node:fs';
import path from 'node:path';
import { buildSubstances } from './buildSubstances';
import { buildElement } from './elements/buildElement';
import { readMendeleevElements } from './elements/readMendeleevElements';
import { encodeSubstances } from './encodeSubstances';
import { formatBuildReport } from './formatBuildReport';
import { buildSubstanceIndex } from './index/buildSubstanceIndex';
import { readTeachingSubstances } from './overrides/readTeachingSubstances';
import { readIdentities } from './sources/readIdentities';
import { readPropertyTables } from './sources/readPropertyTables';

const OUTPUT_DIRECTORY = path.join(__dirname, '../../src/api/catalog');

/** One record a line keeps the diff of a rebuild readable. */
function writeRecords(fileName: string, records: unknown[]): void {
  const lines = records.map(record => JSON.stringify(record));
  fs.writeFileSync(path.join(OUTPUT_DIRECTORY, fileName), `[\n${lines.join(',\n')}\n]\n`);
}

function writeFields(fileName: string, fields: object): void {
  const lines = Object.entries(fields).map(([key, value]) => `"${key}":${JSON.stringify(value)}`);
  fs.writeFileSync(path.join(OUTPUT_DIRECTORY, fileName), `{\n${lines.join(',\n')}\n}\n`);
}

async function buildCatalog(sourceDirectory: string): Promise<void> {
  const elementSources = await readMendeleevElements(sourceDirectory);
  const elements = elementSources.map(buildElement);
  const packageDirectory = path.join(sourceDirectory, 'chemicals');
  const tables = {
    ...readPropertyTables(packageDirectory),
    identity: readIdentities(packageDirectory),
    teaching: readTeachingSubstances(),
    element: new Map(elementSources.map((source, index) => [source.casNumber, elements[index]])),
  };
  const { substances, droppedRecords } = buildSubstances(tables, elements);
  writeRecords('elements.json', elements);
  writeFields('substances.json', encodeSubstances(substances));
  writeFields('substanceIndex.json', buildSubstanceIndex(substances, elements, tables.identity));
  console.log(formatBuildReport(substances, droppedRecords));
}

const [sourceDirectory] = process.argv.slice(2);
if (sourceDirectory === undefined) {
  console.error('Usage: npm run catalog:build -- <source directory>');
  process.exit(2);
}
void buildCatalog(sourceDirectory);
