import type {inspection as source} from '../en/inspection';
import type {Translation} from '../translation';

export const inspection: Translation<typeof source> = {
  title: 'Revisión',
  soldBy: 'Vendedor: {{name}}',
  modes: {normal: 'Normal', partial: 'Parcial'},
  progress: '{{inspected}} / {{ordered}}',
  search: 'Escanea o busca una línea',
  useKeyboard: 'Buscar o usar un lector de mano',
  status: {
    not_started: 'Sin empezar',
    short: 'Pendiente: {{qty}}',
    complete: 'Completa',
  },
  withPack: '{{progress}} · {{unit}} de {{factor}}',
  addOne: 'Sumar uno: {{name}}, {{note}}',
  typeCount: 'Escribir la cantidad: {{name}}, {{inspected}} / {{ordered}}',
  counted: '{{name}}: {{inspected}} de {{ordered}}',
  notOnOrder: 'No está en este pedido',
  alreadyComplete: 'Más de lo pedido: ya no falta nada de {{name}}',
  tooMany: 'Más de lo pedido. Pendiente de {{name}}: {{qty}}',
  noMatch: 'Ninguna línea coincide.',
  noneShort: 'No hay líneas incompletas.',
  showShort: 'Ver solo las incompletas',
  showAll: 'Ver todas las líneas',
  handBack: 'Devolver',
  restart: {
    label: 'Empezar de nuevo',
    title: '¿Empezar la revisión de nuevo?',
    message: 'Todas las líneas vuelven a 0.',
  },
  sheet: {
    ordered: 'Pedido',
    inspected: 'Revisado',
    loose: 'Sueltas',
    all: 'Está todo',
    tooMany: 'Más de lo pedido',
  },
  hints: {
    start: 'Escanea un artículo, toca su línea o escribe la cantidad.',
    complete: 'No falta nada.',
    short_one: '{{count}} línea incompleta. Cambia a Parcial para terminar.',
    short_other:
      '{{count}} líneas incompletas. Cambia a Parcial para terminar.',
    partial_one: '{{count}} línea incompleta. Solo se vende lo revisado.',
    partial_other: '{{count}} líneas incompletas. Solo se vende lo revisado.',
  },
  finish: 'Terminar',
  finished: 'Revisión terminada',
  overpaid: 'Ahora el total es {{total}}. Reduce el pago antes de registrar.',
  openOrder: 'Abrir el pedido',
  locked: {
    title: 'Este pedido está bloqueado',
    message: 'Se ha pasado a otro dispositivo o se ha enviado a registrar.',
  },
  noLines: {
    title: 'Aún no hay nada que revisar',
    message: 'Primero añade productos al pedido.',
  },
};
