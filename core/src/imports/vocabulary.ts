import {fold} from '../text/search';

/**
 * The words that headings are made of, under what they mean. A key of one word
 * is itself such a word. Plurals, accents and letter case need no entry.
 */
const SYNONYMS = {
  product: `item prod article goods material merchandise part articulo art producto mercancia mercaderia
    商品 产品 货品 货物 物料 物品 存货 材料 配件 药品 品`,
  name: 'title particulars designation label nombre nom titulo denominacion 名称 全称 全名 姓名 名字 标题 名',
  description: 'desc descr descrip detail descripcion detalle concepto 描述',
  sku: 'plu 货号',
  code: 'cod codigo clave cve 编码 编号 代码 自编码',
  reference: 'ref referencia',
  number: 'no num nr nro n numero # 号码 号',
  id: 'identifier identification identificador identificacion',
  barcode: 'gtin ean upc isbn bar barra 条码 条形码 国条 国标码',
  spec: 'specification model colour color especificacion modelo presentacion formato 规格 型号 颜色',
  size: 'talla talle tamano 尺码 尺寸',
  unit: `uom um udm u ud und unid unidad unitario unitaria measure measurement medida
    each ea pc piece pieza pza pz kg 单位 计量 件`,
  pack: 'case carton box ctn outer packing packaging embalaje caja bulto paquete empaque 包装 整箱 箱 副 辅助',
  factor: 'conversion 比例 换算率 换算 内含数量 装箱数 箱规',
  variant: 'variation variante variacion 款式 多属性',
  option: 'attribute opcion atributo propiedad 属性',
  handle: 'slug',
  group: 'grupo 分组',

  price: 'p prc precio prec pre tarifa 价格 价',
  rate: '单价',
  cost: 'costo coste 成本',
  purchase:
    'purchasing buy buying supply compra adquisicion 采购 进货 购进 买入 进',
  selling: 'sell sales venta vta 销售 售 卖',
  sale: '',
  retail: 'minorista menor menudeo detal publico 零售',
  wholesale:
    'whole trade dealer reseller mayorista mayor mayoreo distribuidor 批发',
  regular: 'normal habitual usual preferred preferente 常用 首选',
  standard: 'std estandar 标准',
  list: 'rrp srp msrp mrp recommended suggested lista recomendado sugerido 建议 市场 吊牌 标',
  offer: 'special promo discounted oferta rebajado promocional 促销 特价',
  average: 'avg medio promedio 平均 均',
  tax: 'vat gst iva igv igic itbis impuesto 含税 不含税 增值税 纳税人 税',
  fiscal: '',
  value:
    'amount amt valuation worth valor importe monto 金额 价值 总额 总值 总金额 总价值 总价 款 额 值',
  total: '合计 总计',

  stock:
    'inventory inv stk hand soh qoh existencia exist inventario 库存 库容 存量 结存 现存',
  qty: 'quantity quantities count cantidad cant 数量 量 数',
  available: 'avail free disponible 可用',
  min: 'minimum minimal low safety minimo minima bajo baja critico seguridad 最低 最小 下限 安全',
  max: 'maximum maximo maxima 最高 最大 上限',
  reorder: 'reordering reorden reposicion 补货',
  alert: 'warning threshold alerta aviso 预警 警戒',
  level: 'tier nivel 等级 级别',
  warehouse:
    'godown branch outlet almacen bodega deposito sucursal 仓库 门店 分店 仓',
  shop: 'store location tienda local 店',
  current: 'closing ending present actual final 当前 现有 实际 期末 本期 本月',
  opening: 'initial beginning starting inicial 期初 初始',

  active: 'enabled activo activa habilitado 启用',
  inactive: 'disabled archived inactivo inactiva archivado 禁用 停用',
  status: 'estatus 状态',
  published: 'publicado 上架',
  kind: 'type tipo 类型',

  customer: 'client debtor buyer cliente 客户 顾客',
  supplier: 'vendor creditor proveedor 供应商 供货商',
  partner: 'party ledger tercero 往来单位 往来',
  company:
    'business organisation organization firm empresa compania comercial 公司 企业',
  contact: 'person contacto persona 联系人 联系',
  first: 'given middle forename primer segundo',
  last: 'latest ultimo ultima ult 最近 最新',
  surname: 'apellido paterno materno 姓',
  family: '',
  phone: `telephone tel mobile cell cellphone whatsapp telefono telf tfno tlf fono movil celular cel
    电话 手机 座机 联系方式`,
  address: `addr street city town region state county province postal postcode post zip pincode country
    direccion domicilio calle colonia ciudad poblacion localidad municipio comuna provincia cp pais 地址 城市 省份 邮编`,
  email: 'mail correo 邮箱 电子邮箱 邮件 电子邮件',
  billing: 'bill invoice po facturacion',
  credit: 'cr credito haber acreedor 信用 贷方',
  debit: 'dr debe deudor 借方',
  'debit credit': '借贷 方向',
  limit: 'limite cupo 额度 限额',
  day: 'dia 天数 天',
  term: 'plazo condicion termino 账期 期限',
  payment: 'pago 付款 结算',
  receivable: 'receive collect cobrar cxc 应收',
  payable: 'pay pagar cxp 应付',
  balance: 'bal saldo 余额 结余',
  owed: 'owe owing outstanding due unpaid debt arrears pending deuda adeudo adeudado pendiente 欠 总欠 未收 未付 未结',
  overdue: 'vencido 逾期',
  account: 'ac acct cuenta 账款 账户',
  prepaid:
    'prepayment advance deposit wallet anticipo monedero 储值 预付 预收 预存',
  card: 'tarjeta 卡',
  member: 'membership loyalty socio 会员',
  holder: 'titular 持卡人',
  discount: 'off dto descuento 折扣 优惠比例',
  point: 'punto 积分 点',
  category: 'categories categoria 类别 分类',
  department: 'dept departamento familia rubro 大类',
  sub: '子 二级',
  shelf:
    'bin rack aisle estante estanteria ubicacion pasillo 仓位 货架 货位 库位',
  order: 'ordered pedido 订单 订货',
  from: 'break partir 起订',
  per: 'por x 每',
  percent: '% percentage porcentaje tasa alicuota 率',
  whether:
    '? is has use usa track tracked manage maintain allow control 是否 管理',
  expiry: `expiration expire expiring exp bbd bbe caducidad caduca cad vencimiento vence venc vto
    到期 到期日 到期日期 有效期 有效期至 效期 过期 失效`,
  dated: 'perishable perecedero perecedera',

  'retail price': 'pvp pv',
  since: 'desde 起始 起始日 起始日期',
  'unrelated date': 'date fecha 日期',
  'unrelated lot': 'lot batch lote 批号 批次',
  'product number': 'mpn',
  'product service': 'service servicio 服务',
  'tax percent': 'impositivo',
  'tax number': 'nif cif rfc ruc rut nit cuit gstin abn trn 税号 识别号',
  'company name': 'razon',
  'price list': '价目表 价格表',
  'sub category': '小类',
  'pack unit': '多单位 大单位',
  'pack barcode': '箱码',
  'total cost': '成本金额 总成本',
  'total stock': '总库存',
  'total qty': '总数量 总数 总量',
  // In Mexico it is part of an address, so its cells decide.
  'status address': 'estado',

  // These change nothing in a heading.
  '': `the of in on at by for to or and a an our your my with without inc incl include including included incluido incluye single suelta ex exc excl excluding excluded
    default base basic primary internal lookup display registration reg full short long line open net gross one two three
    de del la el los al en y o con sin defecto electronico completo social neto interno interna predeterminado
    usd eur gbp mxn inr cny rmb 的 或 及 元 默认 基本 基础 国际 首要 主要 参考 预计 预设 详细 存放 所在 所属 必填 选填 一级`,
  // These make it something that is not kept here.
  unrelated: `time created updated modified image photo url link fax web website online seo meta tag note comment
    brand manufacturer class parent weight height width length depth volume gram hsn hs sac sat dni
    compare old new previous change margin markup profit exchange currency
    sold spent paid received reserved committed allocated incoming inward outward out damaged
    shipping ship delivery bank user salesperson rep serial sr sl row position visit year month
    imagen foto nota marca fabricante peso alto ancho anterior nuevo nueva
    margen utilidad ganancia moneda vendido vendida reservado entrada salida envio entrega banco usuario vendedor serie
    时间 图片 传真 备注 品牌 厂家 制造商 重量 保质期 上期 上月 累计 毛利 利润 销量 入库 出库 在途 锁定
    收货 开户行 账号 业务员 序列号 序号 排序 助记 拼音 扩展 自定义`,
};

