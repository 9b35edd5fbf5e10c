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
  scale: {
    title: 'Etiquetas de balanza',
    how: 'La balanza escribe el peso o el importe en su código de barras. Dale al producto ese código con ceros en su lugar: {{barcode}}.',
    question: 'Qué llevan tus etiquetas',
    kinds: {
      none: 'Sin balanza',
      weight: 'Peso',
      price: 'Importe con decimales',
      wholePrice: 'Importe sin decimales',
    },
    unread: 'No se leen estas etiquetas',
    means: '{{figure}} es {{value}}',
    kilograms: '{{qty}} kg',
    notSetUp:
      'Es una etiqueta de balanza de {{name}}. ¿Lleva el peso o el importe?',
    setUp: 'Elegir',
    askOwner:
      'Es una etiqueta de balanza de {{name}}. Pide al propietario que configure Etiquetas de balanza en Ajustes.',
    noPrice:
      'Para leer sus etiquetas, {{name}} necesita el precio minorista que usa la balanza.',
  },
  denied: {
    title: 'Permite la cámara para escanear',
    message:
      'Stockslip no tiene permiso para usar la cámara. Actívalo en los ajustes del dispositivo.',
  },
  asking: 'Permite la cámara cuando el navegador lo pida.',
  refused: {
    title: 'El navegador bloquea la cámara',
    message:
      'Permite la cámara para este sitio en el icono junto a la dirección.',
  },
  busy: {
    title: 'La cámara no responde',
    message: 'Comprueba que esté conectada y que no la use otro programa.',
  },
  insecure: {
    title: 'La cámara necesita HTTPS',
    message:
      'Los navegadores no permiten la cámara en esta dirección. Escribe el código o usa un lector de mano.',
  },
  noDecoder: {
    title: 'No se cargó el lector de códigos',
    message: 'La primera vez necesita el servidor. Comprueba la conexión.',
  },
  missing: {
    title: 'Este dispositivo no tiene cámara',
    message: 'Escribe el código o usa un lector de mano.',
  },
};
