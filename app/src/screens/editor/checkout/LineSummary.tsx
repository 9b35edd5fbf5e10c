import {
  countDifferences,
  keepCount,
  keepDifference,
} from '@stockslip/core/drafts/count';
import {isCount} from '@stockslip/core/drafts/lines';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {Text} from '../../../components/basics/Text';
import {Button} from '../../../components/buttons/Button';
import {ChoiceSheet} from '../../../components/choices/ChoiceSheet';
import {useEditor} from '../editorContext';

/** A transfer or count moves no money, so it shows a summary of its lines in place of a total. */
export function LineSummary() {
  const {t} = useTranslation();
  const {type, lines} = useEditor().draft;
  const differences = isCount(type) ? countDifferences(lines).size : 0;

  return (
    <>
      <View
        role="status"
        aria-label={t('common.total')}
        className="flex-row items-center justify-between gap-3 px-1"
      >
        <Text variant="title">{t('editor.lines', {count: lines.length})}</Text>
        {differences > 0 && (
          <Text variant="strong" tone="caution" className="shrink text-right">
            {t('editor.count.differences', {count: differences})}
          </Text>
        )}
      </View>
      <AnswerAllMoved />
    </>
  );
}

const ANSWERS = {keepCount, keepDifference};

/** A count that took all day may have a hundred lines whose stock has moved. */
function AnswerAllMoved() {
  const {t} = useTranslation();
  const {inlineErrors, edit} = useEditor();
  const [choosing, setChoosing] = useState(false);
  const moved = [...inlineErrors.lines.values()].filter(
    inlineError => inlineError.kind === 'book_changed',
  );
  if (moved.length < 2) return null;

  const label = t('editor.count.answerAll', {lines: moved.length});
  const answer = (name: keyof typeof ANSWERS) =>
    edit(current =>
      moved.reduce(
        (draft, {productId, bookQty}) =>
          ANSWERS[name](draft, productId, bookQty),
        current,
      ),
    );

  return (
    <>
      <Button
        label={label}
        variant="ghost"
        onPress={() => setChoosing(true)}
        className="-my-3"
      />
      <ChoiceSheet
        visible={choosing}
        title={label}
        options={(['keepCount', 'keepDifference'] as const).map(value => ({
          value,
          label: t(`editor.count.${value}`),
          note: t(`editor.count.${value}When`),
        }))}
        value={null}
        onChange={answer}
        onClose={() => setChoosing(false)}
      />
    </>
  );
}
