import { test as base, expect } from '@playwright/test';

import { drive } from './app';
import { serveBuild } from './browser';

/** Runs in the page: the device reports one zone while `Date` stays in another. */
function reportZone() {
  const { resolvedOptions } = Intl.DateTimeFormat.prototype;
  Intl.DateTimeFormat.prototype.resolvedOptions = function () {
    return { ...resolvedOptions.call(this), timeZone: window.deviceZone };
  };
}

export const test = base.extend({
  /** A zone for the engine to stay in, as Hermes does after a flight. */
  engineZone: [null, { option: true }],

  server: [
    async ({ browserName: _ }, provide) => {
      const server = await serveBuild();
      await provide(server);
      server.close();
    },
    { scope: 'worker' },
  ],

  async app({ page, context, server, engineZone }, provide) {
    const problems = [];
    page.on('dialog', (dialog) => page.listenerCount('dialog') === 1 && dialog.accept());
    page.on('pageerror', (error) => problems.push(error.message));
    page.on('console', (message) => message.type() === 'error' && problems.push(message.text()));
    context.on('request', (request) => {
      if (new URL(request.url()).origin !== server.url)
        problems.push(`Request to ${request.url()}`);
    });

    const devtools = await context.newCDPSession(page);
    if (engineZone) await page.addInitScript(reportZone);
    const setZone = async (zone) => {
      await devtools.send('Emulation.setTimezoneOverride', { timezoneId: engineZone ?? zone });
      if (!engineZone) return;
      await page.addInitScript((name) => (window.deviceZone = name), zone);
      await page.evaluate((name) => (window.deviceZone = name), zone);
    };

    const refuseNotifications = async () => {
      const { targetInfo } = await devtools.send('Target.getTargetInfo');
      await devtools.send('Browser.setPermission', {
        permission: { name: 'notifications' },
        setting: 'denied',
        browserContextId: targetInfo.browserContextId,
      });
    };

    const extras = { devtools, url: server.url, refuseNotifications };
    await provide(Object.assign(drive(page, server.url, setZone), extras));
    expect(problems).toEqual([]);
  },
});

export { expect };
