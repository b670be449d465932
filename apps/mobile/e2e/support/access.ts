import { AxeBuilder } from '@axe-core/playwright';
import { expect } from './fixtures';

/** Anything serious or critical that axe finds on the page as it stands. */
export async function axeFaults(page) {
  await page.waitForFunction(
    () => !document.getAnimations().some((motion) => motion instanceof CSSTransition),
  );
  // The app has no frames, so axe needs no second page to gather its results in.
  const { violations } = await new AxeBuilder({ page }).setLegacyMode().analyze();
  return violations
    .filter(({ impact }) => impact === 'serious' || impact === 'critical')
    .flatMap(({ id, nodes }) => nodes.map((node) => `${id}: ${node.html} ${node.failureSummary}`));
}

/** Each text that runs sideways off the screen, or out of a box that has a border or clips it. */
export const spilledTexts = (page) =>
  page.evaluate(() => {
    function spills(text, box) {
      if (!box) return text.left < 0 || text.right > innerWidth;
      const { overflowX, overflowY, textOverflow, borderLeftWidth } = getComputedStyle(box);
      const slides = overflowX === 'auto' && overflowY === 'hidden';
      if (slides || textOverflow === 'ellipsis') return false;
      const { left, right } = box.getBoundingClientRect();
      const bounded = overflowX !== 'visible' || borderLeftWidth !== '0px';
      const outside = text.left < left - 1 || text.right > right + 1;
      return (bounded && outside) || spills(text, box.parentElement);
    }

    const spilled = [];
    const range = document.createRange();
    const walker = document.createTreeWalker(document.body, NodeFilter.SHOW_TEXT);
    for (let node = walker.nextNode(); node; node = walker.nextNode()) {
      if (!node.parentElement.checkVisibility({ visibilityProperty: true })) continue;
      // Word by word, since the space at the end of a line may hang outside it.
      for (const { 0: word, index } of node.textContent.matchAll(/\S+/g)) {
        range.setStart(node, index);
        range.setEnd(node, index + word.length);
        const text = range.getBoundingClientRect();
        if (text.width > 0 && spills(text, node.parentElement)) spilled.push(node.textContent);
      }
    }
    return spilled;
  });

const MOST_TABS = 50;

/** The focused control's words, unless it is on screen with a ring or a text cursor. */
const unmarkedFocus = (page) =>
  page.evaluate(() => {
    const control = document.activeElement;
    if (control.matches('body, input, textarea')) return null;
    const { outlineStyle, outlineWidth } = getComputedStyle(control);
    const { x, y, width, height } = control.getBoundingClientRect();
    const onTop = control.contains(document.elementFromPoint(x + width / 2, y + height / 2));
    const ringed = outlineStyle !== 'none' && parseFloat(outlineWidth) > 0;
    return ringed && onTop ? null : (control.ariaLabel ?? control.textContent);
  });

/** Presses Tab until `target` has the focus, which must show at every stop on the way. */
export async function tabTo(page, target) {
  await expect(target).toBeVisible();
  for (let presses = 0; presses < MOST_TABS; presses += 1) {
    if (await target.evaluate((control) => control === document.activeElement)) return;
    await page.keyboard.press('Tab');
    await expect.poll(() => unmarkedFocus(page)).toBeNull();
  }
  await expect(target).toBeFocused();
}
