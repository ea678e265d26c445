// Each accepts the empty string that charAt returns outside the text.

export function isDigit(character: string): boolean {
  return character >= '0' && character <= '9';
}

export function isUpperCase(character: string): boolean {
  return character >= 'A' && character <= 'Z';
}

export function isLowerCase(character: string): boolean {
  return character >= 'a' && character <= 'z';
}

/** Returns the text that the sticky pattern matches at index, or "". */
export function matchAt(pattern: RegExp, text: string, index: number): string {
  pattern.lastIndex = index;
  return pattern.exec(text)?.[0] ?? '';
}

/** A capital after the first letter, among small ones, is not the keyboard's doing. */
export function hasDeliberateCase(text: string): boolean {
  return /^(?=.*[a-z]).+[A-Z]/.test(text);
}
