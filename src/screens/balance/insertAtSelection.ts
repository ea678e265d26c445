export interface Selection {
  start: number;
  end: number;
}

/** Replaces the selection, or appends without one. The selection may outdate text. */
export function insertAtSelection(
  text: string,
  selection: Selection | null,
  insertedText: string,
): { text: string; cursor: number } {
  const { start, end } = selection ?? { start: text.length, end: text.length };
  const before = text.slice(0, Math.min(start, end));
  const after = text.slice(Math.max(start, end));
  return { text: before + insertedText + after, cursor: before.length + insertedText.length };
}
