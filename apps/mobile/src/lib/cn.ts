import { extendTailwindMerge } from 'tailwind-merge';

/** Joins class names; where two set the same thing, the later wins. */
export const cn = extendTailwindMerge({
  extend: {
    theme: { radius: ['control', 'card', 'sheet'], container: ['page', 'column', 'sheet'] },
  },
});
