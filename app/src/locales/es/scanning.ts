import type {scanning as source} from '../en/scanning';
import type {Translation} from '../translation';

export const scanning: Translation<typeof source> = {
  camera: 'Cámara',
  openSettings: 'Abrir ajustes',
  barcode: {
    title: 'Escanear un código de barras',
    hint: 'Coloca el código de barras dentro del marco.',
  },
  qr: {
    title: 'Escanear un código QR',
    hint: 'Coloca el código QR dentro del marco.',
  },
  denied: {
    title: 'Permite la cámara para escanear',
    message:
      'Stockslip no tiene permiso para usar la cámara. Actívalo en los ajustes del teléfono.',
  },
  missing: {
    title: 'Este teléfono no tiene cámara',
    message: 'Escribe el código o usa un lector de mano.',
  },
};
