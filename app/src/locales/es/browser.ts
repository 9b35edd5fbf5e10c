import type {browser as source} from '../en/browser';
import type {Translation} from '../translation';

export const browser: Translation<typeof source> = {
  invited: 'Has abierto una invitación con la sesión ya iniciada.',
  update: {
    ready: 'Hay una versión nueva de Stockslip.',
    action: 'Actualizar',
    otherTabs: 'Cierra antes las demás pestañas de Stockslip.',
  },
  drafts: {
    evictable:
      'Este navegador puede borrar los borradores y los cierres en espera si le falta espacio o no se usa. Regístralos pronto, o instala Stockslip desde el menú del navegador.',
    plainHttp:
      'Sin HTTPS, este navegador puede borrar los borradores y los cierres en espera si le falta espacio o no se usa. Regístralos pronto.',
  },
  plainHttp:
    'Este servidor no tiene HTTPS, así que la conexión no es privada. Con HTTPS también podrías abrir la app sin conexión, escanear con la cámara y usar impresoras Bluetooth y USB.',
};
