interface VerticalRange {
  top: number;
  bottom: number;
}

/** The least scroll distance that shows view or fills viewport with it. Positive scrolls down. */
export function getRevealDistance(view: VerticalRange, viewport: VerticalRange): number {
  const topDistance = view.top - viewport.top;
  const bottomDistance = view.bottom - viewport.bottom;
  if (topDistance > 0 && bottomDistance > 0) {
    return Math.min(topDistance, bottomDistance);
  }
  if (topDistance < 0 && bottomDistance < 0) {
    return Math.max(topDistance, bottomDistance);
  }
  return 0;
}
