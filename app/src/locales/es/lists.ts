import type {lists as source} from '../en/lists';
import type {Translation} from '../translation';

export const lists: Translation<typeof source> = {
  show: 'Mostrar',
  active: 'Activos',
  inactive: 'Inactivos',
  deactivate: 'Desactivar',
  reactivate: 'Reactivar',
  deactivated: 'Se desactivó {{name}}.',
  reactivated: 'Se reactivó {{name}}.',
  import: 'Importar un archivo',
  pulling: 'Copiando el catálogo a este dispositivo',
  offline: 'Sin conexión. Estas cifras son de {{when}}.',
  behind: 'No se pudo actualizar. Estas cifras son de {{when}}.',
  noMatches: 'Sin resultados',
  noMatchesFor: 'Nada coincide con «{{words}}». Prueba con menos letras.',
  noneHere: 'No hay nada en esta lista.',
  notHere: 'Aún no está en este dispositivo',
  notHereHint:
    'Aparecerá cuando el dispositivo se ponga al día con el servidor.',
  openingsLocked:
    'Los libros están cerrados hasta el {{date}}. Los saldos iniciales se podrán indicar cuando el propietario los reabra.',
  warehouses: {
    title: 'Almacenes',
    create: 'Crear un almacén',
    new: 'Nuevo almacén',
    edit: 'Editar almacén',
    none: 'Aún no hay almacenes',
    about:
      'Cualquier lugar con existencias: una tienda, un depósito o una furgoneta.',
  },
  accounts: {
    title: 'Cuentas',
    create: 'Crear una cuenta',
    new: 'Nueva cuenta',
    statement: 'Extracto',
    none: 'Aún no hay cuentas',
    about:
      'Cualquier lugar con dinero: la caja, una cuenta bancaria o un monedero.',
    opening: 'Saldo inicial',
    openingHint: 'Lo que tenía antes de tu primer documento aquí.',
    overdrawn: 'En descubierto',
  },
  categories: {
    title: 'Categorías',
    create: 'Crear una categoría',
    new: 'Nueva categoría',
    edit: 'Editar categoría',
    none: 'Aún no hay categorías',
    about: 'Agrupan tus gastos y otros ingresos en los informes.',
    kind: 'Se usa para',
    expense: 'Gastos',
    income: 'Ingresos',
  },
  groups: {
    title: 'Familias de productos',
    create: 'Crear una familia',
    new: 'Nueva familia',
    edit: 'Editar familia',
    none: 'Aún no hay familias',
    about:
      'Las familias, como Bebidas, y sus subfamilias, como Refrescos, filtran tus productos, existencias, recuentos e informes. Elige la familia de un producto en su ficha.',
  },
  entry: {
    title: 'Configuración de documentos',
    about:
      'Con qué empieza y qué exige cada tipo de documento, para toda la empresa.',
    warehouse: 'Almacén predeterminado',
    account: 'Cuenta predeterminada',
    noDefault: 'Sin predeterminar',
    priceSource: 'Precio sugerido',
    prices: {
      last: 'Último precio',
      retail: 'Precio minorista',
      wholesale: 'Precio mayorista',
    },
    lastPriceHint:
      'El último precio y descuento de ese contacto en esa unidad. Si no hay, o si cambia el precio de lista, se vende al minorista. Al comprar se usa el último precio pagado, o el de coste.',
    allowNegative: 'Permitir existencias negativas',
    allowNegativeHint:
      'Al registrar o anular, las existencias pueden quedar bajo cero.',
    negativeAllowed: 'Admite negativos',
    required: 'Campos obligatorios',
    requiredCount_one: '{{count}} campo obligatorio',
    requiredCount_other: '{{count}} campos obligatorios',
    fields: {
      partnerId: 'Contacto',
      accountId: 'Cuenta',
      memberCardId: 'Tarjeta de socio',
      sourceId: 'Documento original',
      note: 'Nota',
    },
  },
};
