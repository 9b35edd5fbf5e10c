import type {scanning as source} from '../en/scanning';
import type {Translation} from '../translation';

export const scanning: Translation<typeof source> = {
  camera: '相机',
  openSettings: '打开设置',
  barcode: {title: '扫描条码', hint: '将条码放入框内。'},
  qr: {title: '扫描二维码', hint: '将二维码放入框内。'},
  denied: {
    title: '扫码需要相机权限',
    message: 'Stockslip 没有相机权限，请在手机设置中开启。',
  },
  missing: {title: '这部手机没有相机', message: '请输入编码，或使用扫码枪。'},
};
