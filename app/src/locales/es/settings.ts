import type {settings as source} from '../en/settings';
import type {Translation} from '../translation';

export const settings: Translation<typeof source> = {
  groups: {
    business: 'Negocio',
    books: 'Contabilidad',
    optional: 'Para activar si hace falta',
    data: 'Datos',
    phone: 'Este dispositivo',
    you: 'Sesión',
  },
  services: 'Servicios',
  servicesNote: 'Repartos y fletes, sin existencias',
  warehouses: 'Almacenes',
  accounts: 'Cuentas',
  categories: 'Categorías',
  categoriesNote: 'De gastos y otros ingresos',
  entry: 'Configuración de documentos',
  entryNote: 'Valores iniciales, precios y datos obligatorios',
  importProducts: 'Importar productos',
  importPartners: 'Importar contactos',
  importMembers: 'Importar socios',
  export: 'Exportar',
  exportNote: 'Llévate una copia de todo',
  printer: 'Impresora',
  language: 'Idioma',
  followPhone: 'Como el sistema',
  theme: 'Tema',
  themes: {
    dark: 'Oscuro',
    light: 'Claro',
    system: 'Como el sistema',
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
    search: 'Ciudad o país',
    noMatch: 'No se encontró',
    noMatchHint: 'Prueba con tu país o una gran ciudad cercana.',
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
