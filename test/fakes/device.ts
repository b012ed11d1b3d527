/** The phone's settings and listeners, which tests change. */
export const device = {};

export function resetDevice() {
  Object.assign(device, {
    zone: 'Europe/Berlin',
    region: 'GB',
    uses24hourClock: true,
    appListeners: new Set(),
  });
}
resetDevice();

export const localization = {
  getCalendars: () => [{ timeZone: device.zone, uses24hourClock: device.uses24hourClock }],
  getLocales: () => [{ languageTag: `en-${device.region}`, regionCode: device.region }],
};

export const appState = {
  currentState: 'active',
  addEventListener(_type, listener) {
    device.appListeners.add(listener);
    return { remove: () => device.appListeners.delete(listener) };
  },
};
