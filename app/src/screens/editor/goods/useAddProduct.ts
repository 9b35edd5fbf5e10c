import type {Pack, Product} from '@stockslip/core/api/records';
import {MOST_LINES} from '@stockslip/core/documents/input';
import type {GoodsLine} from '@stockslip/core/drafts/draft';
import {addProduct, isCount, lineOf} from '@stockslip/core/drafts/lines';
import {basePack} from '@stockslip/core/records/packs';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {useToast} from '../../../components/useToast';
import {useDraftReader} from '../../../features/drafts/useDraft';
import {useFormat} from '../../../hooks/useFormat';
import {usePermissions} from '../../../hooks/usePermissions';
import {qtyIn} from '../../../sync/stockLevels';
import {useCatalogue} from '../../../sync/useCatalogue';
import type {ScanReply} from '../../scanning/scanReply';
import {useStockText} from '../../stock/useStockText';
import {useEditorTools} from '../editorContext';
import {newLineId} from '../newLineId';

interface NewProduct {
  barcode?: string;
  name?: string;
}

export function useAddProduct() {
  const {t} = useTranslation();
  const format = useFormat();
  const {withUnit} = useStockText();
  const toast = useToast();
  const catalogue = useCatalogue();
  const {can} = usePermissions();
  const {draftId, type, pricing, busy, edit} = useEditorTools();
  const readDraft = useDraftReader(draftId);
  const [last, setLast] = useState<GoodsLine>();
  const [creating, create] = useState<NewProduct>();

  async function bookQty({id}: Product) {
    const stock = await catalogue.stock([id]);
    return qtyIn(stock.get(id), readDraft()?.warehouse?.id);
  }

  /** Resolves to the line that took the product. */
  async function add(product: Product, pack: Pack = basePack(product)) {
    const onHand = isCount(type) ? await bookQty(product) : '0';
    const addition = {lineId: newLineId(), product, pack, onHand};
    edit(current => addProduct(current, addition, pricing));

    const edited = readDraft();
    const line = edited && lineOf(edited, product.id, pack.unit);
    if (line) setLast(line);
    else if (!busy) {
      const most = format.qty(String(MOST_LINES));
      toast({message: t('editor.full', {most}), tone: 'bad'});
    }
    return line;
  }

  async function scan(code: string): Promise<ScanReply> {
    if (busy) return {outcome: 'refused', message: t('editor.sending')};
    const found = await catalogue.findByCode(code);
    if (!found) {
      const offer = {
        label: t('editor.createProduct'),
        onPress: () => create({barcode: code}),
      };
      return {
        outcome: 'refused',
        message: t('editor.unknownCode', {code}),
        action: can('editProducts') ? offer : undefined,
      };
    }
    const line = await add(found.product, found.pack ?? undefined);
    if (!line) return {outcome: 'refused', message: ''};
    return {
      outcome: 'accepted',
      message: `${line.name} · ${withUnit(line.qty, line.unit)}`,
    };
  }

  return {add, scan, last, creating, create};
}
