import {useTranslation} from 'react-i18next';
import {Button} from '../../components/buttons/Button';
import {Notice} from '../../components/feedback/Notice';
import {useConfirm} from '../../components/feedback/useConfirm';
import {Screen} from '../../components/screen/Screen';
import {useCount} from '../../hooks/useCount';
import type {ScreenProps} from '../../navigation/types';
import {FilePrompt} from './FilePrompt';
import {Imported} from './Imported';
import {Preview} from './Preview';
import {Progress} from './Progress';
import {mustAnswer} from './questions';
import {SetbackSheet} from './SetbackSheet';
import {firstAttempt, useImport} from './useImport';

export function ImportScreen({route, navigation}: ScreenProps<'Import'>) {
  const {kind} = route.params;
  const {t} = useTranslation();
  const count = useCount();
  const {answer, pending, setback, pick, drop, send, markAbsent, dismiss} =
    useImport(kind);
  const confirm = useConfirm();

  const mayLeaveOut = async (rows: number) =>
    rows === 0 ||
    confirm({
      title: t('imports.withoutRows.question', count(rows)),
      message: t('imports.withoutRows.effect'),
      confirmLabel: t('imports.withoutRows.confirm'),
    });

  function footer() {
    if (pending) return <Progress committing={pending.commit} />;
    if (!answer)
      return (
        <Button
          label={t('imports.choose')}
          icon="folder-open-outline"
          onPress={pick}
        />
      );
    if (answer.commit)
      return <Button label={t('common.done')} onPress={navigation.goBack} />;
    const toStore = answer.preview.totals.records;
    const obstacle = mustAnswer(answer)
      ? t('imports.answerFirst')
      : toStore === 0 && t('imports.nothingNew');
    return (
      <Button
        label={obstacle || t(`imports.${kind}.confirm`, count(toStore))}
        icon={obstacle ? undefined : 'cloud-upload-outline'}
        disabled={Boolean(obstacle)}
        onPress={async () => {
          if (await mayLeaveOut(answer.preview.leftOut))
            await send({...answer, commit: true});
        }}
      />
    );
  }

  function content() {
    if (!answer)
      return (
        <FilePrompt
          kind={kind}
          drop={drop}
          reading={pending?.file.name}
          onPick={pick}
        />
      );
    if (answer.commit)
      return (
        <Imported
          kind={kind}
          result={answer.preview}
          onSheet={sheet => send(firstAttempt(answer.file, sheet))}
        />
      );
    return (
      <Preview
        kind={kind}
        answer={answer}
        pending={pending}
        onPick={pick}
        onSend={send}
        onAbsent={markAbsent}
      />
    );
  }

  return (
    <Screen
      title={t(`imports.${kind}.title`)}
      span={answer && !answer.commit ? 'page' : 'column'}
      footer={footer()}
    >
      {answer && drop === 'hovering' && (
        <Notice message={t('imports.drop.instead')} />
      )}
      {content()}
      {setback && (
        <SetbackSheet setback={setback} onRetry={send} onClose={dismiss} />
      )}
    </Screen>
  );
}
