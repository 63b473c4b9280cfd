import AxeBuilder from '@axe-core/playwright';
import { expect, test as baseTest } from '@playwright/test';

import { createAppDriver } from './appDriver.js';

const LOCAL_HOSTNAMES = ['localhost', '127.0.0.1', '[::1]', ''];
const ANIMATION_DURATION_MS = 400;

export { expect };

export const test = baseTest.extend({
  /** A journey pushes a RegExp here for each console error it expects. Any other one fails it. */
  expectedErrors: [
    async ({ page }, provide) => {
      const patterns = [];
      const messages = [];
      page.on('console', message => message.type() === 'error' && messages.push(message.text()));
      page.on('pageerror', error => messages.push(String(error)));

      await provide(patterns);

      const unexpected = messages.filter(text => !patterns.some(pattern => pattern.test(text)));
      expect(unexpected, 'undeclared console errors').toEqual([]);
    },
    { auto: true },
  ],

  /** The app driver. A request that would leave localhost is blocked, and fails the journey. */
  app: async ({ page, context }, provide) => {
    const externalUrls = [];
    await context.route(
      url => !LOCAL_HOSTNAMES.includes(url.hostname),
      route => {
        externalUrls.push(route.request().url());
        return route.abort();
      }
    );

    await provide(createAppDriver(page));

    expect(externalUrls, 'requests that leave localhost').toEqual([]);
  },
});

/** Fails if axe-core reports a serious or critical violation on the current screen. */
export async function expectAccessible(page) {
  // Contrast is measured on the rendered colours, which are not final during an animation.
  await page.waitForTimeout(ANIMATION_DURATION_MS);
  const { violations } = await new AxeBuilder({ page }).setLegacyMode().analyze();
  const findings = violations
    .filter(({ impact }) => impact === 'serious' || impact === 'critical')
    .flatMap(({ id, nodes }) => nodes.map(node => `${id}: ${node.html.slice(0, 200)}`));
  expect(findings, 'accessibility violations').toEqual([]);
}
