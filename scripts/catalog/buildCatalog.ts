import fs from 'node:fs';
import path from 'node:path';
import { buildElement } from './elements/buildElement';
import { readMendeleevElements } from './elements/readMendeleevElements';

const OUTPUT_DIRECTORY = path.join(__dirname, '../../src/api/catalog');

/** One record a line keeps the diff of a rebuild readable. */
function writeRecords(fileName: string, records: unknown[]): void {
  const lines = records.map(record => JSON.stringify(record));
  fs.writeFileSync(path.join(OUTPUT_DIRECTORY, fileName), `[\n${lines.join(',\n')}\n]\n`);
}

async function buildCatalog(sourceDirectory: string): Promise<void> {
  const elementSources = await readMendeleevElements(sourceDirectory);
  writeRecords('elements.json', elementSources.map(buildElement));
}

const [sourceDirectory] = process.argv.slice(2);
if (sourceDirectory === undefined) {
  console.error('Usage: npm run catalog:build -- <source directory>');
  process.exit(2);
}
void buildCatalog(sourceDirectory);
