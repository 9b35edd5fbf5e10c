import {ENCODINGS, type Encoding} from '@stockslip/core/imports/limits';
import {useTranslation} from 'react-i18next';
import {QuestionCard} from './QuestionCard';

interface Props {
  value?: Encoding;
  /** Some of the file's text as it now reads. */
  sample?: string;
  onChange: (encoding: Encoding) => void;
}

export function EncodingQuestion({value, sample, onChange}: Props) {
  const {t} = useTranslation();
  return (
    <QuestionCard
      title={t('imports.whichEncoding')}
      note={sample && t('imports.readsAs', {sample})}
      options={ENCODINGS.filter(name => name !== 'utf-8').map(name => ({
        value: name,
        label: t(`imports.encodings.${name}`),
      }))}
      value={value === 'utf-8' ? undefined : value}
      onChange={onChange}
    />
  );
}
