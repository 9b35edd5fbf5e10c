import type {CrashReports} from '@stockslip/app/src/devices/crashReports';
import {journal} from './journal';

export const crashReports: CrashReports = {
  record: ({kind, ...details}) =>
    journal.add({
      title: `Crash report: ${kind}`,
      text: JSON.stringify(details, (_, value: unknown) =>
        value instanceof Error ? String(value) : value,
      ),
    }),
};
