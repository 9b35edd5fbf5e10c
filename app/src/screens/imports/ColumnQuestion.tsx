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
  const offered = columns.map(optionFor);
  // With its size ignored, the pack is the product's unit.
  const options =
    field === 'packFactor'
      ? offered.flatMap(({value, label, note}) => [
          {value, label: t('imports.forOneUnit'), note: `${label}: ${note}`},
          {
            value: null,
            label: t('imports.forWholePack'),
            note: t('imports.packIsUnit'),
          },
        ])
      : [...offered, {value: null, label: t('imports.noneOfThese')}];
  return (
    <QuestionCard
      title={t(`imports.whichColumn.${field}`)}
      options={options}
      value={columns.find(({index}) => mapping?.[index] === field)?.index}
      onChange={onAnswer}
    />
  );
}
