import type {Language} from '../text/languages';
import type {WriteOffReason} from './reasons';

const en = {
  reason: 'Reason',
  reasons: {
    damaged: 'Damaged',
    expired: 'Expired',
    lost: 'Lost',
    own_use: 'Own use',
  } satisfies Record<WriteOffReason, string>,
};

/** The words that screens, slips, PDFs and spreadsheets share. */
export const lossWords: Record<Language, typeof en> = {
  en,
  es: {
    reason: 'Motivo',
    reasons: {
      damaged: 'Dañado',
      expired: 'Caducado',
      lost: 'Perdido',
      own_use: 'Uso propio',
    },
  },
  zh: {
    reason: '原因',
    reasons: {damaged: '破损', expired: '过期', lost: '丢失', own_use: '自用'},
  },
};
