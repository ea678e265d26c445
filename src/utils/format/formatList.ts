/** "Na", "Na and Cl", "C, H and O". */
export function formatList(names: string[]): string {
  return names.length > 1
    ? `${names.slice(0, -1).join(', ')} and ${names[names.length - 1]}`
    : names.join('');
}
