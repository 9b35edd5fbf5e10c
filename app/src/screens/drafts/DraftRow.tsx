import {memo} from 'react';
import {Badge} from '../../components/basics/Badge';
import {ListRow} from '../../components/lists/ListRow';
import {SwipeRow} from '../../components/lists/SwipeRow';
import type {DraftEntry} from '../../features/drafts/draftsReducer';
import {useAppNavigation} from '../../navigation/types';
import {documentLooks} from '../../parts/documents/documentLooks';
import {useDraftRow} from './useDraftRow';
import {useDraftTitles} from './useDraftTitles';

export const DraftRow = memo(function DraftRow({entry}: {entry: DraftEntry}) {
  const navigation = useAppNavigation();
  const {statusOf, savedText, refusalOf, actionsOf} = useDraftRow();
  const {draft} = entry;
  const {title, subtitle, total} = useDraftTitles()(draft);
  const status = statusOf(entry);

  return (
    <SwipeRow label={title} actions={actionsOf(entry)}>
      <ListRow
        bare
        icon={documentLooks[draft.type].icon}
        iconTone={documentLooks[draft.type].tone}
        title={title}
        subtitle={subtitle}
        badge={status && <Badge {...status} />}
        value={total}
        valueNote={savedText(entry)}
        onPress={() => navigation.navigate('Editor', {draftId: draft.id})}
      >
        {refusalOf(entry)}
      </ListRow>
    </SwipeRow>
  );
});
