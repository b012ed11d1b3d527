import { format } from 'node:util';

/** `reports` are the app's own. Anything else that warns is `noise`, and fails the test. */
export const output = {};

export function captureConsole() {
  Object.assign(output, { reports: [], noise: [] });
  console.warn = console.error = (...args) => {
    const text = format(...args);
    (text.startsWith("Couldn't ") ? output.reports : output.noise).push(text);
  };
}
