import type {ImportOptions, ImportPreview} from '@stockslip/core/api/imports';
import type {ImportKind} from '@stockslip/core/imports/fields';
import {LIMITS} from '@stockslip/core/imports/limits';
import {useState} from 'react';
import type {NamedFile} from '../../devices/files';
import {useDevices} from '../../devices/useDevices';
import {useLanguage} from '../../hooks/useLanguage';
import {api, TAGS} from '../../services/api';
import {sendImport} from '../../services/importsApi';
import {useAppDispatch} from '../../store/hooks';
import {usePull} from '../../sync/useSync';

/** What the user has corrected in how the file was understood. */
export type Choices = Omit<ImportOptions, 'commit' | 'language'>;

export interface Attempt {
  file: NamedFile;
  choices: Choices;
  commit: boolean;
}

export interface Answer extends Attempt {
  preview: ImportPreview;
}

export interface Setback {
  error: unknown;
  /** Absent if the file could not even be picked. */
  attempt?: Attempt;
}

/** One file's way from the picker, through any number of previews, to its commit. */
export function useImport(kind: ImportKind) {
  const {files} = useDevices();
  const dispatch = useAppDispatch();
  const language = useLanguage();
  const pull = usePull();
  const [answer, setAnswer] = useState<Answer>();
  const [pending, setPending] = useState<Attempt>();
  const [setback, setSetback] = useState<Setback>();

  async function send(attempt: Attempt) {
    const {file, choices, commit} = attempt;
    setSetback(undefined);
    setPending(attempt);
    try {
      const preview = await dispatch(
        sendImport(kind, file.bytes, {...choices, commit, language}),
      );
      setAnswer({...attempt, preview});
      if (commit) {
        void pull();
        dispatch(api.util.invalidateTags([...TAGS]));
      }
    } catch (error) {
      setSetback({error, attempt});
    }
    setPending(undefined);
  }

  async function pick() {
    try {
      const file = await files.pick({maxBytes: LIMITS.bytes});
      if (!file) return;
      setAnswer(undefined);
      await send({file, choices: {}, commit: false});
    } catch (error) {
      setSetback({error});
    }
  }

  return {
    answer,
    pending,
    setback,
    pick,
    send,
    dismiss: () => setSetback(undefined),
  };
}
