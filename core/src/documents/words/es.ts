import type {TypeNames} from './en';

export const typeNames: TypeNames = {
  full: {
    sale: 'Venta',
    purchase: 'Compra',
    transfer: 'Traslado de existencias',
    sale_return: 'Devolución de venta',
    purchase_return: 'Devolución de compra',
    count: 'Recuento de existencias',
    write_off: 'Baja de existencias',
    receipt: 'Recibo de cobro',
    payment: 'Comprobante de pago',
    fund_transfer: 'Traspaso de fondos',
    cash_expense: 'Gasto de caja',
    general_expense: 'Gasto general',
    cash_count: 'Arqueo de caja',
  },
  short: {
    sale: 'Venta',
    purchase: 'Compra',
    transfer: 'Traslado',
    sale_return: 'Devolución de venta',
    purchase_return: 'Devolución de compra',
    count: 'Recuento',
    write_off: 'Baja',
    receipt: 'Cobro',
    payment: 'Pago',
    fund_transfer: 'Traspaso',
    cash_expense: 'Gasto de caja',
    general_expense: 'Gasto general',
    cash_count: 'Arqueo',
  },
};
