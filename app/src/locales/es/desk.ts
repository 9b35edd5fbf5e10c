import type {desk as source} from '../en/desk';
import type {Translation} from '../translation';

export const desk: Translation<typeof source> = {
  search: {
    title: 'Buscar',
    prompt: 'Buscar producto, contacto o documento',
    field: 'Nombre, código, número o pantalla',
    results: 'Resultados',
    noDocuments:
      'No se pueden buscar documentos hasta que responda el servidor.',
  },
  grid: {
    lines: 'Líneas',
    qty: 'Cant.',
    off: 'Dto.',
    stock: 'Existencias',
    books: 'En libros',
    purpose: 'Concepto',
    addLine: 'Añadir una línea',
    prompts: {
      goods: 'Escanea, o escribe un nombre o código',
      settled: 'Escribe un importe, o pulsa Enter para el saldo',
      spent: 'Escribe un importe o una categoría',
      plain: 'Escribe un importe',
    },
    had: 'Tenía {{qty}}',
    due: 'vence el {{date}}',
    oneOf: 'Elige entre: {{choices}}.',
    notSure: 'No está claro a cuál se refiere. Elígelo en la lista.',
    noPartner: 'Nadie tiene ese nombre o teléfono.',
    parked: '{{column}} de «{{name}}», o Esc para escribirlo de nuevo',
    leftOut_one: 'No se añadió {{count}} fila',
    leftOut_other: 'No se añadieron {{count}} filas',
    row: 'Fila {{number}}',
    correct: 'Corregir',
    dropAll: 'Descartar todo',
    without: {
      message:
        'Lo que no se añadió no forma parte de este documento y no se guardará.',
      action: 'Seguir sin ello',
    },
    correctFirst: 'Corrige antes «{{text}}», o descártalo con Esc.',
    addFirst: 'Añade antes «{{text}}» con Enter, o bórralo.',
    pasted_one: 'Se añadió {{count}} fila pegada',
    pasted_other: 'Se añadieron {{count}} filas pegadas',
    causes: {
      no_match: 'Ningún producto tiene este código, código de barras o nombre.',
      several: 'Coincide con varios productos.',
      lost_digits:
        'La hoja de cálculo acortó este código. Da formato de texto a su columna y cópialo de nuevo.',
      unit: '{{name}} no tiene ninguna unidad llamada «{{unit}}».',
      not_returnable:
        'En el documento original queda menos {{name}} por devolver.',
      unclear: '«{{value}}» puede leerse de dos formas.',
    },
    refusals: {
      not_here_yet:
        'Los productos aún se están copiando a este dispositivo. Vuelve a pegar en un momento.',
      no_quantity:
        'No se pegó nada, porque ninguna columna se titula «Cantidad».',
      rival_columns:
        'No se pegó nada, porque dos columnas dan la cantidad, la unidad, el precio o el descuento. Copia solo una de cada.',
    },
    keys: {
      enter: 'Otra línea',
      tab: 'Otra celda',
      arrows: 'Moverse',
      partner: 'Cliente o proveedor',
      paid: 'Escribir lo pagado, o la cuenta',
      roundOff: 'Redondear, o quitar el redondeo',
      details: 'Abrir la línea',
      escape: 'Descartar lo escrito, o salir de la celda',
      remove: 'Quitar la línea',
      undo: 'Deshacer el último cambio en las líneas',
      paste: 'Pegar filas de una hoja de cálculo',
      save: 'Guardar el borrador',
      print: 'Imprimir el borrador',
      post: 'Registrar',
      all: 'Todas las teclas',
    },
  },
  unknown: {
    screen: 'No encontrada',
    title: 'No hay nada en esta dirección',
    message: 'Comprueba que el enlace esté completo y bien escrito.',
  },
  refused: {
    screen: 'Sin acceso',
    title: 'Tus roles no incluyen esta pantalla',
    message: 'El propietario puede cambiar tus roles en Ajustes.',
  },
  goHome: 'Ir a Inicio',
  latestDocuments: 'Últimos documentos',
};
