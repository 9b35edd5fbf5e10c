import type {scanning as source} from '../en/scanning';
import type {Translation} from '../translation';

export const scanning: Translation<typeof source> = {
  camera: '相机',
  openSettings: '打开设置',
  barcode: {title: '扫描条码', hint: '将条码放入框内。'},
  qr: {title: '扫描二维码', hint: '将二维码放入框内。'},
  scale: {
    title: '条码秤标签',
    how: '条码秤会把重量或金额写入条码。请把这几位换成 0，作为商品条码：{{barcode}}。',
    question: '标签中的数字表示',
    kinds: {
      none: '不使用条码秤',
      weight: '重量',
      price: '金额（两位小数）',
      wholePrice: '金额（无小数）',
    },
    unread: '不识别此类标签',
    means: '{{figure}} 表示 {{value}}',
    kilograms: '{{qty}} 千克',
    notSetUp: '这是 {{name}} 的条码秤标签。其中的数字是重量还是金额？',
    setUp: '去选择',
    askOwner: '这是 {{name}} 的条码秤标签。请老板先在“设置”中设定条码秤标签。',
    noPrice: '请先把 {{name}} 的零售价设为条码秤上的单价，才能识别它的标签。',
  },
  denied: {
    title: '扫码需要相机权限',
    message: 'Stockslip 没有相机权限，请在设备设置中开启。',
  },
  asking: '浏览器询问时，请允许使用相机。',
  refused: {
    title: '浏览器已禁用相机',
    message: '请点按地址旁的图标，允许本网站使用相机。',
  },
  busy: {
    title: '相机没有响应',
    message: '请确认相机已连接，且未被其他程序占用。',
  },
  insecure: {
    title: '使用相机需要 HTTPS',
    message: '浏览器不允许此地址使用相机。请输入编码，或使用扫码枪。',
  },
  noDecoder: {
    title: '扫码组件未能加载',
    message: '首次使用需要连接服务器，请检查网络。',
  },
  missing: {title: '这台设备没有相机', message: '请输入编码，或使用扫码枪。'},
};
