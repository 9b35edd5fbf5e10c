import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {Icon} from '../../../components/basics/Icon';
import {Text} from '../../../components/basics/Text';
import {Tap} from '../../../components/buttons/Tap';
import {Card} from '../../../components/cards/Card';
import {Notice} from '../../../components/feedback/Notice';
import {useFormat} from '../../../hooks/useFormat';
import {usePermissions} from '../../../hooks/usePermissions';
import {useAppNavigation} from '../../../navigation/types';
import {useAccounts} from '../../../sync/useLists';
import {useEditor} from '../editorContext';
import {Problem} from '../Problem';
import {useFieldError} from '../useInlineErrorText';
import {PlaceSheet} from './PlaceSheet';
import {holdsGoods, usePlaces, type Place} from './usePlaces';

interface Ends {
  from: Place;
  to: Place;
}

/** The two ends of a transfer of goods or of money. */
export function RouteCard({from, to}: Ends) {
  'use memo';
  const {t} = useTranslation();
  const {fields} = useEditor().inlineErrors;
  const inlineError = useFieldError();
  const fromProblem = inlineError(`${from}Id`);
  const toProblem = inlineError(`${to}Id`);

  return (
    <View className="gap-1.5">
      <Card
        flush
        invalid={Boolean(fromProblem ?? toProblem)}
        className="flex-row items-center"
      >
        <RouteEnd place={from} label={t('editor.fields.from')} />
        <Icon name="arrow-forward" size={18} tone="accent" />
        <RouteEnd place={to} label={t('editor.fields.to')} />
      </Card>
      <OnlyOnePlace from={from} to={to} />
      <Problem label={t('editor.fields.from')} message={fromProblem} />
      {fields[`${to}Id`] === 'must_differ' ? (
        <Problem
          message={t(
            holdsGoods(to)
              ? 'editor.inlineErrors.sameWarehouse'
              : 'editor.inlineErrors.sameAccount',
          )}
        />
      ) : (
        <Problem label={t('editor.fields.to')} message={toProblem} />
      )}
    </View>
  );
}

/** A new company has one warehouse and one account. */
function OnlyOnePlace({from, to}: Ends) {
  const {t} = useTranslation();
  const {can} = usePermissions();
  const {navigate} = useAppNavigation();
  const choices = [usePlaces(from), usePlaces(to)];
  if (choices.some(places => places.length !== 1)) return null;

  const goods = holdsGoods(to);
  const add = {
    label: t('common.add'),
    onPress: () => navigate(goods ? 'Warehouses' : 'Accounts'),
  };
  return (
    <Notice
      message={t(goods ? 'editor.oneWarehouse' : 'editor.oneAccount')}
      action={can('manageCompany') ? add : undefined}
    />
  );
}

function RouteEnd({place, label}: {place: Place; label: string}) {
  'use memo';
  const {t} = useTranslation();
  const format = useFormat();
  const chosen = useEditor().draft[place];
  const balance = useAccounts().find(({id}) => id === chosen?.id)?.balance;
  const [choosing, setChoosing] = useState(false);
  const value = chosen?.name ?? t('common.choose');

  return (
    <>
      <Tap
        aria-label={t('editor.labelled', {label, value})}
        onPress={() => setChoosing(true)}
        className="flex-1 gap-0.5 self-stretch p-3.5"
      >
        <Text variant="label">{label}</Text>
        <Text
          variant="strong"
          tone={chosen ? 'ink' : 'accent'}
          numberOfLines={2}
        >
          {value}
        </Text>
        {balance ? (
          <Text variant="caption">{format.money(balance)}</Text>
        ) : null}
      </Tap>
      {choosing && (
        <PlaceSheet
          place={place}
          title={label}
          onClose={() => setChoosing(false)}
        />
      )}
    </>
  );
}
