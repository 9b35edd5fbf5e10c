import type {GoodsLine} from '@stockslip/core/drafts/draft';
import {ratesOffered} from '@stockslip/core/drafts/lineRates';
import {changeLine, withUnit} from '@stockslip/core/drafts/lines';
import {
  figureRules,
  setApart,
  withOwnFigures,
} from '@stockslip/core/drafts/ownFigures';
import {isPriced} from '@stockslip/core/drafts/prices';
import {unitsFor} from '@stockslip/core/drafts/returns';
import {withChosenRate} from '@stockslip/core/drafts/usualRates';
import {dec} from '@stockslip/core/numbers/decimal';
import {unitOfBarcode} from '@stockslip/core/records/packs';
import type {Product} from '@stockslip/core/records/schemas';
import {useTranslation} from 'react-i18next';
import {withoutPercentSign} from '../../../../components/inputs/decimalText';
import {looksLikeACode} from '../../../../devices/keyboardScans';
import {newLineId} from '../../../../features/drafts/newLineId';
import {pricingFor} from '../../../../features/drafts/repricing';
import {useDraftReader} from '../../../../features/drafts/useDraft';
import {usePermissions} from '../../../../hooks/usePermissions';
import {useTax} from '../../../../hooks/useTax';
import {useStockText} from '../../../../parts/stock/useStockText';
import {useAppDispatch} from '../../../../store/hooks';
import {useCatalogue} from '../../../../sync/useCatalogue';
import {useEditor} from '../../editorContext';
import type {Added, Adding} from '../../goods/useAddProduct';
import {useRemoveLine} from '../../useRemoveLine';
import type {Choice, LineRules, Offer, Outcome} from '../typing/rules';
import type {Cursor} from '../typing/state';
import {isBatchCell, useBatchCells} from './useBatchCells';
import {useCellReader} from './useCellReader';
import {useProductOffers} from './useProductOffers';

export const outcomeOf = ({line, message, action}: Added): Outcome =>
  line
    ? {cursor: {row: line.id, column: 'qty', had: line.had}}
    : {message, action};

export function useGoodsRules(
  adding: Adding,
  open: (line: GoodsLine) => void,
): LineRules {
  const {t} = useTranslation();
  const dispatch = useAppDispatch();
  const catalogue = useCatalogue();
  const {can} = usePermissions();
  const tax = useTax();
  const {packLabel} = useStockText();
  const {readFigure, readChoice} = useCellReader();
  const removeLine = useRemoveLine();
  const batchCells = useBatchCells();
  const {draftId, type, draft} = useEditor();
  const readDraft = useDraftReader(draftId);
  const lineAt = (row: string) => readDraft()?.lines.find(({id}) => id === row);

  const addApart = async (product: Product, sought?: string) =>
    outcomeOf(await adding.addApart(product, sought));
  const productOffers = useProductOffers(addApart);
  const creation = (name: string) =>
    can('editProducts')
      ? {label: t('editor.createProduct'), onPress: () => adding.create({name})}
      : undefined;
  const noMatch = (query: string) => t('editor.noMatch', {query});

  async function choices({row, column, had}: Cursor): Promise<Choice[]> {
    const [now, line] = [readDraft(), lineAt(row)];
    if (!now || !line || (column !== 'unit' && column !== 'taxRate')) return [];
    const product = await catalogue.product(line.productId);
    const pricing = await dispatch(
      pricingFor(now, [line.productId], catalogue),
    );

    if (column === 'taxRate')
      return [...ratesOffered(tax.rates, now), null].map(rate => ({
        label: tax.rateLabel(rate),
        selected: rate?.id === line.taxRate?.id,
        edit: current =>
          changeLine(current, row, old =>
            withChosenRate(current, old, rate?.id ?? null, product, pricing),
          ),
      }));
    if (!product) return [];
    return unitsFor(now, line, product).map(pack => {
      const selected =
        pack.unit === line.unit && dec(pack.factor).eq(line.factor);
      return {
        label: packLabel(pack),
        selected,
        edit: current =>
          selected
            ? current
            : changeLine(setApart(current, row, had, newLineId()), row, old =>
                withUnit(current, old, {product, pack}, pricing),
              ),
      };
    });
  }

  return {
    columns: [
      'qty',
      'unit',
      ...(isPriced(type) ? (['price', 'discount'] as const) : []),
      ...(isPriced(type) && tax.on && !draft.source
        ? (['taxRate'] as const)
        : []),
      ...batchCells.columns,
    ],
    has: batchCells.has,
    needed: batchCells.needed,
    choices,

    async offers(query): Promise<Offer[]> {
      const found = await productOffers(query);
      const create = query && found.length === 0 && creation(query);
      if (!create) return found;
      const take = () => {
        create.onPress();
        return {cursor: null};
      };
      const note = noMatch(query);
      return [{key: 'new', title: create.label, note, sure: false, take}];
    },

    async enter(text, scanned) {
      if (!text) return {cursor: null};
      const coded = await catalogue.findByCode(text);
      if (coded && !scanned && !unitOfBarcode(coded.product, text))
        return addApart(coded.product);
      const found = coded ? [] : await productOffers(text);
      const sure = found.find(offer => offer.sure);
      if (sure) return sure.take();
      if (found.length > 0) return {message: t('desk.grid.notSure')};
      return coded || looksLikeACode(text)
        ? outcomeOf(await adding.scan(text))
        : {message: noMatch(text), action: creation(text)};
    },

    async read(cursor, text) {
      if (isBatchCell(cursor)) return batchCells.read(cursor, text);
      const {row, column, had = '0'} = cursor;
      if (column !== 'qty' && column !== 'price' && column !== 'discount')
        return readChoice(text, await choices(cursor));
      return readFigure(
        column === 'discount' ? withoutPercentSign(text) : text,
        {rule: figureRules(type)[column], price: column === 'price'},
        figure => current =>
          changeLine(current, row, line =>
            withOwnFigures(line, {
              [column]:
                column === 'qty' ? dec(figure).plus(had).toString() : figure,
            }),
          ),
      );
    },

    remove: row => removeLine(lineAt(row)!),
    open: row => open(lineAt(row)!),
  };
}
