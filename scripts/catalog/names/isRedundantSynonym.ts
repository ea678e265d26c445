const STEREO_PREFIX_PATTERN = /^(\([\dRSEZ,+-]+\)|cis|trans|DL|[DLRS])-/;
const STEREO_PATTERN = /\([\dRSEZ,+-]*[RSEZ+-]\)|cis|trans|meso|\b(DL|[DL])-|[αβ],/;
/** An inverted ester name, a tautomer's name, a needless "mono", or a Greek letter typed as a Latin one. */
const AWKWARD_PATTERN =
  /acid .*ester$|imidic acid$|mono(carbonate|sulfate|sulfonic|hydroxide|nitrate)|(^|-)[abgi](,a)*-(?!\d)|, /;

function keepLetters(name: string): string {
  return name.toLowerCase().replace(/[^a-z]/g, '');
}

function isVariantOf(synonym: string, name: string): boolean {
  const [synonymLetters, nameLetters] = [keepLetters(synonym), keepLetters(name)];
  const hasLostLocants =
    synonymLetters === keepLetters(name.replace(/^[N\d,']+-/, '')) && !/[\d-]/.test(synonym);
  return (
    hasLostLocants ||
    `${synonymLetters}e` === nameLetters ||
    synonymLetters === `mono${nameLetters}`
  );
}

/** True for a synonym that is awkward, vaguer or narrower than names, or a respelling of one. */
export function isRedundantSynonym(synonym: string, names: string[]): boolean {
  const addsStereochemistry = STEREO_PREFIX_PATTERN.test(synonym) && !STEREO_PATTERN.test(names[0]);
  return (
    AWKWARD_PATTERN.test(synonym) ||
    addsStereochemistry ||
    names.some(name => isVariantOf(synonym, name))
  );
}
