const USUAL_PX = 16;

let scale: number | undefined;

/** A browser's text size sets the root's font size. Reading that forces a layout, so it is read once. */
export const useTextScale = (): number =>
  (scale ??= parseFloat(getComputedStyle(document.documentElement).fontSize) / USUAL_PX);
