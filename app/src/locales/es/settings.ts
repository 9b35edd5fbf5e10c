import type {settings as source} from '../en/settings';
import type {Translation} from '../translation';

export const settings: Translation<typeof source> = {
  groups: {
    business: 'Negocio',
    books: 'Contabilidad',
    data: 'Datos',
    phone: 'Este teléfono',
    you: 'Sesión',
  },
  staffNote: 'Invita a personas y elige qué hacen',
  warehouses: 'Almacenes',
  warehousesNote: 'Dónde se guarda la mercancía',
  accounts: 'Cuentas',
  accountsNote: 'Caja y bancos',
  categories: 'Categorías',
  categoriesNote: 'De gastos y otros ingresos',
  entry: 'Configuración de documentos',
  entryNote: 'Valores iniciales, precios y datos obligatorios',
  importProducts: 'Importar productos',
  importPartners: 'Importar contactos',
  importMembers: 'Importar socios',
  importNote: 'Desde una hoja de cálculo',
  export: 'Exportar',
  exportNote: 'Llévate una copia de todo',
  printer: 'Impresora',
  printerNote: 'Papel, encabezado, pie y copias',
  language: 'Idioma',
  followPhone: 'Como el teléfono',
  theme: 'Tema',
  themes: {
    dark: 'Oscuro',
    light: 'Claro',
    system: 'Como el teléfono',
  },
  switchCompany: 'Cambiar de empresa',
  server: 'Servidor: {{server}}',
  company: {
    title: 'Empresa',
    name: 'Nombre de la empresa',
    nameHint: 'Encabeza todos los tiques.',
    currency: 'Moneda',
    currencyFixed: 'Los libros se llevan en ella, así que no se puede cambiar.',
    waiveLimit: 'Límite de redondeo',
    waiveLimitHint:
      'Lo máximo que ventas y almacén pueden perdonar en un documento, o en los cobros de un cliente en un día.',
    backdateDays: 'Límite de fecha atrasada, en días',
    backdateDaysHint:
      'Cuántos días atrás pueden fechar un documento ventas y almacén, aunque haya esperado sin conexión.',
  },
  timeZone: {
    label: 'Zona horaria',
    hint: 'Decide cuándo empieza cada día.',
    search: 'Ciudad o país (en inglés)',
    noMatch: 'No se encontró',
    noMatchHint: 'Prueba con tu país o una gran ciudad cercana, en inglés.',
  },
  closing: {
    title: 'Cerrar los libros',
    closedThrough: 'Cerrados hasta el {{date}}',
    allOpen: 'Todas las fechas están abiertas',
    explanation:
      'En un día cerrado no se puede registrar ni anular nada, así que sus cifras no cambian.',
    lastDay: 'Último día que se cierra',
    history: 'Historial',
    noHistory: 'Los libros nunca se han cerrado.',
    canReopen: 'Podrás reabrirlos después. El historial muestra quién lo hizo.',
    mayChange: 'Las cifras que ya presentaste podrán cambiar.',
    close: {
      action: 'Cerrar los libros',
      question: '¿Cerrar los libros hasta el {{date}}?',
    },
    reopen: {
      action: 'Reabrir lo posterior',
      question: '¿Reabrir los días posteriores al {{date}}?',
    },
    reopenAll: {
      action: 'Reabrir todo',
      question: '¿Reabrir todos los días cerrados?',
    },
  },
};
