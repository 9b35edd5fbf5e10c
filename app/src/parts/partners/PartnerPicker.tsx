import {
  assignableKinds,
  type TradeKind,
} from '@stockslip/core/records/partners';
import type {Partner} from '@stockslip/core/records/schemas';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import type {Action} from '../../components/buttons/action';
import {IconButton} from '../../components/buttons/IconButton';
import {SearchField} from '../../components/inputs/SearchField';
import {ListRow} from '../../components/lists/ListRow';
import {PagedList} from '../../components/lists/PagedList';
import {Sheet} from '../../components/overlays/Sheet';
import {usePermissions} from '../../hooks/usePermissions';
import type {PartnerFilter} from '../../sync/search';
import {usePartnerSearch} from '../../sync/useSearch';
import {InactiveBadge} from '../records/InactiveBadge';
import {joinNotes} from '../records/joinNotes';
import {NoMatches} from '../records/NoMatches';
import {NoneRow} from '../records/NoneRow';
import type {PickerProps} from '../records/picker';
import {SyncProgress} from '../records/SyncProgress';
import {partnerIcons} from './partnerIcons';
import {QuickPartnerSheet} from './QuickPartnerSheet';
import {usePartnerText} from './usePartnerText';

interface Props extends PickerProps<Partner> {
  kind?: TradeKind;
  /** Offers to create one, to roles that may. On by default. */
  canCreate?: boolean;
  active?: PartnerFilter['active'];
}

function OpenPicker({
  title,
  kind,
  none,
  canCreate = true,
  active,
  onPick,
  onClose,
}: Props) {
  const {t} = useTranslation();
  const {roles} = usePermissions();
  const {debts} = usePartnerText();
  const [q, setQ] = useState('');
  const [creating, setCreating] = useState(false);
  // A partner's kind may have changed since their documents were posted, so filters search every kind.
  const anyKind = active === 'any' && q !== '';
  const search = usePartnerSearch({
    q,
    kind: anyKind ? undefined : kind,
    active,
  });

  const create: Action | undefined =
    canCreate && assignableKinds(roles).some(own => !kind || own === kind)
      ? {
          label: t(`partners.create.${kind ?? 'both'}`),
          icon: 'add',
          onPress: () => setCreating(true),
        }
      : undefined;

  function pick(partner: Partner) {
    onPick(partner);
    onClose();
  }

  return (
    <Sheet
      visible
      title={title ?? t(`partners.choose.${kind ?? 'both'}`)}
      scroll={false}
      onClose={onClose}
    >
      <PagedList
        {...search}
        toolbar={
          <>
            <View className="flex-row items-center gap-2.5">
              <View className="flex-1">
                <SearchField
                  value={q}
                  onChangeText={setQ}
                  placeholder={t('partners.search')}
                />
              </View>
              {create && <IconButton {...create} icon="add" variant="raised" />}
            </View>
            <SyncProgress />
          </>
        }
        header={none && !q && <NoneRow none={none} onClose={onClose} />}
        keyOf={partner => partner.id}
        renderItem={partner => (
          <ListRow
            icon={partnerIcons[partner.kind]}
            title={partner.name}
            subtitle={joinNotes(debts(partner, kind), partner.phone)}
            badge={<InactiveBadge record={partner} />}
            onPress={() => pick(partner)}
          />
        )}
        empty={<NoMatches q={q} actions={create && [create]} />}
      />
      {creating && (
        <QuickPartnerSheet
          name={q.trim()}
          kind={kind}
          onCreated={pick}
          onClose={() => setCreating(false)}
        />
      )}
    </Sheet>
  );
}

export const PartnerPicker = (props: Props) =>
  props.visible && <OpenPicker {...props} />;
