const GRADES =
  'absolute|anhydrous|aqueous|conc|concentrated|dil|dilute|diluted|dry|pure|saturated|deioni[sz]ed|distilled|di';
const FORMS =
  'gas|liquid|solid|solution|vapou?r|metal|crystals|dust|filings|foil|granules|pellets|powder|ribbon|turnings|wire|wool';
const CONCENTRATION = String.raw`\d+(?:[.,]\d+)? ?(?:%|m?m|n|mol/l)`;
const QUALIFIER = new RegExp(
  String.raw`(?:^|[ ,]+)\(?(?:${GRADES}|${FORMS}|${CONCENTRATION})\.?\)?(?=[ ,]|$)`,
  'gi',
);

/** Removes the words for a grade, a form or a concentration: "dilute HCl", "zinc dust", "1M NaOH". */
export function removeQualifiers(query: string): string {
  return query.replace(QUALIFIER, '').replace(/^[ ,]+/, '');
}
