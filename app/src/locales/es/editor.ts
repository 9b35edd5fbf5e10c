import type {editor as source} from '../en/editor';
import type {Translation} from '../translation';

export const editor: Translation<typeof source> = {
  draft: 'Borrador',
  labelled: '{{label}}: {{value}}',
  lines_one: '{{count}} línea',
  lines_other: '{{count}} líneas',

  saveDraft: 'Guardar',
  post: 'Registrar',
  postAnyway: 'Registrar de todos modos',
  inspect: 'Revisar',
  handOver: 'Pasar a otro dispositivo',
  handBack: 'Devolver',
  getBack: 'Recuperarlo',
  saved: 'Borrador guardado',
  notSaved: 'Sin guardar. Puede que el dispositivo no tenga espacio.',
  sending: 'Espera a que se registre.',
  needsLines: 'Añade primero una línea.',
  waiting:
    'Esperando conexión. Regístralo aquí o con «Registrar todos» en Borradores.',
  bookedAsOf: 'Se anotará con la hora del primer intento: {{time}}.',
  correction: {
    inPlace: 'Corrige {{number}} y conserva su fecha y su lugar en ese día.',
    redated: 'Corrige {{number}}, con otra fecha.',
    makeNew: 'Convertir en documento nuevo',
  },
  unanswered:
    'El servidor no respondió, así que puede estar ya registrado. Podrás cambiarlo cuando el servidor lo confirme. Registrarlo otra vez no lo duplica.',
  handedOver:
    'Este borrador está en otro dispositivo y queda bloqueado hasta que lo recuperes.',
  overCreditLimit: 'Supera el límite de crédito',
  gone: {
    title: 'Este borrador ya no está aquí',
    message: 'Se ha registrado o eliminado.',
  },

  details: 'Detalles',
  refund: 'Reembolso',
  withCard: 'Tarjeta de socio {{cardNo}}',
  creditLeft: 'Quedan {{amount}} de crédito',
  creditOver: 'Supera el límite de crédito en {{amount}}',
  fields: {
    partner: 'Cliente o proveedor',
    warehouse: 'Almacén',
    account: 'Cuenta',
    from: 'Origen',
    to: 'Destino',
    date: 'Fecha',
    salesperson: 'Vendedor',
    memberCard: 'Tarjeta de socio',
    source: 'Documento original',
    taxRate: 'Tipo impositivo',
    reference: 'Referencia',
    note: 'Nota',
    paid: 'Pagado',
    waived: 'Redondeo',
    product: 'Producto',
    qty: 'Cantidad',
    counted: 'Contado',
    unit: 'Unidad',
    price: 'Precio',
    priceUnit: 'A qué corresponde el precio',
    discount: 'Descuento',
    percentOff: 'Dto. %',
    amount: 'Importe',
    category: 'Categoría',
  },
  partner: {
    customer: {
      label: 'Cliente',
      none: 'Cliente de mostrador',
      choose: 'Elige un cliente',
    },
    supplier: {
      label: 'Proveedor',
      none: 'Sin proveedor',
      choose: 'Elige un proveedor',
    },
    payee: {
      label: 'Beneficiario',
      none: 'Sin beneficiario',
      choose: 'Elige a quién se paga',
    },
  },
  source: {
    linked: 'Devolución de {{number}}',
    search: 'Número o nombre',
    noneLeft: 'En {{number}} no queda más {{name}} por devolver.',
    unlink: 'Sin documento original',
    noneTitle: 'No hay documentos',
    noneMessage: 'Prueba con otro número, cliente o proveedor.',
  },
  oneWarehouse:
    'Un traslado necesita un segundo almacén. El propietario puede añadirlo.',
  oneAccount:
    'Un traspaso necesita una segunda cuenta. El propietario puede añadirla.',
  nothingToReturn: 'Ya se ha devuelto todo.',

  addProduct: 'Añadir un producto',
  addShort: 'Producto',
  createProduct: 'Crear producto',
  noGoods: 'Busca un producto o escanea su código de barras.',
  noMatch: 'Ningún producto coincide con «{{query}}».',
  codeNotHereYet:
    'Los productos aún se están copiando a este dispositivo. Vuelve a probar {{code}} en un momento.',
  unknownCode: 'Ningún producto tiene el código {{code}}.',
  full: 'Un documento admite hasta {{most}} líneas. Pon el resto en otro.',
  editLine: 'Editar {{name}}',
  removed: 'Se quitó {{name}}',
  priceFor: 'Precio por {{qty}}',
  priceOrigins: {
    partner: 'Su último precio',
    anyone: 'Último precio pagado',
    retailPrice: 'Precio minorista',
    wholesalePrice: 'Precio mayorista',
    costPrice: 'Precio de coste',
  },
  pricePer: '{{price}} / {{unit}}',
  percentOff: '{{percent}} dto.',
  inStock: 'Existencias: {{qty}}',
  outlookInAll: {
    low: 'Deja {{qty}} en total, bajo el mínimo',
    over: 'Sube a {{qty}} en total, sobre el máximo',
  },
  outlook: {
    out: 'Sin existencias',
    short: 'Solo hay {{qty}}',
    low: 'Deja {{qty}}, bajo el mínimo',
    over: 'Sube a {{qty}}, sobre el máximo',
  },
  keypad: {
    name: 'Teclado',
    point: 'Separador decimal',
    back: 'Borrar la última cifra',
  },

  count: {
    fill: 'Cargar productos',
    emptyWarehouse: 'No constan existencias en {{name}}.',
    start: {
      books: 'Partir de lo registrado',
      booksNote: 'Luego cambia solo lo que no coincida.',
      zero: 'Partir de cero',
      zeroNote: 'Luego escanea o anota todo lo que encuentres.',
    },
    filledAgain:
      'Productos cargados de nuevo. Se conservan las líneas que cambiaste.',
    earlier: 'Se compara con los libros del {{date}}.',
    earlierOffline: 'Los libros del {{date}} necesitan conexión.',
    agrees: 'En libros: {{book}}',
    surplus: 'En libros: {{book}} · sobrante {{qty}}',
    shortage: 'En libros: {{book}} · faltante {{qty}}',
    differences_one: '{{count}} diferencia',
    differences_other: '{{count}} diferencias',
    answerAll: 'Decidir las {{lines}} líneas a la vez',
    keepCount: 'Mantener mi recuento',
    keepCountWhen: 'Si contaste después del movimiento',
    keepCountIn: 'Si contaste tras la entrada de {{qty}}',
    keepCountOut: 'Si contaste tras la salida de {{qty}}',
    keepDifference: 'Mantener mi diferencia',
    keepDifferenceWhen: 'Si contaste antes del movimiento',
    keepDifferenceIn: 'Si contaste antes de la entrada de {{qty}}',
    keepDifferenceOut: 'Si contaste antes de la salida de {{qty}}',
  },

  repeatedReference: '¿Registrar otra vez esta factura?',
  withReference: 'Referencia {{reference}}',
  referenceHint: {
    supplier: 'El número de la factura del proveedor.',
    other: 'El número que le da la otra parte, como su pedido.',
  },
  service: 'Servicio',
  freight: 'Se suma al coste',
  onlyServices: 'Solo tiene servicios, así que no hay nada que contar.',
  isService: '{{name}} es un servicio y no tiene existencias.',
  tax: {
    included: 'Incluye {{tax}} {{amount}}',
    added: '{{net}} + {{tax}} {{amount}}',
    amountWith: 'Importe con {{tax}}',
    amountWithout: 'Importe sin {{tax}}',
    pricesInclude: 'Precios con {{tax}}',
    pricesExclude: 'Precios sin {{tax}}',
    switching:
      'Al cambiar se convierten los precios sugeridos. Las cifras escritas quedan igual.',
    asSource:
      'Una devolución lleva los tipos y los precios de su documento original.',
    correct: 'Ajustar a la factura',
    onInvoice: '{{tax}} de la factura',
    corrected: '{{tax}} según la factura del proveedor.',
    dropCorrection: 'Quitar ajuste',
    lapsed: 'Se recalculó el {{tax}}. Compáralo con la factura.',
  },

  fromBalance: 'Todo · toca para cambiar',
  addAmount: 'Añadir un importe',
  needsCategory: 'Elige una categoría.',
  money: {
    receipt: {
      title: 'Dinero cobrado',
      line: 'A cuenta de su saldo',
      empty: 'Anota lo que te pagó un cliente u otro ingreso.',
    },
    payment: {
      title: 'Dinero pagado',
      line: 'A cuenta de tu saldo',
      empty: 'Anota lo que pagaste a un proveedor.',
    },
    refundIn: {
      title: 'Reembolso cobrado',
      line: 'Reembolso de saldo a favor',
      empty: 'Anota lo que te devolvió un proveedor.',
    },
    refundOut: {
      title: 'Reembolso pagado',
      line: 'Reembolso de saldo a favor',
      empty: 'Anota lo que devolviste a un cliente.',
    },
    expense: {
      title: 'Dinero gastado',
      line: 'Gasto',
      empty: 'Anota cuánto se gastó y en qué.',
    },
    transfer: {
      title: 'Dinero traspasado',
      line: 'Traspaso',
      empty: 'Anota cuánto pasa de una cuenta a otra.',
    },
  },

  overdrawn: '{{name}} quedará en negativo: {{balance}}.',
  checkout: {
    name: 'Forma de pago',
    inFull: 'Todo',
    roundOff: 'Redondear {{amount}}',
    roundedOff: '{{amount}} de redondeo',
    waiveLimit: 'Puedes redondear hasta {{amount}}.',
    waivedShare:
      'El documento original se redondeó. A esta devolución le corresponde {{amount}}.',
    waiveMeaning: 'Esta parte se perdona: queda saldada sin mover dinero.',
    pay: {
      title: 'Pago',
      field: 'Pagado',
      summary: 'Pagado {{amount}}',
      nothing: 'Sin pagar',
      later: 'A crédito',
      rest: '{{amount}} a crédito',
    },
    refund: {
      title: 'Reembolso',
      field: 'Devuelto',
      summary: 'Reembolso {{amount}}',
      nothing: 'Sin reembolso',
      later: 'Restar del saldo',
      rest: 'Resta {{amount}} del saldo',
    },
  },

  overReturn: {
    linked: {
      none: 'En el documento original no queda nada de esto por devolver.',
      qty: 'De esta línea solo queda por devolver: {{qty}}.',
      price:
        'El documento original permite como máximo {{price}}, tras el descuento.',
    },
    unlinked: {
      none: 'En las ventas a este cliente no queda nada de esto por devolver. Solo el propietario puede aceptarlo.',
      qty: 'De las ventas a este cliente queda por devolver: {{qty}}. Solo el propietario puede aceptar más.',
      price:
        'Las ventas a este cliente permiten como máximo {{price}}, tras el descuento. Baja el precio o elige el documento original en Más.',
    },
  },
  inlineErrors: {
    short:
      'Había {{qty}} cuando intentaste registrarlo. Si hay más, anota una compra o un recuento y vuelve a intentarlo.',
    shortThen:
      'Solo había {{qty}} antes del recuento del {{date}}. Si había más, registra antes la compra que falta, con fecha anterior.',
    shortOfLater:
      'Desde entonces salió más que esto. Revisa el recuento o registra antes lo que entró.',
    bookChanged: 'Hubo movimientos. Constan {{qty}}.',
    unitChanged: 'Esta unidad ha cambiado. Elígela de nuevo.',
    sameWarehouse: 'Elige dos almacenes distintos.',
    sameAccount: 'Elige dos cuentas distintas.',
  },

  inspection: {
    in_progress: 'La revisión no ha terminado.',
    complete: 'Revisado por completo.',
    partial: 'Revisado en parte. Solo se registrará lo revisado.',
  },
  postsInspected: 'Se registra lo revisado: {{qty}}',
  uninspected: {
    title: 'La revisión no ha terminado',
    message: 'Se registrará todo lo pedido, esté revisado o no.',
  },

  conflict: {
    thisDraft: 'Este borrador',
    differs: 'Distinto',
    open: 'Abrir',
    keep: 'Guardar como borrador nuevo',
    keepTitle: '¿Convertirlo en un borrador aparte?',
    keepMessage:
      'Al registrarlo habrá un segundo documento, además del ya registrado.',
  },
};
