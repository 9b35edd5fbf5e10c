import type {Devices} from '@stockslip/app/src/devices/devices';
import {DatePicker} from './DatePicker';
import {files} from './files';
import {photos} from './photos';
import {createPrinters} from './printer/printers';
import {scanner} from './scanner/scanner';
import {sharing} from './sharing';

// A browser asks for itself, at the moment that the camera or a chooser opens.
const granted = async () => 'granted' as const;

export const peripherals = {
  printer: createPrinters(navigator),
  scanner,
  permissions: {check: granted, request: granted},
  DatePicker,
  photos,
  files,
  sharing,
} satisfies Partial<Devices>;
