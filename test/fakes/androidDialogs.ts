// Stands in for DatePickerModule.java and TimePickerModule.java, under the library's real JavaScript.
import { instantIn, wallIn } from '../support/time';
import { device } from './device';

export const dialogs = {};

export function resetDialogs() {
  Object.assign(dialogs, { date: undefined, time: undefined, opened: 0, hasActivity: true });
}

function finish(mode, result) {
  dialogs[mode]?.resolve(result);
  dialogs[mode] = undefined;
}

export const nativeDialog = (mode) => ({
  open: (options) =>
    new Promise((resolve, reject) => {
      if (!dialogs.hasActivity) return reject(new Error('Not attached to an Activity'));
      const zone = options.timeZoneName ?? device.zone;
      const first = wallIn(options.value, zone);
      const shown = mode === 'date' ? first.day : first.time;
      // A second call only moves the shown value. Its promise never settles.
      if (dialogs[mode]) return void (dialogs[mode].shown = shown);

      dialogs.opened++;
      dialogs[mode] = {
        resolve,
        shown,
        // With none, the dialog follows the phone's own switch.
        askedFor24Hour: options.is24Hour,
        // The time dialog is never given a limit.
        lastDay:
          mode === 'date' && options.maximumDate
            ? wallIn(options.maximumDate, zone).day
            : undefined,
        cancel: () => finish(mode, { action: 'dismissedAction' }),
        confirm() {
          if (this.shown > this.lastDay) throw new Error('That day is disabled');
          // Java's Calendar is lenient: it moves a skipped time, and takes the later repeated one.
          const wall = { ...first, [mode === 'date' ? 'day' : 'time']: this.shown };
          finish(mode, { action: `${mode}SetAction`, timestamp: instantIn(wall, zone, 'later') });
        },
      };
    }),
  dismiss: async () => dialogs[mode]?.cancel(),
});
