import type {ImportField} from '@stockslip/core/imports/fields';
import {DECISIONS, type Decision} from '@stockslip/core/imports/remarks';
import type {Answer} from './useImport';

export const mustPickSheet = ({preview, choices}: Answer) =>
  preview.likelySheets.length > 1 && !choices.sheet;

/** No answer to these is harmless: each may lose a price, or lose or double stock or debts. */
export const MUST_DECIDE: Decision[] = ['repeats', 'prices', 'dateOrder'];

const mustDecide = ({preview: {problems, notes}, choices}: Answer) =>
  MUST_DECIDE.some(
    decision =>
      !choices[decision] &&
      problems
        .concat(notes)
        .some(({code}) => code === DECISIONS[decision].remark),
  );

/** The next column to ask about. An answer may settle the later questions, so they come one at a time. */
export const openQuestion = ({preview, absent}: Answer) =>
  preview.questions.find(({field}) => !absent.includes(field));

/** The columns left over, but for those that a question has offered for everything that they could hold. */
export const unaskedColumns = ({preview: {leftOver, questions}}: Answer) =>
  leftOver.filter(({index, fields}) => {
    const offeredFor = questions
      .filter(({columns}) => columns.some(column => column.index === index))
      .map<ImportField>(({field}) => field);
    return fields.some(field => !offeredFor.includes(field));
  });

export const mustAnswer = (answer: Answer) =>
  mustPickSheet(answer) ||
  openQuestion(answer) !== undefined ||
  unaskedColumns(answer).length > 0 ||
  mustDecide(answer);
