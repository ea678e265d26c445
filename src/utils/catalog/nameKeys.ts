const SPELLING_VARIANTS: Record<string, string> = {
  sulph: 'sulf',
  aluminium: 'aluminum',
  caesium: 'cesium',
  haem: 'hem',
  oestr: 'estr',
  α: 'alpha ',
  β: 'beta ',
  γ: 'gamma ',
  δ: 'delta ',
  ε: 'epsilon ',
  λ: 'lambda ',
  ψ: 'psi ',
  ω: 'omega ',
};
const SPELLING_VARIANT = new RegExp(Object.keys(SPELLING_VARIANTS).join('|'), 'g');
const NON_ASCII = /[^ -~]/;
const DIACRITICS_AND_APOSTROPHES = /[\u0300-\u036f'’′]/g;
// Other scripts count as letters, so that their text is not silently dropped from a name.
const WORD = /[a-z\u0370-\u1fff\u3040-\ud7ff]+|\d+/g;

/** The lowercase words and numbers of a name, in US spelling and without diacritics. */
export function splitNameWords(name: string): string[] {
  const plainName = (NON_ASCII.test(name) ? name.normalize('NFKD') : name)
    .toLowerCase()
    .replace(DIACRITICS_AND_APOSTROPHES, '')
    .replace(SPELLING_VARIANT, variant => SPELLING_VARIANTS[variant]);
  return plainName.match(WORD) ?? [];
}

/** Equal for names that differ only in case, spelling, spacing or punctuation. */
export function getNameKey(name: string): string {
  return splitNameWords(name).join('');
}
