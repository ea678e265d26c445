/** "Na", "Na and Cl", "C, H and O". */
export function formatList(names: string[], conjunction: 'and' | 'or' = 'and'): string {
  return names.length > 1
    ? `${names.slice(0, -1).join(', ')} ${conjunction} ${names[names.length - 1]}`
    : names.join('');
}
