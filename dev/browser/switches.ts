export const SWITCH_LABELS = {
  offline: 'No network',
  bluetoothOff: 'Bluetooth off',
  permissionDenied: 'Permissions denied',
  noPrinter: 'No printer in range',
  paperOut: 'Printer out of paper',
  sendFailure: 'Sending to the printer fails',
  unauthorized: 'Server answers 401',
};

export type SwitchName = keyof typeof SWITCH_LABELS;

const watchers = new Set<() => void>();

/** What can go wrong around a phone. The switches stay as they are over a reload. */
export const switches = {
  isOn: (name: SwitchName) => localStorage.getItem(`switch:${name}`) === 'true',

  set(name: SwitchName, on: boolean) {
    localStorage.setItem(`switch:${name}`, String(on));
    [...watchers].forEach(watcher => watcher());
  },

  subscribe(watcher: () => void) {
    watchers.add(watcher);
    return () => void watchers.delete(watcher);
  },
};
