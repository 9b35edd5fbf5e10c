import type {settleVan as source} from '../en/settleVan';
import type {Translation} from '../translation';

export const settleVan: Translation<typeof source> = {
  title: 'Liquidar la furgoneta',
  which: 'Furgoneta',
  part: 'Parte de la liquidación',
  goods: 'Mercancía',
  cash: 'Efectivo',
  unloading: 'Descarga',
  product: 'Producto',
  products_one: '{{count}} producto',
  products_other: '{{count}} productos',
  difference: 'Diferencia',
  progress: '{{done}} de {{all}} contados',
  differing_one: '{{count}} producto con diferencia',
  differing_other: '{{count}} productos con diferencia',
  allThere: 'No falta ni sobra mercancía',
  asExpected: '{{name}} coincide',
  recount: 'Volver a contar {{name}}',
  same: 'Coincide',
  leave: 'Dejar una parte a bordo',
  stays: 'Queda',
  allStays: 'Dejarlo todo a bordo',
  add: 'Añadir un producto',
  addHint: 'Si encuentra algo que no figura, escanéelo o añádalo.',
  notListed: 'No figura en la lista',
  empty: 'La furgoneta está vacía',
  noGoods: 'No hay mercancía que liquidar.',
  startAgain: 'Empezar el recuento de nuevo',
  unposted_one:
    '{{count}} documento de este dispositivo no se pudo registrar. Hasta entonces, su mercancía y su efectivo cuentan como faltante o sobrante.',
  unposted_other:
    '{{count}} documentos de este dispositivo no se pudieron registrar. Hasta entonces, su mercancía y su efectivo cuentan como faltante o sobrante.',
  byDevice:
    'Estas cantidades son las de este dispositivo, con los documentos que esperan en él.',
  next: 'Siguiente',
  confirm: '¿Liquidar {{van}}?',
  settle: 'Liquidar',
  restAsExpected_one: '{{count}} producto no se contó, y se da por correcto.',
  restAsExpected_other:
    '{{count}} productos no se contaron, y se dan por correctos.',
  differs: 'Falta o sobra: {{names}}.',
  cashShort: 'Faltan {{amount}} en efectivo.',
  cashOver: 'Sobran {{amount}} en efectivo.',
  correcting:
    'Esta sustituye a {{number}}. Indique lo que había entonces a bordo.',
  last: 'Última liquidación',
  waits: 'La liquidación no se ha enviado',
  discardTitle: '¿Descartar esta liquidación?',
  noVan: 'No tiene ninguna furgoneta que liquidar',
  askForVan:
    'El propietario puede dar a un conductor un almacén y una cuenta propios, en Personal.',
  handingIn: 'Entrega',
  handedIn: 'Importe que entrega',
  handInAll: 'Entregarlo todo',
};
