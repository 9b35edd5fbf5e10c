import type {ImportField} from '@stockslip/core/imports/fields';
import type {
  ImportColumn,
  LeftOverColumn,
} from '@stockslip/core/imports/preview';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {ChoiceSheet} from '../../components/choices/ChoiceSheet';
import {QuestionCard} from './QuestionCard';
import {useColumnWords} from './useColumnWords';
import {ignoring, type Mapping} from './useImport';

interface Props {
  leftOver: LeftOverColumn[];
  columns: ImportColumn[];
  onAnswer: (mapping: Mapping) => void;
}

/** Columns of money or stock that would not come in. Each can be put to use, or all left out at once. */
export function LeftOverQuestion({leftOver, columns, onAnswer}: Props) {
  const {t} = useTranslation();
  const {titleOf, optionFor} = useColumnWords();
  const [openIndex, setOpenIndex] = useState<number>();
  const open = leftOver.find(({index}) => index === openIndex);
  const count = leftOver.length;

  // Where stock has a column for each place, another one joins them.
  const replacedAs = (use: ImportField) =>
    columns.filter(
      ({field, place}) => field === use && !(field === 'stock' && place),
    );

  return (
    <>
      <QuestionCard
        title={t('imports.leftOver.question', {count})}
        options={[
          ...leftOver.map(optionFor),
          {value: null, label: t('imports.leftOver.leave', {count})},
        ]}
        value={undefined}
        onChange={index =>
          index === null ? onAnswer(ignoring(leftOver)) : setOpenIndex(index)
        }
      />
      {open && (
        <ChoiceSheet
          visible
          title={t('imports.leftOver.useAs', {column: titleOf(open)})}
          options={open.fields.map(field => {
            const column = replacedAs(field).map(titleOf).join(', ');
            return {
              value: field,
              label: t(`imports.fields.${field}`),
              note: column && t('imports.leftOver.insteadOf', {column}),
            };
          })}
          value={undefined}
          onChange={field =>
            onAnswer({...ignoring(replacedAs(field)), [open.index]: field})
          }
          onClose={() => setOpenIndex(undefined)}
        />
      )}
    </>
  );
}
