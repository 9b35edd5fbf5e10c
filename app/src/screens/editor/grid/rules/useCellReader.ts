import {fold} from '@stockslip/core/text/search';
import {useTranslation} from 'react-i18next';
import type {z} from 'zod';
import {meaningsOf} from '../../../../components/inputs/decimalText';
import {useEitherFigure} from '../../../../components/inputs/useTypedFigures';
import type {DraftEdit} from '../../../../features/drafts/draftActions';
import {useProblemText} from '../../../../hooks/useErrorText';
import {useFormat} from '../../../../hooks/useFormat';
import type {Choice} from '../typing/rules';

/** Those whose label is that text, or else those with a word that begins with it. */
export function labelled<Item extends {label: string}>(
  items: Item[],
  text: string,
) {
  const word = fold(text);
  const exact = items.filter(({label}) => fold(label) === word);
  return exact.length > 0
    ? exact
    : items.filter(({label}) => ` ${fold(label)}`.includes(` ${word}`));
}

/** Each turns a cell's text into a change, or says what is wrong with it. */
export function useCellReader() {
  const {t} = useTranslation();
  const {decimalSign, currencySign} = useFormat();
  const problemText = useProblemText();
  const whichOf = useEitherFigure();

  return {
    readFigure(
      text: string,
      {
        rule,
        money,
        price,
      }: {rule: z.ZodType<string, string>; money?: boolean; price?: boolean},
      change: (figure: string) => DraftEdit,
    ) {
      const meanings = meaningsOf(text, {
        decimalSign,
        fewDecimals: money,
        currencySign: money || price ? currencySign : undefined,
      });
      if (meanings.length > 1) return whichOf(meanings);
      const read = rule.safeParse(meanings[0] ?? text);
      return read.success
        ? change(read.data)
        : problemText(read.error.issues[0]!.message)!;
    },

    readChoice(text: string, choices: Choice[]) {
      const [choice, rival] = labelled(choices, text);
      if (choice && !rival) return choice.edit;
      return t('desk.grid.oneOf', {
        choices: choices.map(({label}) => label).join(', '),
      });
    },
  };
}
