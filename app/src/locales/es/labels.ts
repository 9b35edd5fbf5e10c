import type {labels as source} from '../en/labels';
import type {Translation} from '../translation';

export const labels: Translation<typeof source> = {
  title: 'Etiquetas',
  action: 'Imprimir etiquetas',
  none: 'Aún no hay nada que etiquetar',
  about:
    'Una etiqueta lleva el nombre, el precio y el código de barras del producto. Imprímelas en la impresora de tiques o en hojas adhesivas.',
  add: 'Añadir un producto',
  preview: 'Vista previa de la etiqueta',
  printOn: 'Imprimir en',
  onto: {
    roll: 'Impresora de tiques',
    sheets: 'Hojas de etiquetas',
  },
  price: 'Precio de la etiqueta',
  prices: {
    retail: 'Precio minorista',
    wholesale: 'Precio mayorista',
    none: 'Sin precio',
  },
  copiesOf: 'etiquetas de {{name}}',
  oneOfEach: 'Una de cada',
  range: 'De {{least}} a {{most}}',
  tooMany: 'Se pueden imprimir hasta {{most}} etiquetas a la vez.',
  noBarcode: 'Sin código',
  withoutBarcode_one: 'Uno no tiene código de barras.',
  withoutBarcode_other: '{{count}} no tienen código de barras.',
  give_one: 'Asignarle uno',
  give_other: 'Asignarlos',
  given_one: 'Ya tiene código de barras.',
  given_other: 'Se asignaron {{count}} códigos de barras.',
  print_one: 'Imprimir {{count}} etiqueta',
  print_other: 'Imprimir {{count}} etiquetas',
  manyTitle: '¿Imprimir {{labels}} etiquetas?',
  manyMessage:
    'Comprueba que hay papel suficiente. Para detenerlas, apaga la impresora.',
  sent_one: 'Etiqueta enviada a {{name}}',
  sent_other: '{{count}} etiquetas enviadas a {{name}}',
  partlySent:
    '{{cause}}\n\nEtiquetas enviadas: {{done}} de {{total}}. Al reintentar solo se envían las demás.',
  makePdf_one: 'PDF de {{count}} etiqueta',
  makePdf_other: 'PDF de {{count}} etiquetas',
  papers: {
    a4: 'A4',
    letter: 'Carta',
  },
  sheetName: '{{paper}}, {{labels}} etiquetas',
  sheetSize: '{{width}} × {{height}} mm · Avery {{name}}',
  start: 'Empezar en la etiqueta',
  sheetsNeeded_one: '{{count}} hoja. Imprímela a tamaño real.',
  sheetsNeeded_other: '{{count}} hojas. Imprímelas a tamaño real.',
};
