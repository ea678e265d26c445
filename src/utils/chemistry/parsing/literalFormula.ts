// Curly brackets around a formula say that it is meant as typed, however unusual: {CaOH2}.

const LITERAL_FORMULA = /^\{.*\}(?:\^.+)?$/;

export function isLiteralFormula(formulaText: string): boolean {
  return LITERAL_FORMULA.test(formulaText);
}

/** plainText is a formula in plain form. Its charge stays outside, and the electron needs none. */
export function toLiteralFormula(plainText: string): string {
  return plainText.replace(/^[A-Z([][^^]*/, '{$&}');
}
