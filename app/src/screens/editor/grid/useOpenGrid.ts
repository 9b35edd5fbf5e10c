import {hasField} from '@stockslip/core/documents/types';
import {hasFixedPartner} from '@stockslip/core/drafts/draft';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {useDevices} from '../../../devices/useDevices';
import {useDraftReader} from '../../../features/drafts/useDraft';
import {useAttempt} from '../../../hooks/useAttempt';
import {useStableHandler} from '../../../hooks/useStableHandler';
import {useCatalogue} from '../../../sync/useCatalogue';
import {useEditor} from '../editorContext';
import {usePartnerOffers} from './rules/usePartnerOffers';
import {usePayment} from './rules/usePayment';
import {createGrid, type GridTools} from './typing/grid';
import type {OpenGrid} from './typing/gridContext';
import type {LineRules} from './typing/rules';
import {createGridStore, PAYMENT} from './typing/state';

/** In the entry row, what follows it is a partner's name. */
const AT = /^[@＠]\s*/;

/** The grid for those lines, which also takes the draft's partner and payment. It keeps its identity. */
export function useOpenGrid(lines: LineRules): OpenGrid {
  const {t} = useTranslation();
  const {scanner} = useDevices();
  const catalogue = useCatalogue();
  const attempt = useAttempt();
  const {draft, edit} = useEditor();
  const readDraft = useDraftReader(draft.id);
  const payment = usePayment();
  const partnerOffers = usePartnerOffers();
  const isPartner = (text: string) =>
    AT.test(text) &&
    hasField(draft.type, 'partnerId') &&
    !hasFixedPartner(draft);

  const rules: LineRules = {
    ...lines,
    offers: query =>
      isPartner(query)
        ? partnerOffers(query.replace(AT, ''))
        : lines.offers(query),

    async enter(text, scanned) {
      if (!isPartner(text)) return lines.enter(text, scanned);
      const found = await rules.offers(text);
      const message = t(`desk.grid.${found[0] ? 'notSure' : 'noPartner'}`);
      return found.find(({sure}) => sure)?.take() ?? {message, bare: true};
    },

    read: (cursor, text) =>
      cursor.row === PAYMENT
        ? payment.read(cursor.column, text)
        : lines.read(cursor, text),
  };

  const tools = useStableHandler((): GridTools => ({
    rules,
    paymentColumns: payment.columns,
    edit,
    readDraft,
    attempt,
    isKnownCode: async code => Boolean(await catalogue.findByCode(code)),
    signal: outcome => scanner.feedback(outcome),
  }));

  const [grid] = useState<OpenGrid>(() => ({
    ...createGrid(createGridStore(), tools),
    offers: query => tools().rules.offers(query),
    choices: cursor => tools().rules.choices(cursor),
  }));
  return grid;
}
