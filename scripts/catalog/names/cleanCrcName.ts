import type { SourceRecord } from '../sources/types';
import { capitalizeName } from './restoreCase';

const REPLACEMENTS: [RegExp, string][] = [
  [/([Aa])luminum/g, '$1luminium'],
  [/([Cc])esium(?<![a-z].esium)/g, '$1aesium'],
  [/^Silver\(I\)/i, 'Silver'],
  [/^Silver\[II\]/, 'Silver(II)'],
  [/^Phosphorothioc/, 'Thiophosphoryl'],
  [/^Water-t2$/, 'Tritium oxide'],
  [/^Hydrogen-t2$/, 'Tritium'],
  [/^Hydrogen-t1$/, 'Hydrogen tritide'],
  [/^Sulfur fluoride \[SSF2\]$/, 'Thiothionyl fluoride [SSF2]'],
  [/ \(R\)-$/, ''],
  [/^Hydrogen-d1$/, 'Hydrogen deuteride'],
  [/^Hydrogen (\w+)-d$/, 'Deuterium $1'],
  [/^Lithium hydride-d$/, 'Lithium deuteride'],
  [/^Carbon \[fullerene-(C\d+)\]$/, 'Fullerene $1'],
  [/(?<=[ )]|fluoro-)2,4-pentanedioate/, 'acetylacetonate'],
  [/fluoro-acetylacetonate/, 'fluoroacetylacetonate'],
  [/ ethanolate$/, ' ethoxide'],

  [/^(cis|trans), (cis|trans)/, '$1,$2'],
  // A name without a descriptor is understood to be the racemate.
  [/, \((±|DL)\)-?$/, ''],
  [/^(.+), basic$/, 'Basic $1'],
  [/^(.+), (\([^ ]+\)|\[[^ ]+\]|cis|trans|endo|exo|[DL])-?$/, '$2-$1'],
  [/^\(([DL]|all-cis|all-trans|cis|trans|endo|exo)\)-/, '$1-'],
  [/, ((?:mono|di|tri)?(?:hydrate|hydrochloride|hydrobromide)|\w+ salt)$/, ' $1'],
  [/ monohydrochloride/, ' hydrochloride'],
];

/** Dyes are in title case, and moving "basic" to the front leaves a capital behind. */
const TITLE_CASE_WORD_PATTERN = /(?<=^[A-Z][A-Za-z ]* )[A-Z][a-z]{2,}/g;

export function getCrcName(record: SourceRecord): string | undefined {
  return (record.crcInorganic ?? record.crcOrganic ?? record.thermodynamics)?.name;
}

/** Uses IUPAC spelling, and moves a trailing stereodescriptor to the front. */
export function cleanCrcName(crcName: string): string {
  const name = REPLACEMENTS.reduce(
    (text, [pattern, replacement]) => text.replace(pattern, replacement),
    crcName,
  );
  return capitalizeName(name.replace(TITLE_CASE_WORD_PATTERN, word => word.toLowerCase()));
}
