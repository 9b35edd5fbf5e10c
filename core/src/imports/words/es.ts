import type {ImportWords} from './en';

export const es: ImportWords = {
  fields: {
    name: 'Nombre',
    code: 'Código',
    barcode: 'Código de barras',
    spec: 'Especificación',
    unit: 'Unidad',
    costPrice: 'Precio de coste',
    costQty: 'Cantidad del coste',
    retailPrice: 'Precio minorista',
    wholesalePrice: 'Precio mayorista',
    stock: 'Existencias',
    stockValue: 'Valor de las existencias',
    warehouse: 'Almacén',
    minStock: 'Existencias mínimas',
    maxStock: 'Existencias máximas',
    taxRateId: 'Tipo impositivo',
    service: 'Servicio',
    dated: 'Perecedero',
    expiresOn: 'Fecha de caducidad',
    lot: 'Lote',
    groupId: 'Familia',
    subGroup: 'Subfamilia',
    supplierId: 'Proveedor',
    shelf: 'Estante',
    saleUnit: 'Unidad habitual de venta',
    purchaseUnit: 'Unidad habitual de compra',
    priceListId: 'Lista de precios',
    customer: 'Cliente',
    fromQty: 'Desde cantidad',
    fromUnits: 'Desde unidades sueltas',
    price: 'Precio',
    taxIncluded: 'Impuesto incluido',
    email: 'Correo electrónico',
    taxNumber: 'Número fiscal',
    variant: 'Variante',
    handle: 'Grupo de variantes',
    packUnit: 'Embalaje',
    packFactor: 'Unidades por embalaje',
    packBarcode: 'Código de barras del embalaje',
    packRetailPrice: 'Precio minorista del embalaje',
    packWholesalePrice: 'Precio mayorista del embalaje',
    active: 'Activo',
    inactive: 'Archivado',
    personName: 'Nombre o apellido',
    kind: 'Tipo',
    contact: 'Contacto',
    phone: 'Teléfono',
    address: 'Dirección',
    creditDays: 'Días de crédito',
    openingDate: 'Deuda desde',
    creditLimit: 'Límite de crédito',
    receivable: 'Por cobrar',
    payable: 'Por pagar',
    balance: 'Saldo',
    side: 'Debe o haber',
    cardNo: 'Número de tarjeta',
    holder: 'Titular',
    level: 'Nivel',
    discount: 'Descuento',
    points: 'Puntos',
  },
  remarks: {
    not_a_record:
      'Nada que importar: es un total, una línea divisoria, un encabezado repetido o una línea más del artículo anterior.',
    parent:
      '«{{value}}» solo agrupa sus variantes, que tienen sus propias filas.',
    total_or_heading: '«{{value}}» parece un total o el título de una sección.',
    above_headings:
      'Es de otra lista, situada sobre los encabezados leídos. Importa esa lista desde un archivo aparte.',
    extra_cells:
      'Tiene más celdas que encabezados. Puede que una coma o un punto y coma haya partido un valor.',
    required: 'Falta «{{column}}».',
    invalid: '«{{column}}» no concuerda con el resto de la fila.',
    too_long: '«{{column}}» es demasiado largo.',
    too_large: '«{{column}}» es demasiado grande.',
    negative: '«{{column}}» no puede ser menor que cero.',
    too_many_decimals: '{{column}}: {{value}} tiene demasiados decimales.',
    below_minimum: '«{{column}}» es menor que el mínimo.',
    not_a_number: '{{column}}: «{{value}}» no es un número.',
    not_a_date: '{{column}}: «{{value}}» no es una fecha.',
    unclear_date:
      '{{column}}: nada en la columna indica si {{value}} empieza por el día o por el mes. Elige el orden.',
    future_date: '{{column}}: {{value}} es una fecha futura.',
    unclear_number:
      '{{column}}: nada en la columna indica si {{value}} lleva signo decimal o separador de miles. Elige el signo decimal.',
    unclear_discount:
      '{{column}}: {{value}} puede ser lo que se paga o lo que se descuenta. Escribe lo que se descuenta, como 5%.',
    lost_digits:
      '{{column}}: Excel lo convirtió en {{value}} y perdió dígitos. Da formato de texto a la columna y escríbelo de nuevo.',
    became_date:
      '{{column}}: Excel lo convirtió en la fecha {{value}}. Da formato de texto a la columna y escríbelo de nuevo.',
    error_value:
      '«{{column}}» contiene el error {{value}}. Corrige la celda o vacíala.',
    repeated: '«{{value}}» ya está en la fila {{other}}.',
    same_record: 'La fila {{other}} ya corresponde a «{{value}}».',
    shared_key: '«{{column}}» es igual que en la fila {{other}}.',
    taken: '«{{column}}» ya lo usa {{other}}.',
    several_matches:
      'Tienes varios con el nombre «{{value}}» y esta fila no indica cuál es.',
    lookalike: 'Puede ser tu {{other}}, con otro código u otra dirección.',
    service_in_use:
      'Tiene existencias o documentos, así que no puede cambiar entre mercancía y servicio.',
    has_no_stock: '{{column}}: un servicio no tiene existencias.',
    value_without_stock:
      '«{{column}}» es {{value}}, pero la fila no tiene existencias.',
    unknown_rate:
      '{{column}}: no tienes el tipo «{{value}}». Añádelo en Ajustes → Impuestos o corrige la celda.',
    several_rates:
      '{{column}}: tienes varios tipos «{{value}}». Escribe el nombre y el porcentaje, como Exento (0%).',
    unit_in_use:
      'Su unidad no puede pasar de {{other}} a {{value}} porque ya hay documentos que la usan.',
    forbidden: 'Tu rol no permite crear ni cambiar este tipo de contacto.',
    rounded: '«{{column}}» se redondea a {{other}}.',
    divided:
      '{{column}}: el coste es de {{value}} unidades, así que una cuesta {{other}}.',
    one_kept:
      '{{column}}: {{value}} no se guarda. Solo cabe uno, que es {{other}}.',
    prices_differ:
      'Sus precios o costes difieren: {{value}}. Solo se conserva uno.',
    unknown_word: '{{column}}: «{{value}}» no se entiende y se ignora.',
    joined:
      'La fila {{other}} es el mismo producto y da sus existencias en {{value}}.',
    summed:
      'La fila {{other}} se suma a esta, pero sus demás datos son distintos y no se guardan.',
    left_as_stored:
      '{{column}}: la hoja de cálculo lo convirtió en {{value}}, así que se queda como lo tienes.',
    namesake:
      'Ya tienes un «{{value}}» con otra especificación u otro teléfono. Este se añade aparte.',
    stays_inactive: '«{{value}}» se desactivó aquí y sigue así.',
    lot_without_date:
      '{{column}}: se omite «{{value}}», porque un lote necesita fecha de caducidad.',
    dates_not_set:
      'Se omiten las fechas de caducidad, porque las existencias de este producto ya están en los libros. Cuéntalo lote por lote para darle fechas.',
    not_revalued:
      'El valor de sus existencias iniciales no cambia, porque hay documentos que las usan o los libros están cerrados. Corrígelo en el producto.',
    has_entries:
      'Ya tiene movimientos, así que su cifra inicial no pasa a {{value}}.',
    books_closed:
      'Los libros están cerrados, así que su cifra inicial no pasa a {{value}}.',
    two_levels:
      'Las familias tienen dos niveles, así que «{{value}}» se toma como {{other}}.',
    too_many_new:
      '«{{value}}» no se añade: un archivo solo puede añadir {{other}} familias y otros tantos proveedores.',
    unclear_supplier:
      'Su proveedor no se guarda: «{{value}}» es un cliente, está desactivado o es el nombre de varios proveedores.',
    not_its_unit:
      '«{{value}}» no es su unidad ni uno de sus embalajes, así que no queda como unidad habitual.',
    no_product:
      'No tiene el código, el código de barras ni el nombre de un producto.',
    unknown_product:
      'No tienes el producto «{{value}}». Impórtalo o créalo antes.',
    unknown_unit:
      '{{other}} no tiene una unidad ni un embalaje llamado «{{value}}».',
    no_holder:
      'No dice de quién es el precio. Añade una columna Lista de precios o Cliente, o encabeza los precios con el nombre de la lista.',
    unknown_list:
      'No tienes la lista de precios «{{value}}». Créala antes o corrige la celda.',
    unknown_customer:
      'No tienes el cliente «{{value}}». Impórtalo o créalo antes.',
    plain_price:
      'El precio {{value}} normal es del producto y se importa con un archivo de productos. Aquí necesita una cantidad a partir de la cual se aplica.',
    repeated_price: 'La fila {{other}} ya da este precio de {{value}}.',
    list_not_set:
      'Su lista de precios no se guarda: no tienes en uso una lista «{{value}}», o tienes varias. Créala e importa de nuevo el archivo.',
    no_warehouse:
      'Sus existencias en {{value}} no se guardan: solo el propietario puede crear ese almacén.',
  },
  causes: {
    empty: 'Este archivo no tiene filas bajo una fila de encabezados.',
    encoding:
      'La codificación de este archivo no es UTF-8. Indica cuál es, o guárdalo como «CSV UTF-8» o como .xlsx.',
    legacy_excel:
      'Es un archivo antiguo de Excel (.xls) o tiene contraseña. Guárdalo como .xlsx, sin contraseña.',
    not_a_spreadsheet:
      'No es un archivo CSV ni .xlsx, o está dañado. Guárdalo de nuevo como .xlsx.',
    broken_quotes:
      'Unas comillas de la fila {{row}} no se cierran al final de su celda. Corrígelas o guarda el archivo como .xlsx.',
    side_by_side:
      'Esta hoja tiene varias listas una al lado de otra. Ponlas una debajo de otra, bajo una sola fila de encabezados.',
    too_many_bytes:
      'Este archivo supera los {{most}} MB. Divídelo en otros más pequeños.',
    too_large_unpacked:
      'Descomprimido, este libro supera los {{most}} MB. Divídelo en otros más pequeños.',
    too_many_rows:
      'Este archivo tiene más de {{most}} filas. Divídelo en otros más pequeños.',
    too_many_columns:
      'La celda {{cell}} queda más allá de las {{most}} columnas que admite un archivo. Bórrala o quita las columnas que no necesites.',
    too_many_cells:
      'Este archivo tiene más de {{most}} millones de celdas. Quita las columnas que no necesites o divídelo.',
    too_many_figures:
      'Con {{columns}} columnas de existencias o precios, un archivo admite {{most}} filas. Divídelo en otros más pequeños.',
    too_many_sheets:
      'Este libro tiene más de {{most}} hojas. Copia la que necesitas en un libro nuevo.',
    too_long_row:
      'La fila {{row}} supera {{most}} MB. Acórtala o busca en ella unas comillas sin cerrar.',
    too_long_cell: 'Una celda de este libro supera {{most}} MB. Bórrala.',
    too_much_to_hold:
      'Este archivo necesita más memoria de la que el servidor tiene para él. Divídelo en otros más pequeños.',
    too_many_places:
      'Este archivo nombra más de {{most}} almacenes. Quita la columna si significa otra cosa.',
  },
  exports: {
    products: 'Productos',
    stock: 'Existencias',
    partners: 'Contactos',
    cards: 'Tarjetas de socio',
    prices: 'Precios',
    documents: 'Documentos',
  },
  headings: {
    avgCost: 'Coste medio',
    number: 'Número',
    date: 'Fecha',
    type: 'Tipo',
    voided: 'Anulado',
    reference: 'Referencia',
    net: 'Base imponible',
    rate: 'Tipo impositivo',
    partnerTaxNumber: 'NIF del contacto',
    voidReason: 'Motivo de anulación',
    partner: 'Contacto',
    toWarehouse: 'Almacén de destino',
    account: 'Cuenta',
    toAccount: 'Cuenta de destino',
    salesperson: 'Atendido por',
    source: 'Documento original',
    refund: 'Reembolso',
    item: 'Producto o categoría',
    qty: 'Cantidad',
    countedQty: 'Contado',
    price: 'Precio',
    priceFactor: 'Unidades que cubre el precio',
    amount: 'Importe',
    total: 'Total',
    paid: 'Pagado',
    waived: 'Redondeo',
    note: 'Nota',
  },
  partnerKinds: {
    customer: 'Cliente',
    supplier: 'Proveedor',
    both: 'Cliente y proveedor',
  },
  yes: 'Sí',
  no: 'No',
  usualUnit: 'ud',
  usualPack: 'caja',
};
