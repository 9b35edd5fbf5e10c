import type {invoices as source} from '../en/invoices';
import type {Translation} from '../translation';

export const invoices: Translation<typeof source> = {
  profile: {
    title: 'Perfil del negocio',
    note: 'Logo, dirección y forma de pago, para las facturas',
    identity: 'Tu negocio',
    contact: 'Dirección y contacto',
    page: 'En facturas y estados de cuenta',
    emailHint: 'Aquí llegan las respuestas a lo que envíes por correo.',
    keptHint:
      'Cada documento conserva la dirección y la identificación fiscal con que se registró.',
    howToPay: 'Cómo pagar',
    howToPayHint: 'Por ejemplo, tu banco y tu número de cuenta.',
    paper: 'Tamaño del papel',
    papers: {a4: 'A4', letter: 'Carta'},
  },
  logo: {
    title: 'Logo',
    hint: 'Un archivo PNG o JPEG de hasta {{mb}} MB.',
    choose: 'Elegir un logo',
    saved: 'Logo guardado',
    remove: 'Quitar el logo',
    removeQuestion: '¿Quitar el logo?',
  },
  pdf: 'PDF',
  pdfOf: '{{title}} (PDF)',
  preparing: 'Creando el PDF…',
  mailTo: 'Enviar a {{address}}',
  addEmail: 'Añadir un correo para enviarlo',
  mailQuestion: '¿Enviarlo por correo?',
  mailMessage: '{{what}} se enviará en PDF a {{address}}.',
  send: 'Enviar',
  sending: 'Enviando…',
  sent: 'Enviado a {{address}}',
};