const wordsOf = (text: string) => text.match(/\S+/g) ?? [];

const MEANINGS = new Map(
  Object.entries(SYNONYMS).flatMap(([meaning, words]) =>
    [meaning, ...wordsOf(words)].map(word => [word, wordsOf(meaning)] as const),
  ),
);

const CHINESE = /\p{Script=Han}/u;
const RUN = /\p{Script=Han}+|[^\P{L}\p{Script=Han}]+|\d+|[?%#]/gu;
const CAMEL_HUMP = /(?<=\p{Ll})(?=\p{Lu})|(?<=\p{Lu})(?=\p{Lu}\p{Ll})/u;
/** The stops in P.V.P., U/M, re-order and e-mail. */
const WITHIN_A_WORD =
  /(?<=\b[a-z])[./](?=[a-z]\b)|(?<=\bre)[- ](?=order)|(?<=\be)-(?=mail)/gi;

/** Phrases whose words, one by one, mean something else. */
const EXPIRY_PHRASE =
  /\b(best.?(before(.?end)?|by)|(use|sell).?by|consum(o preferente|ir antes))/gi;

/** The longest known word at each point, or else one letter. */
const KNOWN_WORD = new RegExp(
  [...MEANINGS.keys()]
    .filter(word => word.length > 1 || CHINESE.test(word))
    .sort((a, b) => b.length - a.length)
    .concat('.')
    .join('|'),
  'gu',
);

function meaningsOf(word: string) {
  const key = fold(word);
  const singulars = key.length > 2 ? [/s$/, /es$/] : [];
  return [key, ...singulars.map(ending => key.replace(ending, ''))]
    .map(form => MEANINGS.get(form))
    .find(Boolean);
}

/** A run of letters as words: `unitPrice`, `UNITPRICE` and 库存数量 are two each. */
function split(run: string): string[] {
  if (meaningsOf(run)) return [run];
  const humps = run.split(CAMEL_HUMP);
  if (humps.length > 1) return humps.flatMap(split);
  const pieces = (fold(run).match(KNOWN_WORD) ?? []).filter(p => p !== 's');
  // An s only ends a word, so `Season` is not `ea` and `on`.
  const isCompound =
    fold(run).startsWith(pieces[0] ?? '') &&
    pieces.every(p => p.length > 1 && MEANINGS.has(p));
  // Price levels are lettered, as in PRECIOB.
  const isLevel = pieces.length === 2 && /^(price|precio)[a-c]$/i.test(run);
  return CHINESE.test(run) || isCompound || isLevel ? pieces : [run];
}

interface Word {
  text: string;
  /** Undefined for a word that we do not know. A number means nothing. */
  meanings?: string[];
}

export const wordsIn = (heading: string): Word[] =>
  (
    heading
      .normalize('NFKC')
      .replace(WITHIN_A_WORD, '')
      .replace(EXPIRY_PHRASE, 'expiry ')
      .match(RUN) ?? []
  )
    .flatMap(split)
    .map(text => ({text, meanings: /\d/.test(text) ? [] : meaningsOf(text)}));

/** What a heading says, whatever its language, spelling or order of words. */
export interface Gist {
  meanings: string[];
  hasUnknown: boolean;
}

export function gistOf(heading: string): Gist {
  const words = wordsIn(heading);
  return {
    meanings: [...new Set(words.flatMap(({meanings}) => meanings ?? []))],
    hasUnknown: words.some(({meanings}) => !meanings),
  };
}
