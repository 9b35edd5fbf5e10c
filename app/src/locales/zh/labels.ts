import type {labels as source} from '../en/labels';
import type {Translation} from '../translation';

export const labels: Translation<typeof source> = {
  title: '标签',
  action: '打印标签',
  none: '还没有要打印标签的商品',
  about:
    '标签上有商品名称、价格和条码。可用小票打印机打印，也可打印在不干胶标签纸上。',
  add: '添加商品',
  preview: '标签预览',
  printOn: '打印方式',
  onto: {
    roll: '小票打印机',
    sheets: '标签纸',
  },
  price: '标签上的价格',
  prices: {
    retail: '零售价',
    wholesale: '批发价',
    none: '不印价格',
  },
  copiesOf: '{{name}}的标签数',
  oneOfEach: '每种一张',
  range: '{{least}} 至 {{most}}',
  tooMany: '每次最多打印 {{most}} 张标签。',
  noBarcode: '无条码',
  withoutBarcode_other: '有 {{count}} 项没有条码。',
  give_other: '生成条码',
  given_other: '已生成 {{count}} 个条码。',
  print_other: '打印 {{count}} 张标签',
  manyTitle: '打印 {{labels}} 张标签？',
  manyMessage: '请确认纸张足够。如需中止，请关闭打印机。',
  sent_other: '已将 {{count}} 张标签发送到{{name}}',
  partlySent:
    '{{cause}}\n\n已发送 {{done}}/{{total}} 张标签。重试只发送剩余部分。',
  makePdf_other: '生成 {{count}} 张标签的 PDF',
  papers: {
    a4: 'A4',
    letter: 'Letter',
  },
  sheetName: '{{paper}}，每页 {{labels}} 张',
  sheetSize: '{{width}} × {{height}} mm · Avery {{name}}',
  start: '起始位置',
  sheetsNeeded_other: '共 {{count}} 页。请按实际大小打印。',
};
