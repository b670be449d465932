import { useEffect, useState } from 'react';

const CONTROL = '[tabindex="0"], input';

const withAncestors = (element: Element | null): Element[] =>
  element ? [element, ...withAncestors(element.parentElement)] : [];

/**
 * In a browser, gives the focus back to what had it before this component mounted. If that has
 * gone, as when a sheet deletes its row, the nearest control gets it.
 */
export function useFocusReturn() {
  // Read while rendering, because a field may take the focus as it mounts.
  const [places] = useState(() => withAncestors(document.activeElement));
  useEffect(() => () => focusNearest(places), [places]);
}

function focusNearest(places: Element[]) {
  if (document.activeElement !== document.body) return;
  const control = places
    .filter((place) => place.isConnected)
    .map((place) => (place.matches(CONTROL) ? place : place.querySelector(CONTROL)))
    .find((found) => found instanceof HTMLElement);
  control?.focus({ preventScroll: true });
  // Only someone on a keyboard needs to be taken there.
  if (control?.matches(':focus-visible')) control.scrollIntoView({ block: 'nearest' });
}
