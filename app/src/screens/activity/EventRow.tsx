import {StackActions} from '@react-navigation/native';
import type {ActivitySubject} from '@stockslip/core/activity/events';
import type {ActivityEvent} from '@stockslip/core/api/activity';
import type {IconName} from '../../components/basics/Icon';
import {Text} from '../../components/basics/Text';
import {ListRow} from '../../components/lists/ListRow';
import {useAppNavigation} from '../../navigation/types';
import {documentLooks} from '../../parts/documents/documentLooks';
import {EventDetails, hasDetails, markToneOf} from './EventDetails';
import {subjectOf} from './subjectOf';
import {useEventText} from './useEventText';

const icons: Record<ActivitySubject, IconName> = {
  document: 'document-outline',
  slip: 'receipt-outline',
  order: 'clipboard-outline',
  product: 'pricetag-outline',
  product_group: 'albums-outline',
  price_list: 'pricetags-outline',
  partner: 'people-outline',
  card: 'card-outline',
  warehouse: 'business-outline',
  account: 'wallet-outline',
  category: 'folder-outline',
  import: 'cloud-upload-outline',
  bulk_change: 'pricetags-outline',
  staff: 'person-outline',
  company: 'storefront-outline',
  tax_rate: 'calculator-outline',
  journal_account: 'book-outline',
  entry_config: 'options-outline',
};

interface Props {
  event: ActivityEvent;
  /** The screen is already about this event's subject, so the row neither names nor opens it. */
  subjectShown?: boolean;
}

export function EventRow({event, subjectShown}: Props) {
  const navigation = useAppNavigation();
  const text = useEventText();
  const [title, deed] = [text.title(event), text.deed(event)];
  const {subject, document, marks} = event;

  function open() {
    const {name, params} = subjectOf(event, title);
    navigation.dispatch(StackActions.push(name, params));
  }

  return (
    <ListRow
      icon={document ? documentLooks[document.type].icon : icons[subject]}
      iconTone={marks.length > 0 ? markToneOf(event) : 'accent'}
      title={subjectShown ? deed : title}
      subtitle={subjectShown ? null : deed}
      badge={<Text variant="caption">{text.when(event)}</Text>}
      value={text.total(event)}
      onPress={subjectShown ? undefined : open}
    >
      {hasDetails(event) && <EventDetails event={event} />}
    </ListRow>
  );
}
