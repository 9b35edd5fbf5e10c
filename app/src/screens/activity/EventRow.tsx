import type {ActivitySubject} from '@stockslip/core/activity/events';
import type {ActivityEvent} from '@stockslip/core/api/activity';
import {hasTotal} from '@stockslip/core/slips/totals';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {Icon, type IconName} from '../../components/basics/Icon';
import {Text} from '../../components/basics/Text';
import {ListRow} from '../../components/lists/ListRow';
import {useFormat} from '../../hooks/useFormat';
import {useAppNavigation} from '../../navigation/types';
import {documentLooks} from '../../parts/documents/documentLooks';
import {ChangedField} from './ChangedField';
import {useEventText} from './useEventText';

const icons: Record<ActivitySubject, IconName> = {
  document: 'document-outline',
  product: 'pricetag-outline',
  partner: 'people-outline',
  card: 'card-outline',
  warehouse: 'business-outline',
  account: 'wallet-outline',
  category: 'folder-outline',
  import: 'cloud-upload-outline',
  staff: 'person-outline',
  company: 'storefront-outline',
  tax_rate: 'calculator-outline',
  journal_account: 'book-outline',
  entry_config: 'options-outline',
};

const detailScreens = {
  document: 'DocumentDetail',
  product: 'ProductDetail',
  partner: 'PartnerDetail',
  card: 'MemberDetail',
} as const;

const hasDetail = (
  subject: ActivitySubject,
): subject is keyof typeof detailScreens => subject in detailScreens;

interface Props {
  event: ActivityEvent;
  /** The screen is already about this event's subject, so the row neither names nor opens it. */
  subjectShown?: boolean;
}

export function EventRow({event, subjectShown}: Props) {
  const {t} = useTranslation();
  const format = useFormat();
  const navigation = useAppNavigation();
  const {title, deed, when, marks} = useEventText(event);
  const {subject, subjectId: id, document, fields, note} = event;
  const tone = event.action === 'voided' ? 'bad' : 'caution';

  function open() {
    if (subject === 'import') navigation.push('PastImport', {id});
    // A record that an import made is gone if that was undone, but its history stays.
    else if (hasDetail(subject) && !event.importId)
      navigation.push(detailScreens[subject], {id});
    else navigation.push('History', {id, name: title});
  }

  return (
    <ListRow
      icon={document ? documentLooks[document.type].icon : icons[subject]}
      iconTone={marks.length > 0 ? tone : 'accent'}
      title={subjectShown ? deed : title}
      subtitle={subjectShown ? null : deed}
      badge={<Text variant="caption">{when}</Text>}
      value={
        document && hasTotal(document)
          ? format.amount(document.total)
          : undefined
      }
      onPress={subjectShown ? undefined : open}
    >
      {(marks.length > 0 || fields.length > 0) && (
        <View className="gap-1.5">
          {marks.map(mark => (
            <View key={mark} className="flex-row items-center gap-1.5">
              <Icon name="flag" size={14} tone={tone} />
              <Text variant="small" tone={tone} className="flex-1">
                {mark}
              </Text>
            </View>
          ))}
          {fields.map(change => (
            <ChangedField
              key={`${change.field} ${change.of}`}
              change={change}
              withBefore={
                event.action === 'changed' ||
                (event.action === 'undone' && subject !== 'import')
              }
            />
          ))}
          {note ? (
            <Text variant="caption">
              {subject === 'import' ? note : t('activity.reason', {note})}
            </Text>
          ) : null}
        </View>
      )}
    </ListRow>
  );
}
