import type {Language} from '../text/languages';

/** The words of a picking list on its slip and its PDF. */
const en = {
  title: 'Picking list',
  shelf: 'Shelf',
  noShelf: 'No shelf',
  take: 'Take',
  inAll: 'In all',
  picked: 'Picked',
  pickedBy: 'Picked by',
  warehouse: 'Warehouse',
  short: (qty: string) => `Stock is ${qty} short`,
  notExpired: 'Leave what has expired',
};

export const pickingWords: Record<Language, typeof en> = {
  en,
  es: {
    title: 'Lista de preparación',
    shelf: 'Estante',
    noShelf: 'Sin estante',
    take: 'Tomar',
    inAll: 'En total',
    picked: 'Preparado',
    pickedBy: 'Preparado por',
    warehouse: 'Almacén',
    short: qty => `Faltan ${qty} en existencias`,
    notExpired: 'Deja lo caducado',
  },
  zh: {
    title: '拣货单',
    shelf: '货架',
    noShelf: '无货架',
    take: '取货',
    inAll: '合计',
    picked: '已拣',
    pickedBy: '拣货人',
    warehouse: '仓库',
    short: qty => `库存缺 ${qty}`,
    notExpired: '不要拿已过期的',
  },
};
