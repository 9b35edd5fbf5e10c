import type {documents as source} from '../en/documents';
import type {Translation} from '../translation';

export const documents: Translation<typeof source> = {
  one: 'Documento',
  search: 'Número o contacto',
  filters: {
    type: 'Tipo',
    dates: 'Fechas',
    partner: 'Contacto',
    status: 'Estado',
  },
  statuses: {posted: 'Registrado', voided: 'Anulado'},
  since: 'Desde el {{date}}',
  until: 'Hasta el {{date}}',
  none: 'Aún no hay documentos',
  noneHint:
    'Todo lo que registres queda aquí, para buscarlo y volver a imprimirlo.',
  create: 'Crear un documento',
  noMatch: 'Ningún documento coincide',
  noMatchHint: 'Revisa el número o usa menos filtros.',
  clearFilters: 'Quitar filtros',
  lines_one: '{{count}} línea',
  lines_other: '{{count}} líneas',
  off: '{{percent}} de dto.',
  againstBook: 'En libros {{book}} · Diferencia {{difference}}',
  warehouse: 'Almacén',
  from: 'Origen',
  to: 'Destino',
  note: 'Nota',
  details: 'Detalles',
  memberCard: 'Tarjeta de socio',
  points: 'Puntos',
  handledBy: 'Responsable',
  postedBy: 'Registrado por',
  postedAt: 'Registrado el',
  corrects: 'Corrige',
  waitedSince: 'En espera desde',
  voidedBy: 'Anulado por {{name}}',
  voidedAt: 'Anulado el',
  refund: 'Reembolso',
  returnOf: 'Devolución de',
  returns: 'Devoluciones',
  copy: 'Copiar a borrador',
  startReturn: 'Iniciar devolución',
  void: {
    action: 'Anular',
    title: '¿Anular {{number}}?',
    effect:
      'Existencias, saldos e informes quedarán como si nunca se hubiera registrado. Conserva su número y se puede seguir buscando. No se puede deshacer.',
    reason: 'Motivo',
    reasonExample: 'Duplicado, cliente equivocado…',
    confirm: 'Anular documento',
    done: '{{number}} anulado',
    insufficient_stock:
      'Parte de esta mercancía ya salió, y anularlo dejaría las existencias bajo cero. Anula antes esos documentos o da entrada a más existencias.',
    beforeCount:
      'Parte de esta mercancía salió antes de un recuento, y anularlo dejaría las existencias bajo cero. Anula antes esos documentos o registra lo que entró con fecha anterior a ese recuento.',
    left: 'Quedan {{qty}} {{unit}}',
    leftThen: 'Había {{qty}} {{unit}} antes del recuento del {{date}}',
    period_locked:
      'Los libros están cerrados hasta el {{date}}. Reábrelos en Ajustes para anularlo.',
    offline:
      'El servidor no respondió. Inténtalo cuando tengas conexión: anular dos veces no causa daño.',
  },
};
