import type {errors as source} from '../en/errors';
import type {Translation} from '../translation';

export const errors: Translation<typeof source> = {
  offlineTitle: 'Sin conexión',
  offline: {
    title: 'Sin conexión: guardado como borrador',
    noSignal:
      'Lo que no has registrado sigue en Borradores. Para consultar esto, revisa la conexión.',
    serverDown:
      'Lo que no has registrado sigue en Borradores. El servidor no está disponible por ahora.',
  },
  notSupportedTitle: 'No está en este servidor',
  loadTitle: 'No se pudo cargar',
  eitherFigure: 'Puede ser {{grouped}} o {{decimal}}. Escribe el que quieres.',
  crash: {
    title: 'Esta pantalla dejó de funcionar',
    message: 'Tus borradores y documentos registrados están a salvo.',
    back: 'Volver',
  },
  codes: {
    offline:
      'No se puede conectar con el servidor. Revisa la conexión y vuelve a intentarlo.',
    not_stored:
      'No hay conexión con el servidor y no se pudo guardar en el dispositivo. Libera espacio y vuelve a intentarlo.',
    unexpected: 'Algo salió mal. Vuelve a intentarlo.',
    invalid: 'Hay un dato que no se aceptó. {{problem}}',
    unreadable_file: 'No se puede leer este archivo.',
    unauthorized: 'Vuelve a iniciar sesión para continuar.',
    wrong_code: 'El código es incorrecto, ya se usó o caducó.',
    forbidden: 'Tu rol no lo permite. Consulta al propietario.',
    not_found: 'No se encontró en tu empresa.',
    duplicate: 'Ya lo usa {{name}}.',
    last_owner:
      'La empresa necesita un propietario que pueda volver a entrar. Antes, otro propietario debe añadir su correo o teléfono en Ajustes.',
    sign_up_closed:
      'En este servidor solo un propietario puede crear otra empresa.',
    changed_meanwhile:
      'No se guardó nada, porque entretanto hubo cambios en {{names}}. Revisa las cifras nuevas y aplica otra vez.',
    too_many_prices:
      'Son demasiados precios para un solo cambio. Elige menos productos o menos tipos de precio.',
    photos_full:
      'La foto no se guardó porque tu empresa no tiene sitio para más. Quita algunas o consulta a quien administra el servidor.',
    sms_used_up:
      'Este servidor ya envió todos sus SMS de hoy. Usa el correo o pide una invitación al propietario.',
    bad_logo:
      'Ese archivo no sirve como logo. Elige una imagen PNG o JPEG completa, de hasta 5 MB y 16 megapíxeles.',
    price_list_too_long:
      'Son demasiados productos para un PDF. Elige un grupo.',
    statement_too_long:
      'Es demasiado largo para un PDF. Elige menos días o exporta una hoja de cálculo.',
    no_email: 'Este contacto no tiene correo. Añádelo en su ficha.',
    no_mail_server:
      'Este servidor no está configurado para enviar correo. Comparte el PDF.',
    mail_not_sent:
      'El servidor de correo no lo aceptó. Inténtalo de nuevo o comparte el PDF.',
    code_not_sent:
      'El servidor no pudo enviar el código. Revisa la dirección y vuelve a intentarlo. Si sigue fallando, avisa a quien lo administra.',
    insufficient_stock: 'No hay existencias suficientes de {{names}}.',
    expired_stock: 'Las existencias sin caducar de {{names}} no alcanzan.',
    book_changed: 'Las existencias cambiaron desde que contaste {{names}}.',
    over_return:
      'Se devuelve más de lo comprado, o a un precio mayor: {{names}}.',
    over_delivery:
      'Es más de lo que queda del pedido {{number}}: {{names}}. Puede que alguien ya lo haya entregado.',
    order_changed:
      'Otra persona cambió el pedido {{number}} mientras lo editabas.',
    already_loaded:
      'Ya cargado, entregado o cerrado: {{numbers}}. Elige Preparar en el menú para actualizar la lista.',
    order_closed: 'El pedido {{number}} está cerrado y ya no se puede cambiar.',
    id_reused: 'Este borrador ya se registró con otro contenido.',
    already_settled:
      'Otra persona liquidó esta furgoneta mientras usted contaba. El propietario puede anular esa liquidación si la correcta es la suya.',
    over_settled: 'Alguien ya saldó o anuló parte de esto: {{numbers}}.',
    has_returns: 'Anula antes sus devoluciones: {{numbers}}.',
    card_balance: 'La tarjeta {{cardNo}} solo tiene {{balance}}.',
    credit_limit:
      'Supera el límite de crédito del cliente, de {{limit}}. Quedan {{available}}.',
    repeated_reference:
      'Esta factura del proveedor ya está registrada como {{number}}, con fecha {{date}}.',
    period_locked: 'Los libros están cerrados hasta el {{date}}.',
    undated_too_long:
      'Este producto ha tenido demasiados movimientos desde que dejó de llevar caducidad. Añádelo como producto nuevo con caducidad.',
    too_far_back:
      'Se han movido demasiadas existencias desde esa fecha. Corrígelo con una devolución o un recuento con fecha de hoy.',
    too_large: 'Es demasiado grande para enviarlo.',
    rate_limited_one:
      'Demasiados intentos. Espera un minuto y vuelve a intentarlo.',
    rate_limited_other:
      'Demasiados intentos. Espera {{count}} minutos y vuelve a intentarlo.',
    internal: 'El servidor tuvo un problema. Vuelve a intentarlo.',
    app_too_old:
      'Esta app es demasiado antigua para tu servidor. Actualízala para volver a registrar. Tus borradores se conservan.',
    server_too_old:
      'Tu servidor es demasiado antiguo para esta app. Pide a quien lo gestiona que lo actualice. Tus borradores se conservan.',
    not_supported:
      'Este servidor no ofrece esta función. Hace falta el servidor completo y actualizado de Stockslip.',
    unavailable: 'El servidor no está disponible. Inténtalo en un momento.',
  },
  fields: {
    required: 'Este dato es obligatorio.',
    invalid: 'Revisa lo que has escrito.',
    unknown: 'El servidor no conoce este campo. Quizá haya que actualizarlo.',
    not_allowed: 'Esto no se puede indicar aquí.',
    not_found: 'Ya no existe. Elige otro.',
    inactive: 'Está desactivado. Elige otro.',
    not_an_email: 'Escribe un correo, como nombre@example.com.',
    over_100_percent: 'Un tipo no puede superar el 100 %.',
    has_no_stock: 'Un servicio no tiene existencias.',
    holds_stock: 'Este producto tiene existencias iniciales. Ponlas antes a 0.',
    group_in_use:
      'Esta familia está en uso. Mueve antes sus productos y subfamilias.',
    too_deep:
      'Las familias tienen dos niveles: una subfamilia no puede contener otras.',
    not_a_unit: 'No es la unidad del producto ni uno de sus embalajes.',
    below_price_limit:
      'Rebaja más de lo que puedes. Pídeselo al propietario o a contabilidad.',
    list_in_use: 'Hay clientes en esta lista. Pásalos antes a otra.',
    rate_in_use: 'Este tipo está en uso. Pasa antes todo a otro tipo.',
    last_active: 'No hay más activos. Crea o reactiva otro primero.',
    too_long: 'Es demasiado largo.',
    too_many: 'Hay demasiados.',
    too_large: 'El número es demasiado grande.',
    too_small: 'El número es demasiado pequeño.',
    not_a_number: 'Escribe un número.',
    too_many_decimals: 'Usa menos decimales.',
    negative: 'No puede ser menor que cero.',
    not_positive: 'Debe ser mayor que cero.',
    not_a_date: 'Elige una fecha válida.',
    future_date: 'La fecha es demasiado lejana.',
    reversed_range: 'El final no puede ser anterior al inicio.',
    must_differ: 'Elige dos distintos.',
    wrong_kind: 'Este tipo no se puede usar aquí.',
    exceeds_total: 'Supera el total.',
    required_on_credit: 'Elige de quién es la deuda o paga el total.',
    over_waive_limit: 'Es más de lo que puedes redondear.',
    over_daily_waive_limit:
      'Con sus otros cobros de ese día, es más de lo que puedes redondear.',
    not_cash_rounding:
      'El redondeo de efectivo ha cambiado. Revisa el pago y vuelve a registrar.',
    card_needs_signal:
      'El saldo de una tarjeta solo se puede usar con conexión. Cobra de otra forma o inténtalo de nuevo.',
    exceeds_debt:
      'Es más de lo que queda por pagar. Bájalo, o baja el importe.',
    over_backdate_limit:
      'No puedes poner una fecha tan antigua. Elige un día posterior o pasa el borrador al propietario.',
    differs_from_source: 'Debe coincidir con el documento original.',
    voided: 'Está anulado. Elige su corrección, o ninguno.',
    needs_goods:
      'Un servicio solo se compra junto con mercancía. Regístralo como gasto.',
    differs_from_order: 'Debe ser igual que en el pedido.',
    below_delivered: 'Ya se ha entregado más que esto.',
    before_source: 'No puede ser anterior al documento original.',
    below_minimum: 'No puede ser menor que el mínimo.',
    repeated: 'Está repetido.',
    not_an_address:
      'Escribe un correo o un teléfono con prefijo de país, como +34.',
    exceeds_credit: 'Supera su saldo a favor.',
    in_use: 'No se puede cambiar porque ya hay documentos que lo usan.',
  },
};
