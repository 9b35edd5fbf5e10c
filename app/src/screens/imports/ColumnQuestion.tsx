import type {ImportQuestion} from '@stockslip/core/imports/preview';
import {useTranslation} from 'react-i18next';
import {QuestionCard} from './QuestionCard';
import {useColumnWords} from './useColumnWords';
import type {Choices} from './useImport';

interface Props {
  question: ImportQuestion;
  mapping: Choices['mapping'];
  /** Null for none of the columns. */
  onAnswer: (index: number | null) => void;
}

export function ColumnQuestion({
  question: {field, columns},
  mapping,
  onAnswer,
}: Props) {
  const {t} = useTranslation();
  const {optionFor} = useColumnWords();
  return (
    <QuestionCard
      title={t(`imports.whichColumn.${field}`)}
      options={[
        ...columns.map(optionFor),
        {value: null, label: t('imports.noneOfThese')},
      ]}
      value={columns.find(({index}) => mapping?.[index] === field)?.index}
      onChange={onAnswer}
    />
  );
}
