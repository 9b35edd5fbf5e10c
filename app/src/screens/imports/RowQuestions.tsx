import {DECISIONS, type Decision} from '@stockslip/core/imports/remarks';
import {useTranslation} from 'react-i18next';
import {useCount} from '../../hooks/useCount';
import {QuestionCard} from './QuestionCard';
import {MUST_DECIDE} from './questions';
import type {Answer, Choices} from './useImport';

const NAMED = 3;

interface Props {
  answer: Answer;
  onCorrect: (choices: Choices) => void;
}

/** What to do with the rows that might lose a figure, or double, overwrite or reactivate a record. The harmless answer, where there is one, stands until another is given. */
export function RowQuestions({answer: {preview, choices}, onCorrect}: Props) {
  const {t} = useTranslation();
  const count = useCount();
  // A partner has no code, so there it is the address that differs.
  const wording = {context: preview.partnerKind && 'partners'};
  const remarks = preview.problems.concat(preview.notes);

  return (Object.keys(DECISIONS) as Decision[]).map(decision => {
    const {remark, answers} = DECISIONS[decision];
    const rows = remarks.filter(({code}) => code === remark);
    if (rows.length === 0 && !choices[decision]) return null;
    const all = [...new Set(rows.map(({value}) => value))];
    const names = all.slice(0, NAMED);
    if (all.length > NAMED)
      names.push(t('imports.andMore', {n: count(all.length - NAMED).n}));
    const harmless = MUST_DECIDE.includes(decision) ? undefined : answers[0];
    return (
      <QuestionCard
        key={decision}
        title={t(`imports.decisions.${decision}`, wording)}
        note={names.join(' · ')}
        options={answers.map(value => ({
          value,
          label: t(`imports.answers.${value}`, wording),
        }))}
        value={choices[decision] ?? harmless}
        onChange={value => onCorrect({[decision]: value})}
      />
    );
  });
}
