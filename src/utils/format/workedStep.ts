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
