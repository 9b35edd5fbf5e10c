import type {handover as source} from '../en/handover';
import type {Translation} from '../translation';

export const handover: Translation<typeof source> = {
  title: 'Pasar borrador',
  code: 'Código del borrador',
  position: 'Código {{position}} de {{total}}',
  previous: 'Código anterior',
  next: 'Código siguiente',
  how_one: 'En el otro dispositivo, abre Borradores y escanea este código.',
  how_other:
    'En el otro dispositivo, abre Borradores y escanea los {{count}} códigos, en cualquier orden.',
  locked: 'Tu copia queda bloqueada hasta que te la devuelvan o la recuperes.',
  scanBack: 'Escanear de vuelta',
  takeBack: 'Recuperar',
  takeBackTitle: '¿Recuperar este borrador?',
  takeBackMessage:
    'No recibirás lo que se cambió o revisó en el otro dispositivo. Solo una de las dos copias se podrá registrar.',
  cannot: 'Este borrador no se puede pasar',
  gone: 'Este borrador ya no está en este dispositivo',
  receiveTitle: 'Recibir borrador',
  receiveHow:
    'Apunta la cámara al código del otro dispositivo o del tique del borrador. No hace falta conexión.',
  progress: 'Códigos leídos: {{read}} de {{total}}',
  missing: 'Falta escanear: {{positions}}',
  received: 'Borrador recibido',
  kept: {
    order: 'Revisión recibida. Se conservan tus cambios posteriores al pedido.',
    inspection: 'Ya tenías este pedido. Se conserva tu revisión.',
  },
  postedElsewhere:
    'Otro dispositivo registró uno de tus borradores como {{number}}.',
  inspectOnly:
    'Puedes revisar este pedido y devolverlo. Solo el personal de ventas puede cambiarlo o registrarlo.',
  readOnly:
    'Tu rol no puede cambiar ni registrar este borrador. Pásalo a alguien que pueda.',
  notStored:
    'Borrador recibido, pero sin guardar. Puede que el dispositivo no tenga espacio.',
  replaceTitle: 'Ya tienes este borrador',
  replaceMessage:
    'Al reemplazar tu copia se pierde lo que cambiaste o revisaste en este dispositivo.',
  replace: 'Reemplazar mi copia',
  keepMine: 'Conservar mi copia',
  problems: {
    empty: 'Añádele primero una línea.',
    too_many_lines:
      'Se pueden pasar hasta {{most}} líneas. Divídelo en borradores más pequeños.',
    too_large:
      'Tiene demasiado texto para códigos QR. Divídelo en borradores más pequeños.',
    foreign: 'Este código no es un borrador de Stockslip.',
    damaged:
      'Este código está dañado. Pide que lo muestren o impriman de nuevo.',
    newer_version:
      'Este código es de un Stockslip más reciente. Actualiza la aplicación en este dispositivo.',
    other_company: 'Este borrador pertenece a otra empresa.',
    not_your_role: 'Tu rol no trabaja con este tipo de documento.',
    posted: 'Este borrador ya se registró como {{number}}.',
    already_sent:
      'Este dispositivo ya envió este borrador al servidor. Ábrelo en Borradores para ver qué pasó con él.',
  },
};
