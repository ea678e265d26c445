/** One numbered step of a worked solution. */
export interface WorkedStep {
  /** What the step does: "Convert H₂ to moles". */
  title: string;
  lines: WorkedLine[];
}

export interface WorkedLine {
  /** The working, or a sentence: "n = m ÷ M = 4 g ÷ 2.016 g/mol". */
  text: string;
  /** What the working equals: "1.984 mol". */
  result?: string;
}

/** Without brackets, "÷ 2 × 10⁻⁵ L" would read as a division followed by a multiplication. */
export function bracketDivisors(line: WorkedLine): WorkedLine {
  return { ...line, text: line.text.replace(/÷ ([\d.]+ × 10[⁻⁰¹²³⁴-⁹]+ \S+)/g, '÷ ($1)') };
}
