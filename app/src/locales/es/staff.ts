import type {staff as source} from '../en/staff';
import type {Translation} from '../translation';

export const staff: Translation<typeof source> = {
  title: 'Personal y roles',
  add: 'Invitar a alguien',
  alone:
    'Por ahora solo estás tú. Invita a tu personal y cada uno verá su trabajo en su dispositivo.',
  you: 'Tú',
  invited: 'Invitado',
  inviteEnded: 'Invitación caducada',
  signsInAs: 'Entra con {{address}}',
  noAddress:
    'Solo entra con invitación. Puede añadir su correo o teléfono en Ajustes.',
  wayBack: {
    address: 'Podrá volver a entrar con {{address}}.',
    invite: 'Necesitará otra invitación para volver a entrar.',
  },
  name: 'Nombre',
  roles: 'Roles',
  ownAccount: 'Cuenta propia',
  ownAccountHint:
    'Puede verla, contarla y vaciarla, y sus documentos parten de ella.',
  ownWarehouse: 'Almacén propio',
  ownWarehouseHint:
    'Puede verlo, contarlo y vaciarlo, y sus documentos parten de él.',
  noPlace: 'Sin asignar',
  yourRolesChanged:
    'Tus roles han cambiado, así que se cerraron las pantallas abiertas.',
  needsRole: 'Elige al menos un rol.',
  duties: {
    owner: 'Todo, incluidos personal, ajustes y anulaciones',
    sales: 'Vende, acepta devoluciones y cobra. No ve costes',
    warehouse: 'Compra, traslada y cuenta. Ve costes',
    bookkeeper: 'Pagos, gastos, saldos y ganancia',
    accountant: 'Consulta y exporta todo, sin cambiar nada',
  },
  createInvite: 'Crear invitación',
  newInvite: 'Nueva invitación',
  invite: {
    title: 'Invitación para {{name}}',
    howTo:
      'Debe escanear esto con la cámara del móvil, o en Invitación dentro de la app. Compartir lo envía como enlace.',
    qr: 'La invitación como código QR',
    validity: 'Sirve una sola vez, hasta el {{date}}.',
    message:
      'Únete a {{company}} en Stockslip:\n{{link}}\n\nO bien, en la app:\nDirección del servidor: {{server}}\nCódigo de invitación: {{inviteCode}}',
  },
  signOut: {
    action: 'Cerrar sus sesiones',
    question: '¿Cerrar todas las sesiones de {{name}}?',
    effect: 'Úsalo si se pierde un dispositivo. {{wayBack}}',
    done: 'Se cerraron las sesiones de {{name}}.',
  },
  deactivate: {
    action: 'Desactivar',
    question: '¿Desactivar a {{name}}?',
    effect:
      'Perderá el acceso de inmediato. Sus documentos registrados se conservan.\n\nLos borradores y las ventas hechas sin señal solo están en su dispositivo y ya no se podrán registrar. Pídale que los registre antes. Si queda alguno, reactive a la persona para que pueda hacerlo.',
    done: 'Se desactivó a {{name}}.',
  },
  reactivate: {
    action: 'Reactivar',
    question: '¿Reactivar a {{name}}?',
    effect: '{{wayBack}}',
    done: 'Se reactivó a {{name}}.',
  },
};
