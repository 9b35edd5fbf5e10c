import type {DocumentType} from '@stockslip/core/documents/types';
import type {IconName} from '../../components/basics/Icon';
import type {Tone} from '../../theme/colors';

export const documentLooks: Record<DocumentType, {icon: IconName; tone: Tone}> =
  {
    sale: {icon: 'cart-outline', tone: 'accent'},
    purchase: {icon: 'bag-add-outline', tone: 'accent'},
    transfer: {icon: 'swap-horizontal-outline', tone: 'accent'},
    sale_return: {icon: 'arrow-undo-outline', tone: 'accent'},
    purchase_return: {icon: 'arrow-redo-outline', tone: 'accent'},
    count: {icon: 'clipboard-outline', tone: 'accent'},
    write_off: {icon: 'trash-outline', tone: 'bad'},
    receipt: {icon: 'download-outline', tone: 'good'},
    payment: {icon: 'push-outline', tone: 'bad'},
    fund_transfer: {icon: 'repeat-outline', tone: 'accent'},
    cash_expense: {icon: 'cash-outline', tone: 'bad'},
    general_expense: {icon: 'receipt-outline', tone: 'bad'},
    cash_count: {icon: 'wallet-outline', tone: 'accent'},
  };
