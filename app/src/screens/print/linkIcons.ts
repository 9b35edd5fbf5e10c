import type {IconName} from '../../components/basics/Icon';
import type {Printer} from '../../devices/printer';

export const LINK_ICONS: Record<Printer['link'], IconName> = {
  classic: 'bluetooth',
  ble: 'bluetooth',
  serial: 'git-commit-outline',
};
