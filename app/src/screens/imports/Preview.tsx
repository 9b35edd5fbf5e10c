import type {ImportField, ImportKind} from '@stockslip/core/imports/fields';
import {assignableKinds} from '@stockslip/core/records/partners';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {Text} from '../../components/basics/Text';
import {Section} from '../../components/cards/Section';
import {ChipChoice} from '../../components/choices/ChipChoice';
import {useKeys} from '../../components/keys/useKeys';
import {ListRow} from '../../components/lists/ListRow';
import {Columns} from '../../components/screen/Columns';
import {useCount} from '../../hooks/useCount';
import {usePermissions} from '../../hooks/usePermissions';
import {classes} from '../../theme/classes';
import {ColumnList} from './ColumnList';
import {ColumnQuestion} from './ColumnQuestion';
import {EncodingQuestion} from './EncodingQuestion';
import {LeftOverQuestion} from './LeftOverQuestion';
import {Outcomes} from './Outcomes';
import {QuestionCard} from './QuestionCard';
import {mustPickSheet, openQuestion, unaskedColumns} from './questions';
import {RowQuestions} from './RowQuestions';
import {hasColumn, StockNotice} from './StockNotice';
import {
  firstAttempt,
  ignoring,
  type Answer,
  type Attempt,
  type Choices,
  type Mapping,
} from './useImport';
import {WarehouseList} from './WarehouseList';

interface Props {
  kind: ImportKind;
  answer: Answer;
  pending?: Attempt;
  onPick: () => void;
  onSend: (attempt: Attempt) => void;
  onAbsent: (field: ImportField) => void;
}

const DECIMAL_SIGNS = [
  {value: '.', label: '1,234.50'},
  {value: ',', label: '1.234,50'},
] as const;

/** Names with a letter that a wrong encoding would garble. */
const sampleOf = ({preview}: Answer) =>
  preview.rows
    .map(({name}) => name)
    .filter(name => /[^ -~]/.test(name))
    .slice(0, 3)
    .join(' · ');

/** What the file will do, and every way to correct how it was understood. */
function Findings({kind, answer, onSend, onAbsent}: Props) {
  const {t} = useTranslation();
  const partnerKinds = assignableKinds(usePermissions().roles);
  const {choices, preview} = answer;
  const {columns, problems} = preview;
  const question = openQuestion(answer);
  const leftOver = unaskedColumns(answer);
  const asksKind =
    preview.partnerKind &&
    partnerKinds.length > 1 &&
    !hasColumn(preview, 'kind');
  const asksSign =
    choices.decimalSign ?? problems.some(({code}) => code === 'unclear_number');

  const onCorrect = (corrected: Choices) =>
    onSend({...answer, choices: {...choices, ...corrected}});
  const map = (mapping: Mapping, absent = answer.absent) =>
    onSend({
      ...answer,
      absent,
      choices: {...choices, mapping: {...choices.mapping, ...mapping}},
    });

  const guess = question?.columns.find(
    ({index}) => columns[index]?.field === question.field,
  );
  function onColumn(field: ImportField, index: number | null) {
    const withoutGuess = ignoring(guess ? [guess] : []);
    if (index !== null) map({...withoutGuess, [index]: field});
    else if (guess) map(withoutGuess, [...answer.absent, field]);
    else onAbsent(field);
  }

  return (
    <Columns>
      <>
        {question ? (
          <ColumnQuestion
            question={question}
            mapping={choices.mapping}
            onAnswer={index => onColumn(question.field, index)}
          />
        ) : leftOver.length > 0 ? (
          <LeftOverQuestion
            leftOver={leftOver}
            columns={columns}
            onAnswer={map}
          />
        ) : (
          <RowQuestions answer={answer} onCorrect={onCorrect} />
        )}
        <Outcomes preview={preview} />
        {kind === 'products' && !question && <StockNotice preview={preview} />}
        {asksSign && (
          <Section title={t('imports.decimalSign')}>
            <ChipChoice
              label={t('imports.decimalSign')}
              options={DECIMAL_SIGNS}
              value={choices.decimalSign}
              onChange={decimalSign => onCorrect({decimalSign})}
            />
          </Section>
        )}
        {asksKind && (
          <Section title={t('imports.whoTheyAre')}>
            <ChipChoice
              label={t('imports.whoTheyAre')}
              options={partnerKinds.map(value => ({
                value,
                label: t(`imports.kinds.${value}`),
              }))}
              value={preview.partnerKind}
              onChange={partnerKind => onCorrect({partnerKind})}
            />
          </Section>
        )}
      </>
      <>
        <WarehouseList
          destinations={preview.warehouses}
          onChange={(place, id) =>
            onCorrect({warehouses: {...choices.warehouses, [place]: id}})
          }
        />
        {choices.encoding && (
          <EncodingQuestion
            value={choices.encoding}
            sample={sampleOf(answer)}
            onChange={encoding => onCorrect({encoding})}
          />
        )}
        <ColumnList
          kind={kind}
          columns={columns}
          headerRow={preview.headerRow}
          onChange={(index, field) => map({[index]: field})}
        />
      </>
    </Columns>
  );
}

export function Preview(props: Props) {
  const {answer, pending, onPick, onSend} = props;
  const busy = pending !== undefined;
  // A choice shows as made while the server is still working out what it comes to.
  const {choices} = pending?.file === answer.file ? pending : answer;
  const {file, preview} = answer;
  const {t} = useTranslation();
  const count = useCount();
  // One Escape too many, after a dialog, must not throw the answers away.
  useKeys({Escape: () => true});
  const {sheet, likelySheets, ignoredSheets} = preview;
  const sheets = {
    options: [...new Set(likelySheets.concat(sheet ?? [], ignoredSheets))].map(
      name => ({value: name, label: name}),
    ),
    onChange: (name: string) => onSend(firstAttempt(file, name)),
  };

  return (
    <View
      aria-busy={busy}
      className={classes('gap-3', busy && 'pointer-events-none opacity-50')}
    >
      <ListRow
        icon="document-text-outline"
        title={file.name}
        subtitle={
          mustPickSheet(answer)
            ? null
            : t('imports.rows', count(preview.rowCount))
        }
        trailing={
          <Text weight="bold" tone="accent">
            {t('imports.change')}
          </Text>
        }
        onPress={onPick}
      />
      {mustPickSheet(answer) ? (
        <QuestionCard
          {...sheets}
          title={t('imports.whichSheet')}
          value={choices.sheet}
        />
      ) : (
        <>
          {sheets.options.length > 1 && (
            <ChipChoice
              {...sheets}
              label={t('imports.whichSheet')}
              value={choices.sheet ?? sheet}
            />
          )}
          <Findings {...props} answer={{...answer, choices}} />
        </>
      )}
    </View>
  );
}
