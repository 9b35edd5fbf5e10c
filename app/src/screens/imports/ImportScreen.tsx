import {useTranslation} from 'react-i18next';
import {Button} from '../../components/Button';
import {Screen} from '../../components/Screen';
import type {ScreenProps} from '../../navigation/types';
import {FilePrompt} from './FilePrompt';
import {Imported} from './Imported';
import {Preview} from './Preview';
import {Progress} from './Progress';
import {SetbackSheet} from './SetbackSheet';
import {useCount} from './useCount';
import {useImport} from './useImport';

export function ImportScreen({route, navigation}: ScreenProps<'Import'>) {
  const {kind} = route.params;
  const {t} = useTranslation();
  const count = useCount();
  const {answer, pending, setback, pick, send, dismiss} = useImport(kind);
  const busy = pending !== undefined;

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
    const toStore = answer.preview.created + answer.preview.changed;
    return (
      <Button
        label={
          toStore > 0
            ? t(`imports.${kind}.confirm`, count(toStore))
            : t('imports.nothingNew')
        }
        icon="cloud-upload-outline"
        disabled={toStore === 0}
        onPress={() => send({...answer, commit: true})}
      />
    );
  }

  function content() {
    if (!answer)
      return (
        <FilePrompt kind={kind} reading={pending?.file.name} onPick={pick} />
      );
    if (answer.commit) return <Imported kind={kind} result={answer.preview} />;
    return (
      <Preview
        kind={kind}
        answer={answer}
        busy={busy}
        onPick={pick}
        onCorrect={corrected =>
          send({...answer, choices: {...answer.choices, ...corrected}})
        }
      />
    );
  }

  return (
    <Screen title={t(`imports.${kind}.title`)} footer={footer()}>
      {content()}
      {setback && (
        <SetbackSheet setback={setback} onRetry={send} onClose={dismiss} />
      )}
    </Screen>
  );
}
