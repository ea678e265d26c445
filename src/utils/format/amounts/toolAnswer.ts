import type { BaseUnit } from '../../chemistry/stoichiometry/units';
import { formatQuantity, scaleForDisplay } from '../formatQuantity';
import { bracketDivisors, type WorkedStep } from '../workedStep';

interface NamedValue {
  name: string;
  value: string;
}

export interface ToolAnswer {
  /** The quantities that were asked for. */
  results: NamedValue[];
  /** What to do at the bench. */
  instruction?: string;
  note: string;
  steps: WorkedStep[];
}

/** Formats a computed value in the unit that reads best. */
export function formatScaled(baseValue: number, baseUnit: BaseUnit, sigFigs: number): string {
  return formatQuantity(scaleForDisplay(baseValue, baseUnit), sigFigs);
}

export function createStep(title: string, text: string, result: string): WorkedStep {
  return { title, lines: [bracketDivisors({ text, result })] };
}

export function formatAnswerText({ results, instruction }: ToolAnswer): string {
  const lines = results.map(({ name, value }) => `${name}: ${value}`);
  return (instruction ? [...lines, instruction] : lines).join('\n');
}
