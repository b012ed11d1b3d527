/** Runs in SQLite's worker. Counts the calls that change a file, and makes those in `range` throw. */
function breakFileCalls(range) {
  const isInstalled = 'faults' in self;
  self.faults = { ...range, calls: 0 };
  if (isInstalled) return;
  const { prototype } = FileSystemSyncAccessHandle;
  for (const name of ['write', 'flush', 'truncate']) {
    const call = prototype[name];
    prototype[name] = function (...parts) {
      const { from = Infinity, to = Infinity, error = 'InvalidStateError' } = self.faults;
      const nth = ++self.faults.calls;
      if (nth >= from && nth <= to) throw new DOMException('The write failed', error);
      return call.apply(this, parts);
    };
  }
}

/** From now, the writes numbered `from` to `to` throw. With no range, they all work again. */
export const failWrites = (page, range = {}) =>
  page.workers().at(-1).evaluate(breakFileCalls, range);

/** Since the last call of `failWrites`. */
export const countWrites = (page) =>
  page
    .workers()
    .at(-1)
    .evaluate(() => self.faults.calls);

/** The same for the next launch, from its first write. */
export const failWritesAtLaunch = (page, range) =>
  page.route(
    /\/worker-\w+\.js/,
    async (route) => {
      const response = await route.fetch();
      const body = `(${breakFileCalls})(${JSON.stringify(range)});${await response.text()}`;
      await route.fulfill({ response, body });
    },
    { times: 1 },
  );
