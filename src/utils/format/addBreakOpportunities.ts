export const ZERO_WIDTH_SPACE = '\u200b';
/** A shorter word fits on a line of a list row at 320 pt. */
const LONG_WORD = /[a-z]{17,}/gi;
const MORPHEME_END =
  /(?:yl(?!ene|idene)|ene|amin[eo]|oxy|(?:chlor|fluor|brom|iod|nitr|cycl|phosph|thi)o(?!r))(?=[a-z]{5})/gi;

/** Lets a long chemical name wrap between its parts: "Ethylenediamine|tetraacetic acid". */
export function addBreakOpportunities(name: string): string {
  return name.replace(LONG_WORD, word => word.replace(MORPHEME_END, `$&${ZERO_WIDTH_SPACE}`));
}
