import type {ImportField, ImportKind} from '@stockslip/core/imports/fields';
import {LIMITS} from '@stockslip/core/imports/limits';
import type {ImportOptions} from '@stockslip/core/imports/options';
import type {ImportPreview} from '@stockslip/core/imports/preview';
import {useState} from 'react';
import type {Files, NamedFile} from '../../devices/files';
import {useDevices} from '../../devices/useDevices';
import {useLanguage} from '../../hooks/useLanguage';
import {api, TAGS} from '../../services/api';
import {sendImport} from '../../services/importsApi';
import {useAppDispatch} from '../../store/hooks';
import {usePull} from '../../sync/useSync';
import {useFileDrop} from './useFileDrop';

/** What the user has corrected in how the file was understood. */
export type Choices = Omit<ImportOptions, 'commit' | 'language'>;

export type Mapping = NonNullable<Choices['mapping']>;

export const ignoring = (columns: {index: number}[]): Mapping =>
  Object.fromEntries(columns.map(({index}) => [index, null]));

export interface Attempt {
  file: NamedFile;
  choices: Choices;
  /** The fields that the user says the file has no column for. */
  absent: ImportField[];
  commit: boolean;
}

export interface Answer extends Attempt {
  preview: ImportPreview;
}

/** A fresh start on a file, or on one of its sheets. */
export const firstAttempt = (file: NamedFile, sheet?: string): Attempt => ({
  file,
  choices: {sheet},
  absent: [],
  commit: false,
});

export interface Setback {
  error: unknown;
  /** Absent if the file could not even be picked. */
  attempt?: Attempt;
}

/** One file's way from the picker or a drop, through any number of previews, to its commit. */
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
        sendImport(kind, file.bytes, {
          ...choices,
          commit,
          language,
          fileName: file.name,
        }),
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

  async function take(read: Files['pick']) {
    try {
      const file = await read({maxBytes: LIMITS.bytes});
      if (!file) return;
      setAnswer(undefined);
      await send(firstAttempt(file));
    } catch (error) {
      setSetback({error});
    }
  }

  const drop = useFileDrop(take, !pending);

  return {
    answer,
    pending,
    setback,
    pick: () => take(files.pick),
    drop,
    send,
    markAbsent: (field: ImportField) =>
      setAnswer(answer && {...answer, absent: [...answer.absent, field]}),
    dismiss: () => setSetback(undefined),
  };
}
