/** Drives a page to a screen state, and reports each state once it has finished loading. */
import { expect } from '@playwright/test';

const CONTROL_ROLES = ['button', 'tab', 'radio', 'checkbox', 'switch'];

/** Finishes the running transitions, then waits for fonts and for two frames without scrolling. */
export const waitForPaint = (page) =>
  page.evaluate(async () => {
    for (const animation of document.getAnimations())
      if (animation.effect.getTiming().iterations === 1) animation.finish();
    await document.fonts.ready;

    let hasScrolled;
    const onScroll = () => (hasScrolled = true);
    addEventListener('scroll', onScroll, { capture: true });
    do {
      hasScrolled = false;
      await new Promise(requestAnimationFrame);
      await new Promise(requestAnimationFrame);
    } while (hasScrolled);
    removeEventListener('scroll', onScroll, { capture: true });
  });

/** `onState({page, name, scrollTarget})` runs at each state that a scenario captures. */
export function createScreenDriver(page, t, onState) {
  const pendingRequests = new Set();
  page.on('request', (request) => pendingRequests.add(request));
  page.on('requestfinished', (request) => pendingRequests.delete(request));
  page.on('requestfailed', (request) => pendingRequests.delete(request));

  const dialogs = page.locator('[aria-modal=true]');
  // React Native for Web sets a dialog's role when its transition ends.
  const transitioningDialogs = page.locator('[aria-modal=true]:not([role])');
  const loadingIndicators = page
    .locator(`[aria-busy=true], [aria-label="${t('loading')}"]`)
    .filter({ visible: true });
  const findText = (text) => page.getByText(text).filter({ visible: true }).first();

  async function countPendingWork() {
    await waitForPaint(page);
    return pendingRequests.size + (await loadingIndicators.or(transitioningDialogs).count());
  }

  async function waitUntilIdle() {
    await page.getByRole('main').or(dialogs).first().waitFor();
    await expect.poll(countPendingWork, { intervals: [20] }).toBe(0);
  }

  return {
    page,

    /** Taps the first control whose accessible name matches `name`, in the top dialog if any. */
    async tapControl(name) {
      await waitForPaint(page);
      const scope = (await dialogs.count()) > 0 ? dialogs.last() : page;
      await CONTROL_ROLES.map((role) => scope.getByRole(role, { name, disabled: false }))
        .reduce((union, locator) => union.or(locator))
        .first()
        .dispatchEvent('click');
    },

    /** The day picker is loaded lazily, with no loading indicator. */
    waitForDayPicker: () => page.getByRole('radiogroup', { name: t('composer:day') }).waitFor(),

    async closeDialog() {
      await waitUntilIdle();
      await page.keyboard.press('Escape');
      await waitForPaint(page);
      await expect(dialogs).toHaveCount(0);
    },

    /** Changes the route without reloading the app. */
    openRoute: (path) =>
      page.evaluate((url) => {
        history.pushState(null, '', url);
        dispatchEvent(new PopStateEvent('popstate'));
      }, path),

    /** Captures the state in which `expectedText` is visible. */
    async captureState(name, expectedText) {
      await findText(expectedText).waitFor();
      await waitUntilIdle();
      await onState({ page, name });
    },

    /** Captures the current screen again, scrolled to `text`. */
    async captureScrolledState(name, text) {
      await findText(text).waitFor();
      await waitUntilIdle();
      await onState({ page, name, scrollTarget: findText(text) });
    },

    async captureLoadingState(name) {
      await loadingIndicators.first().waitFor();
      await onState({ page, name });
    },
  };
}
