import {dec} from '@stockslip/core/numbers/decimal';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {useFormat} from '../../hooks/useFormat';
import {meaningsOf, type Notation} from './decimalText';

interface Figure {
  /** With a point, whatever the user sees; empty when blank. */
  value: string;
  onChange: (value: string, text: string) => void;
  error?: string;
  /** A keypad is writing the value, so its zeros may be the start of a fraction. */
  keyed?: boolean;
  /** An amount or a price, which may be typed with the currency's sign. */
  inMoney?: boolean;
}

interface Typed {
  text: string;
  meanings: string[];
  value: string;
}

/** Gives the function that asks which of a figure's two meanings was meant. */
export function useEitherFigure() {
  const {t} = useTranslation();
  const {decimalSign} = useFormat();
  return (meanings: string[]) => {
    const [decimal, grouped] = meanings
      .map(meaning => dec(meaning))
      .sort((a, b) => a.abs().cmp(b.abs()))
      .map(meaning => meaning.toFixed().replace('.', decimalSign));
    return t('errors.eitherFigure', {grouped, decimal});
  };
}

/** Gives the props of a text input that shows and reads a form's figure in the user's language. */
export function useTypedFigures(fewDecimals: Notation['fewDecimals']) {
  const whichOf = useEitherFigure();
  const {decimalSign, currencySign, noCents} = useFormat();
  // Kept as typed, so that "12," is not tidied away before the 5 follows.
  const [typedIn, setTypedIn] = useState<Record<string, Typed>>({});
  const local = (figure: string, keyed = false) =>
    (noCents && !keyed ? figure.replace(/\.0+$/, '') : figure).replace(
      '.',
      decimalSign,
    );

  return (name: string, {value, onChange, error, keyed, inMoney}: Figure) => {
    const typed = typedIn[name]?.value === value ? typedIn[name] : undefined;
    return {
      value: typed?.text ?? local(value, keyed),
      error: error && typed?.meanings[1] ? whichOf(typed.meanings) : error,
      onChangeText(text: string) {
        const meanings = meaningsOf(text, {
          decimalSign,
          fewDecimals,
          currencySign: inMoney ? currencySign : undefined,
        });
        // Two meanings make no decimal, and nor does text with none, so the form refuses both.
        const read = meanings.join(' or ') || text.trim();
        setTypedIn(all => ({...all, [name]: {text, meanings, value: read}}));
        onChange(read, text);
      },
    };
  };
}
