import type {Language} from '../text/languages';

/** The words of orders on slips, PDFs and spreadsheets, which screens share. */
const en = {
  kinds: {customer: 'Customer order', supplier: 'Supplier order'},
  /** What the partner expects the sheet to be called. */
  sheets: {customer: 'Order confirmation', supplier: 'Purchase order'},
  statuses: {open: 'Open', done: 'Done', closed: 'Closed'},
  orders: 'Orders',
  order: 'Order',
  status: 'Status',
  due: 'Delivery date',
  driver: 'Driver',
  delivered: 'Delivered',
  left: 'Left',
  toCome: 'Still to deliver',
  notSent: 'DRAFT - NOT SENT',
  notABill: 'This is an order, not an invoice.',
};

export const orderWords: Record<Language, typeof en> = {
  en,
  es: {
    kinds: {customer: 'Pedido de cliente', supplier: 'Pedido a proveedor'},
    sheets: {customer: 'Confirmación de pedido', supplier: 'Orden de compra'},
    statuses: {open: 'Abierto', done: 'Completo', closed: 'Cerrado'},
    orders: 'Pedidos',
    order: 'Pedido',
    status: 'Estado',
    due: 'Fecha de entrega',
    driver: 'Repartidor',
    delivered: 'Entregado',
    left: 'Pendiente',
    toCome: 'Pendiente de entrega',
    notSent: 'BORRADOR - SIN ENVIAR',
    notABill: 'Esto es un pedido, no una factura.',
  },
  zh: {
    kinds: {customer: '客户订单', supplier: '供应商订单'},
    sheets: {customer: '订单确认单', supplier: '采购订单'},
    statuses: {open: '未完成', done: '已完成', closed: '已关闭'},
    orders: '订单',
    order: '订单',
    status: '状态',
    due: '交货日期',
    driver: '送货员',
    delivered: '已交货',
    left: '未交货',
    toCome: '尚未交货',
    notSent: '草稿 - 未发送',
    notABill: '此为订单，不是发票。',
  },
};
