const NOBLE_GAS_CORES: Record<string, string> = {
  '[He]': '1s2',
  '[Ne]': '[He] 2s2 2p6',
  '[Ar]': '[Ne] 3s2 3p6',
  '[Kr]': '[Ar] 3d10 4s2 4p6',
  '[Xe]': '[Kr] 4d10 5s2 5p6',
  '[Rn]': '[Xe] 4f14 5d10 6s2 6p6',
};

/** Writes the implied single electron: "[He] 2s" becomes "[He] 2s1". */
export function normalizeConfiguration(configuration: string): string {
  return configuration.replace(/(\d[spdf])(?!\d)/g, '$11');
}

function listSubshells(configuration: string): string[] {
  return configuration
    .split(' ')
    .flatMap(term => (term in NOBLE_GAS_CORES ? listSubshells(NOBLE_GAS_CORES[term]) : [term]));
}

export function countElectronsPerShell(configuration: string): number[] {
  const electronCounts: number[] = [];
  for (const subshell of listSubshells(configuration)) {
    const shellIndex = Number(subshell[0]) - 1;
    electronCounts[shellIndex] = (electronCounts[shellIndex] ?? 0) + Number(subshell.slice(2));
  }
  return electronCounts;
}
