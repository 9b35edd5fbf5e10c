import type {auth as source} from '../en/auth';
import type {Translation} from '../translation';

export const auth: Translation<typeof source> = {
  tagline: 'Compra, vende, cuenta e imprime.',
  signIn: 'Iniciar sesión',
  ended: 'Se cerró tu sesión. Tus borradores siguen en este dispositivo.',
  server: {
    label: 'Dirección del servidor',
    hint: 'Cada negocio tiene el suyo. Pregunta al propietario.',
    invalid: 'Escribe una dirección como stock.example.com.',
    needsHttps: 'La dirección debe empezar por https://.',
    unreachable:
      'Ahí no responde ningún servidor de Stockslip. Revisa la dirección y tu conexión.',
  },
  address: {
    way: 'Correo o teléfono',
    label: 'Correo o número de teléfono',
    hint: 'Recibirás un código. No hay contraseña.',
    optionalHint: 'Opcional. Así podrás volver a entrar sin otra invitación.',
    noSender:
      'Este servidor no envía códigos por esa vía. Prueba con correo en vez de teléfono, o al revés.',
  },
  invite: {
    way: 'Invitación',
    label: 'Código de invitación',
    scan: 'Escanea la invitación',
    join: 'Unirme',
    notAnInvite: 'Eso no es una invitación de Stockslip.',
    wrong:
      'La invitación es incorrecta, ya se usó o caducó. Pide otra al propietario.',
  },
  code: {
    send: 'Enviarme un código',
    title: 'Escribe tu código',
    sentTo: 'Enviamos seis dígitos a {{address}}.',
    label: 'Código',
    sixDigits: 'El código tiene seis dígitos.',
    eitherWrong:
      'Este código o la invitación es incorrecto, ya se usó o caducó.',
    sendAgain: 'Enviar otro código',
    sentAgain: 'Te enviamos otro código.',
  },
  company: {
    title: 'Crea tu empresa',
    message: 'Serás su propietario y después podrás invitar a tu personal.',
    ownerName: 'Tu nombre',
    create: 'Crear empresa',
    another: 'Crear otra empresa',
    anotherNote: 'Con sus propios libros y personal',
    haveInvite: '¿Tienes invitación? Vuelve al inicio',
  },
  noCompany: {
    choose: {
      title: 'Elige una empresa',
      message: 'Te dieron acceso después de que iniciaras sesión.',
    },
    removed: {
      title: 'Ya no tienes acceso',
      message:
        'Un propietario de {{names}} te desactivó. Si es un error, pídele que te reactive y vuelve a entrar. Tus borradores siguen en este dispositivo.',
    },
    closed: {
      title: 'Necesitas una invitación',
      message:
        'No figuras en el personal de ninguna empresa de este servidor, y solo un propietario puede crear otra. Pide una invitación al propietario, o entra con el correo o el teléfono que usabas.',
    },
    back: 'Volver al inicio',
  },
  addAddress: {
    title: 'Añadir correo o teléfono',
    note: 'Para volver a entrar sin invitación',
    message:
      'Así podrás volver a entrar, en cualquier dispositivo, sin otra invitación.',
    action: 'Añadir',
    done: 'Ya puedes entrar con {{address}}.',
  },
  join: {
    title: 'Unirse a otra empresa',
    addressHint: 'El mismo con el que entras, para poder cambiar de empresa.',
  },
  signOut: {
    action: 'Cerrar sesión',
    title: '¿Cerrar sesión?',
    message:
      'Tus borradores se quedan en este dispositivo para cuando vuelvas a entrar.',
    lastOwnerTitle: 'Añade antes un correo o teléfono',
    lastOwner:
      'Ningún propietario de esta empresa tiene uno. Si cierras sesión, puede que nadie pueda volver a darte acceso.',
    needsInvite:
      'Necesitarás otra invitación del propietario para volver a entrar. Tus borradores se quedan en este dispositivo.',
  },
};
