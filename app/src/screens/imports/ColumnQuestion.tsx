import type {ImportQuestion} from '@stockslip/core/api/imports';
import {useTranslation} from 'react-i18next';
import {QuestionCard} from './QuestionCard';

interface Props {
  question: ImportQuestion;
  /** Whether other columns have this field already, as stock may. */
  isFurther: boolean;
  /** Null for none of the columns. */
  onAnswer: (index: number | null) => void;
}

export function ColumnQuestion({
  question: {field, columns},
  isFurther,
  onAnswer,
}: Props) {
  const {t} = useTranslation();
  return (
    <QuestionCard
      title={t(`imports.whichColumn.${isFurther ? 'moreStock' : field}`)}
      options={[
        ...columns.map(({index, heading, values}) => ({
          value: index,
          label: heading || t('imports.column', {number: index + 1}),
          note: values.join('  ·  '),
        })),
        {value: null, label: t('imports.noneOfThese')},
      ]}
      value={undefined}
      onChange={onAnswer}
    />
  );
}
