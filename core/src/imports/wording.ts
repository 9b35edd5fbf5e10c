import {Refusal} from '../checks/refusal';
import type {Language} from '../text/languages';
import type {ImportRemark} from './preview';
import type {FileCause, Remark} from './remarks';
import {en, type ImportWords} from './words/en';
import {es} from './words/es';
import {zh} from './words/zh';

export const WORDS: Record<Language, ImportWords> = {en, zh, es};

type Values = Record<string, string | number>;

const fillIn = (text: string, values: Partial<Values>) =>
  text.replace(/{{(\w+)}}/g, (_, key: string) => String(values[key] ?? ''));

const MOST_QUOTED = 80;

/** As much of a cell as a message or an example shows. */
export const quoted = (text: string) =>
  text.length > MOST_QUOTED ? `${text.slice(0, MOST_QUOTED)}…` : text;

export function worded(remark: Remark, language: Language): ImportRemark {
  const short = {...remark, value: remark.value && quoted(remark.value)};
  return {
    ...short,
    message: fillIn(WORDS[language].remarks[remark.code], short),
  };
}

export const unreadable = (cause: FileCause, values: Values = {}) =>
  new Refusal('unreadable_file', fillIn(en.causes[cause], values), {
    cause,
    values,
  });
