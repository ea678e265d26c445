/** An edit inserts, deletes or replaces a letter, or swaps two neighbors. */
export function isWithinEdits(left: string, right: string, editCount: number): boolean {
  if (editCount === 0 || left === right) {
    return left === right;
  }
  if (Math.abs(left.length - right.length) > editCount) {
    return false;
  }
  let index = 0;
  while (left[index] === right[index]) {
    index++;
  }
  const matchesAfter = (leftLength: number, rightLength: number): boolean =>
    isWithinEdits(left.slice(index + leftLength), right.slice(index + rightLength), editCount - 1);
  const isSwap = left[index] === right[index + 1] && left[index + 1] === right[index];
  return (
    matchesAfter(1, 1) || matchesAfter(1, 0) || matchesAfter(0, 1) || (isSwap && matchesAfter(2, 2))
  );
}
