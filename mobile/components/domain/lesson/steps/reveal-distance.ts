type Span = Record<'top' | 'bottom', number>;

/**
 * Returns the shortest scroll distance that brings `targets` into `viewport`. If they do not fit together,
 * the one that ends highest wins; a target taller than the viewport fills it.
 */
export function computeRevealDistance(viewport: Span, targets: readonly Span[]): number {
  return [...targets]
    .sort((left, right) => right.bottom - left.bottom || left.top - right.top)
    .reduce((distance, { top, bottom }) => {
      const limits = [top - viewport.top, bottom - viewport.bottom];
      return Math.min(Math.max(distance, Math.min(...limits)), Math.max(...limits));
    }, 0);
}
