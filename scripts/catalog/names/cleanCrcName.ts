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

export function getCrcName(record: SourceRecord): string | undefined {
  return (record.crcInorganic ?? record.crcOrganic ?? record.thermodynamics)?.name;
}

/** Uses IUPAC spelling, and moves a trailing stereodescriptor to the front. */
export function cleanCrcName(crcName: string): string {
  const name = REPLACEMENTS.reduce(
    (text, [pattern, replacement]) => text.replace(pattern, replacement),
    crcName,
  );
  return capitalizeName(name.replace(/^Basic \w/, text => `B${text.slice(1).toLowerCase()}`));
}
