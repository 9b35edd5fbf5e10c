import type {margins as source} from '../en/margins';
import type {Translation} from '../translation';

export const margins: Translation<typeof source> = {
  title: 'Costes que subieron',
  raised_one: '{{n}} producto cuesta más ahora.',
  raised_other: '{{n}} productos cuestan más ahora.',
  review: 'Revisar precios',
  customers_one: '{{n}} cliente: {{names}}',
  customers_other: '{{n}} clientes: {{names}}',
  following: 'Tarifas que siguen estos precios',
  raiseFor: 'Precio nuevo, para un {{margin}}',
  raiseNamed: 'Cambiar {{name}}',
  newPrice: 'Precio nuevo de {{name}}: {{price}}',
  reprice_one: 'Cambiar {{n}} precio',
  reprice_other: 'Cambiar {{n}} precios',
  keep: 'Mantener precios',
  keepAll: 'Mantener todos',
  keepNamed: 'Mantener los precios de {{name}}',
  keepQuestion_one: '¿Mantener los precios de {{n}} producto?',
  keepQuestion_other: '¿Mantener los precios de {{n}} productos?',
  keepMessage:
    'Aceptas el margen menor, y solo te avisamos de nuevo si el coste sube más.',
  more: 'Verás {{n}} más cuando resuelvas estos.',
  none: 'Ningún margen se ha reducido',
  noneHint:
    'Cuando una compra sube un coste, aquí verás los precios y clientes afectados.',
  wasCost: 'Antes costaba {{cost}}',
  itCost: 'Coste {{cost}}',
  perUnit: 'Por {{unit}}',
  nowPer: 'ahora, por {{unit}}',
  soldPer: 'vendido, por {{unit}}',
  noSales: 'Ninguna venta bajo coste',
  belowCostHint:
    'Una venta sale de esta lista a los {{days}} días, o antes si se anula, se devuelve o se corrige su coste.',
};
