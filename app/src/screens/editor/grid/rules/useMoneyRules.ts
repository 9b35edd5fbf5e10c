import * as field from '@stockslip/core/checks/fields';
import {documentTypes} from '@stockslip/core/documents/types';
import {
  namedOf,
  type Draft,
  type MoneyLine,
} from '@stockslip/core/drafts/draft';
import {chosenRate, ratesOffered} from '@stockslip/core/drafts/lineRates';
import {putMoneyLine} from '@stockslip/core/drafts/lines';
import {
  categoriesFor,
  rateForCategory,
} from '@stockslip/core/drafts/moneyLines';
import {nextMoneyLine} from '@stockslip/core/drafts/settling';
import {dec} from '@stockslip/core/numbers/decimal';
import type {Category} from '@stockslip/core/records/schemas';
import {useTranslation} from 'react-i18next';
import type {DraftEdit} from '../../../../features/drafts/draftActions';
import {newLineId} from '../../../../features/drafts/newLineId';
import {pricingFor} from '../../../../features/drafts/repricing';
import {useDraftReader} from '../../../../features/drafts/useDraft';
import {useTax} from '../../../../hooks/useTax';
import {useAppDispatch} from '../../../../store/hooks';
import {useCatalogue} from '../../../../sync/useCatalogue';
import {useLists} from '../../../../sync/useLists';
import {useEditor} from '../../editorContext';
import {purposeOf} from '../../money/purpose';
import {useLineName} from '../../money/useLineName';
import {useRemoveLine} from '../../useRemoveLine';
import type {Choice, LineRules, Offer, Outcome} from '../typing/rules';
import type {Cursor} from '../typing/state';
import {labelled, useCellReader} from './useCellReader';

const changing =
  (
    row: string,
    change: (line: MoneyLine, draft: Draft) => Partial<MoneyLine>,
  ): DraftEdit =>
  draft => {
    const line = draft.moneyLines.find(({id}) => id === row);
    return line
      ? putMoneyLine(draft, {...line, ...change(line, draft)})
      : draft;
  };

export function useMoneyRules(open: (line: MoneyLine) => void): LineRules {
  const {t} = useTranslation();
  const dispatch = useAppDispatch();
  const catalogue = useCatalogue();
  const lists = useLists();
  const {on: taxed, rates, rateLabel} = useTax();
  const {readFigure, readChoice} = useCellReader();
  const removeLine = useRemoveLine();
  const {draft, edit} = useEditor();
  const readDraft = useDraftReader(draft.id);
  const nameOf = useLineName(draft);
  const now = () => readDraft() ?? draft;
  const lineAt = (row: string) => now().moneyLines.find(({id}) => id === row);
  const taxSetup = async () =>
    (await dispatch(pricingFor(now(), [], catalogue))).tax;

  const {line: kind} = documentTypes[draft.type];
  const categories = categoriesFor(draft, lists.categories);
  const plain = t(`editor.money.${purposeOf(draft)}.line`);
  const purposes = [...(kind === 'spent' ? [] : [null]), ...categories].map(
    category => ({category, label: category?.name ?? plain}),
  );

  const readAmount = (row: string, text: string) =>
    readFigure(text, {rule: field.positiveAmount, money: true}, amount =>
      changing(row, line => ({
        amount,
        filledIn: line.filledIn && dec(amount).eq(line.amount),
      })),
    );

  async function filing(row: string, category: Category | null) {
    const tax = await taxSetup();
    return changing(row, line => ({
      category: category && namedOf(category),
      card: undefined,
      ...rateForCategory(line, category, tax),
      // Other income has nothing to do with the partner's debt.
      ...(category && line.filledIn && {amount: '0', filledIn: false}),
    }));
  }

  async function add(category: Category | null, text = ''): Promise<Outcome> {
    const row = newLineId();
    const amount = text ? readAmount(row, text) : undefined;
    if (typeof amount === 'string') return {message: amount, bare: true};
    const {partner} = now();
    const balances = partner && (await catalogue.partner(partner.id));
    const file = await filing(row, category);
    edit(old => file(putMoneyLine(old, nextMoneyLine(old, row, balances))));
    if (!amount) return {cursor: {row, column: 'amount'}};
    edit(amount);
    return {cursor: kind === 'spent' ? {row, column: 'category'} : null};
  }

  async function offers(query: string): Promise<Offer[]> {
    const found = query ? labelled(purposes, query) : [];
    return found.map(({category, label}) => ({
      key: category?.id ?? 'plain',
      title: label,
      sure: found.length === 1 && !isAmount(query),
      take: () => add(category),
    }));
  }

  async function choices({row, column}: Cursor): Promise<Choice[]> {
    const line = lineAt(row);
    if (!line || column === 'amount') return [];
    if (column === 'category')
      return Promise.all(
        purposes.map(async ({category, label}) => ({
          label,
          selected: category?.id === line.category?.id,
          edit: await filing(row, category),
        })),
      );
    if (column === 'account')
      return lists.accounts
        .filter(({active}) => active)
        .map(account => ({
          label: account.name,
          selected: account.id === (line.account ?? now().account)?.id,
          edit: changing(row, (_line, {account: usual}) => ({
            account: account.id === usual?.id ? null : namedOf(account),
          })),
        }));
    const tax = await taxSetup();
    const category = lists.categories.find(({id}) => id === line.category?.id);
    return [...(category ? ratesOffered(rates, now()) : []), null].map(
      rate => ({
        label: rateLabel(rate),
        selected: rate?.id === line.taxRate?.id,
        edit: changing(row, () =>
          category ? chosenRate(tax, category, rate?.id ?? null) : {},
        ),
      }),
    );
  }

  return {
    columns: [
      'amount',
      ...(categories[0] || kind === 'spent' ? (['category'] as const) : []),
      ...(categories[0] && taxed ? (['taxRate'] as const) : []),
      ...(kind === 'settled' ? (['account'] as const) : []),
    ],
    offers,
    choices,

    async enter(text) {
      if (isAmount(text)) return add(null, text);
      if (!text)
        return kind === 'settled' && now().moneyLines.length === 0
          ? add(null)
          : {cursor: null};
      const sure = (await offers(text)).find(offer => offer.sure);
      const choices = purposes.map(({label}) => label).join(', ');
      return sure ? sure.take() : {message: t('desk.grid.oneOf', {choices})};
    },

    read: async (cursor, text) =>
      cursor.column === 'amount'
        ? readAmount(cursor.row, text)
        : readChoice(text, await choices(cursor)),
    remove: id => removeLine({id, name: nameOf(lineAt(id)!)}),
    open: row => open(lineAt(row)!),
  };
}

const isAmount = (text: string) => /^[^\p{L}]+$/u.test(text);
