import type {DocumentType} from '@stockslip/core/documents/types';
import type {Draft} from '@stockslip/core/drafts/draft';
import type {EntryRules} from '@stockslip/core/drafts/request';
import {usePermissions} from '../../hooks/usePermissions';
import {useSession} from '../../hooks/useSession';
import {useAppDispatch, useAppSelector} from '../../store/hooks';
import {useCatalogue} from '../../sync/useCatalogue';
import {usePull} from '../../sync/useSync';
import {selectEntryConfigOf} from '../entryConfig/selectors';
import {outlookOf} from '../waiting/outlook';
import {isAccepted} from './postOutcome';
import {postDraft, type Confirmed} from './posting';
import {priceProblemsOf} from './repricing';

export function useEntryRules() {
  const configOf = useAppSelector(selectEntryConfigOf);
  const {company} = useSession();
  const {can} = usePermissions();
  return (type: DocumentType): EntryRules => ({
    requiredFields: configOf(type).requiredFields,
    waiveLimit: can('waiveAnyAmount') ? null : company.waiveLimit,
  });
}

export function usePostDraft() {
  const dispatch = useAppDispatch();
  const rulesFor = useEntryRules();
  const pull = usePull();
  const catalogue = useCatalogue();
  const priceProblems = (draft: Draft) =>
    dispatch(priceProblemsOf(draft, catalogue));
  const outlook = (draft: Draft) => dispatch(outlookOf(draft, catalogue));

  return async ({id, type}: Draft, confirmed?: Confirmed) => {
    const outcome = await dispatch(
      postDraft(id, {
        rules: rulesFor(type),
        priceProblems,
        outlook,
        ...confirmed,
      }),
    );
    if (isAccepted(outcome)) void pull();
    return outcome;
  };
}
