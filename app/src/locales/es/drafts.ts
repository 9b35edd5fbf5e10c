import type {drafts as source} from '../en/drafts';
import type {Translation} from '../translation';

export const drafts: Translation<typeof source> = {
  receive: 'Recibir un borrador',
  postAll: 'Registrar todos ({{waiting}} en espera)',
  postedSome: 'Registrados: {{posted}} de {{all}}',
  withheld:
    'Tus roles ya no muestran costes, así que tus borradores de compra están ocultos. Siguen en este dispositivo.',
  empty: {
    title: 'No hay borradores',
    message:
      'Cada documento se guarda aquí mientras escribes y sigue en este dispositivo hasta que se registra.',
  },
  status: {
    notSaved: 'Sin guardar',
    refused: 'No aceptado',
    conflict: 'Registrado distinto',
    changed: 'Hay que registrarlo',
    unanswered: 'Sin respuesta',
    waiting: 'En espera',
    handedOver: 'En otro dispositivo',
    in_progress: 'En revisión',
    partial: 'Revisado en parte',
    complete: 'Revisado',
  },
  date: {
    old: 'Supera el límite de fecha atrasada ({{days}} d). Para conservarla, pasa el borrador al propietario o pídele que amplíe el límite.',
    oldCorrection:
      'Supera el límite de fecha atrasada ({{days}} d). Pasa la corrección al propietario o conviértela en documento nuevo.',
    closed:
      'Los libros están cerrados hasta el {{date}}. Elige un día posterior, o que el propietario los reabra en Ajustes.',
  },
  outcomes: {
    posted: 'Registrado como {{number}}',
    postedWithRest:
      'Registrado como {{number}}. Lo no entregado es un borrador nuevo.',
    deactivated:
      'Se ha desactivado: {{names}}. Pide que se reactive y vuelve a registrar, o elige otro.',
    gone: 'Ya no existe en tu empresa: {{names}}. Quítalo o elige otro, y vuelve a registrar.',
    storageFailed:
      'No se pudo guardar el borrador, así que no se envió. Libera espacio en el dispositivo e inténtalo de nuevo.',
  },
  delete: {
    action: 'Eliminar borrador',
    title: '¿Eliminar este borrador?',
    message: 'No se puede deshacer.',
    handedOver:
      'El otro dispositivo conserva su copia y aún puede registrarla.',
    wasPosted:
      'Ya estaba registrado como {{number}}. El propietario puede anularlo.',
    mayBePosted:
      'Puede que ya esté registrado. Podrás eliminarlo cuando responda el servidor.',
    failed: 'No se pudo eliminar el borrador. Inténtalo de nuevo.',
  },
  unreadable: {
    all: 'No se pudieron leer los borradores de este dispositivo. No se ha eliminado nada.',
    some_one: 'No se pudo leer {{count}} borrador. Sigue en este dispositivo.',
    some_other:
      'No se pudieron leer {{count}} borradores. Siguen en este dispositivo.',
    delete_one: 'Eliminar el borrador ilegible',
    delete_other: 'Eliminar los borradores ilegibles',
  },
};
