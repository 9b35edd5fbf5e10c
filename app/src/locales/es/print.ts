import type {print as source} from '../en/print';
import type {Translation} from '../translation';

export const print: Translation<typeof source> = {
  preview: 'Vista previa del tique',
  posted: 'Registrado como {{number}}',
  restKept: 'Lo que no se entregó queda en un borrador nuevo.',
  next: 'Nuevo',
  copies: 'Copias',
  printCopies: 'Imprimir {{copies}} copias',
  sent_one: 'Enviado a {{name}}',
  sent_other: '{{count}} copias enviadas a {{name}}',
  missingCharacters: 'Este juego de caracteres imprime algunos como «?».',
  change: 'Cambiar',
  settings: 'Ajustes de impresora',
  settingsTitle: 'Impresora',
  choose: 'Elige una impresora',
  paired: 'Vinculada',
  nonePaired: 'Ninguna vinculada',
  pairedDevices: 'Vinculadas a este dispositivo',
  nearby: 'Cerca',
  links: {classic: 'Bluetooth', ble: 'Bluetooth LE', serial: 'serie'},
  dialog: 'Diálogo de impresión',
  dialogFailed:
    'No se abrió el diálogo de impresión. Recarga la página e inténtalo de nuevo.',
  anyPrinter: 'Cualquier impresora',
  printerOn: 'Impresora {{link}}',
  suits: {
    dialog: 'Cualquier impresora de este dispositivo, o un PDF',
    ble: 'Directo a una impresora portátil o de mostrador',
    serial:
      'Directo a una en un puerto serie, o vinculada por Bluetooth en los ajustes del dispositivo',
  },
  dialogOnly:
    'Para imprimir directo en una impresora térmica hacen falta Chrome o Edge y una dirección HTTPS.',
  chooseAgain:
    'No se imprimió nada. Enciende {{name}} y elígela en la lista del navegador.',
  inUse: 'En uso',
  pairing: 'Vinculando…',
  searching: 'Buscando…',
  searchAgain: 'Buscar de nuevo',
  noneFound: 'No se encontró ninguna impresora',
  noneFoundHint:
    'Enciende la impresora, acércala y busca de nuevo. En Android 11 o anterior, activa también la ubicación.',
  forget: 'Olvidar esta impresora',
  forgotten: 'Impresora olvidada',
  width: 'Ancho del papel',
  millimetres: '{{width}} mm',
  onEverySlip: 'En cada tique de {{company}}',
  header: 'Encabezado',
  headerExample: 'Dirección, teléfono o número fiscal',
  footer: 'Pie',
  footerExample: 'Condiciones o un agradecimiento',
  hardware: 'Funciones de la impresora',
  charset: 'Juego de caracteres',
  charsetHint: 'Si los acentos o el chino salen mal, imprime una prueba.',
  whichSample: '¿Qué muestra se imprime bien?',
  cut: 'Cortar tras cada copia',
  cutHint: 'Para impresoras con cortador',
  test: 'Imprimir prueba',
  noBluetooth:
    'Este dispositivo no tiene Bluetooth. Comparte el tique como texto.',
  bluetoothSilent:
    'El Bluetooth no responde. Apágalo, enciéndelo e inténtalo de nuevo.',
  permission: {
    title: 'Permite el Bluetooth para imprimir',
    message:
      'Stockslip solo usa el Bluetooth para encontrar tu impresora y enviarle tiques. Permítelo en los ajustes del dispositivo e inténtalo de nuevo.',
    action: 'Abrir ajustes',
  },
  off: {
    title: 'El Bluetooth está apagado',
    message: 'Activa el Bluetooth para conectar con la impresora.',
    action: 'Activar Bluetooth',
    still: 'Inténtalo de nuevo con el Bluetooth activado.',
  },
  failed: 'No se pudo imprimir',
  partlySent:
    '{{cause}}\n\nCopias enviadas: {{done}} de {{total}}. Al reintentar solo se envía el resto.',
  failures: {
    bluetooth_off: 'Se apagó el Bluetooth.',
    scan_failed:
      'La búsqueda no empezó. En los Android antiguos, la ubicación debe estar activada.',
    chooser_failed:
      'El navegador no abrió su lista de impresoras. Comprueba que este sitio tenga permiso para usarlas e inténtalo de nuevo.',
    pairing_failed:
      'No se pudo vincular {{name}}. Si pide un PIN, prueba 0000 o 1234.',
    unreachable:
      '{{name}} no responde. Comprueba que esté encendida, cerca y que no la use otro dispositivo.',
    not_a_printer:
      '{{name}} no es una impresora que Stockslip pueda usar. Elige otra.',
    paper_out: '{{name}} no tiene papel. Pon un rollo nuevo y cierra la tapa.',
    send_failed: 'El tique no llegó a {{name}}. Revisa el papel y la batería.',
  },
};
