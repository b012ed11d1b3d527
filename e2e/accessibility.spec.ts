import axe from 'axe-core';

import { entry } from '@test/support/journal';

import { expect, test } from './support/test';
import { tour } from './support/tour';

const WCAG = ['wcag2a', 'wcag2aa', 'wcag21a', 'wcag21aa', 'wcag22aa'];

/** Runs in the page. Lists each control that lacks a role, a name or a target of 44. */
function faultyControls() {
  const ROLES = ['button', 'radio', 'switch', 'tab'];
  const controls = [
    ...document.querySelectorAll('input, button, [tabindex="0"], [role=switch]'),
  ].filter(
    (node) =>
      node.checkVisibility() &&
      !node.closest('[aria-hidden=true], [inert]') &&
      node.role !== 'none' &&
      node.role !== 'presentation',
  );
  return controls
    .filter((node) => {
      const { width, height } = node.getBoundingClientRect();
      const hasRole = node.tagName === 'INPUT' || ROLES.includes(node.role);
      return (
        !hasRole ||
        !(node.ariaLabel ?? node.textContent) ||
        Math.round(Math.min(width, height)) < 44
      );
    })
    .map((node) => node.outerHTML.slice(0, 200));
}

/** Runs in the page. Lists text that spills out of its box, its parents or the screen. */
function clippedText() {
  const texts = [...document.querySelectorAll('[dir=auto]')].filter(
    (node) =>
      node.tagName !== 'INPUT' &&
      node.checkVisibility({ opacityProperty: true }) &&
      !node.closest('[aria-hidden=true]') &&
      // A suggestion's words may end in an ellipsis, to keep its figures in view.
      !(
        node.closest('[aria-label=Suggestions]') &&
        getComputedStyle(node).textOverflow === 'ellipsis'
      ),
  );
  return texts
    .filter((node) => {
      const box = node.getBoundingClientRect();
      for (let parent = node; parent; parent = parent.parentElement) {
        const { display, overflowX, overflowY } = getComputedStyle(parent);
        if (display === 'contents') continue;
        // Chips scroll sideways.
        if (overflowX === 'auto') return false;
        const outer = parent.getBoundingClientRect();
        if (box.left < outer.left - 1 || box.right > outer.right + 1) return true;
        if (overflowY === 'auto') break;
        if (box.top < outer.top - 1 || box.bottom > outer.bottom + 1) return true;
      }
      return node.scrollWidth > node.clientWidth + 1 || node.scrollHeight > node.clientHeight + 4;
    })
    .map((node) => node.textContent);
}

test.describe.configure({ timeout: 240_000 });

for (const colorScheme of ['light', 'dark']) {
  test(`every screen meets WCAG 2.2 AA, with named controls of 44, in ${colorScheme}`, async ({
    app,
    page,
  }) => {
    // Tall, since axe skips what is scrolled out of view.
    await page.setViewportSize({ width: 320, height: 2000 });
    await page.emulateMedia({ colorScheme });
    await page.addInitScript(axe.source);
    await tour(app, async (name) => {
      const { violations } = await page.evaluate((tags) => window.axe.run({ runOnly: tags }), WCAG);
      const found = violations.flatMap(({ id, nodes }) =>
        nodes.map(({ html, failureSummary }) => `${id} ${html} ${failureSummary}`),
      );
      expect.soft([...found, ...(await page.evaluate(faultyControls))], name).toEqual([]);
    });
  });
}

for (const scale of [1, 2]) {
  test(`no text is clipped at ${scale * 100}% on a screen 320 wide`, async ({ app, page }) => {
    await page.setViewportSize({ width: 320, height: 568 });
    await app.devtools.send('Page.setFontSizes', { fontSizes: { standard: 16 * scale } });
    await tour(app, async (name) => {
      expect.soft(await page.evaluate(clippedText), name).toEqual([]);
      if (name !== 'Today') return;
      await expect(app.text('/ 10000 kcal')).toHaveCSS('font-size', `${16 * scale}px`);
      expect((await app.row('Water').boundingBox()).height).toBeGreaterThan(56 * scale);
    });
  });
}

for (const reducedMotion of ['no-preference', 'reduce']) {
  test(`rows slide and totals count, unless motion is reduced: ${reducedMotion}`, async ({
    app,
    page,
  }) => {
    await page.emulateMedia({ reducedMotion });
    await app.start({ entries: [entry('Toast', '2026-06-10T12:00', 100)] });
    await app.ring().evaluate((ring) => {
      window.seen = { totals: new Set(), slides: 0 };
      const watch = { subtree: true, characterData: true, childList: true };
      new MutationObserver(() => window.seen.totals.add(ring.textContent)).observe(ring, watch);
      document.addEventListener('animationstart', ({ target }) => {
        if (/^Soup/.test(target.textContent)) window.seen.slides++;
      });
    });
    await app.add('Soup', '300', '900');
    await expect(app.ring()).toHaveText('1000kcal today');
    const moved = await page.evaluate(() => [window.seen.totals.size > 1, window.seen.slides > 0]);
    expect(moved).toEqual(Array(2).fill(reducedMotion !== 'reduce'));

    await app.tab('History');
    await expect(app.row('Soup')).toBeVisible();
    await page.waitForTimeout(500);
    const slides = await page.evaluate(() => window.seen.slides);
    await app.tab('Today');
    await page.waitForTimeout(500);
    expect(await page.evaluate(() => window.seen.slides), 'slides again').toBe(slides);
  });
}

test('the Tab key reaches nothing on a hidden tab', async ({ app, page }) => {
  await app.start();
  await app.tab('Favorites');
  await expect(app.text('No favorites yet')).toBeVisible();
  const reached = new Set();
  for (let press = 0; press < 20; press++) {
    await page.keyboard.press('Tab');
    reached.add(await page.evaluate(() => document.activeElement.ariaLabel));
  }
  reached.delete(null);
  expect([...reached].sort()).toEqual([
    'Add',
    'Add entry',
    'Favorites',
    'History',
    'Settings',
    'Today',
  ]);
});
