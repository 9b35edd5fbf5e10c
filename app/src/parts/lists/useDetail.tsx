import {CommonActions, useNavigation} from '@react-navigation/native';
import {useLayout} from '../../hooks/useLayout';
import {usePermissions} from '../../hooks/usePermissions';
import {addressOf, destinationOf} from '../../navigation/addresses';
import type {Destination} from '../../navigation/directory';
import type {ScreenName} from '../../navigation/params';
import type {OpenRow} from '../../navigation/views';
import {DetailPane} from './DetailPane';

/**
 * Opens a row: at a desk beside its table, and elsewhere over it. Where every
 * row leads to the same `screen`, its key is the record's id.
 */
export function useDetail(
  {open: chosen, at}: OpenRow,
  onChange: (row: OpenRow) => void,
  screen?: ScreenName,
) {
  'use memo';
  const navigation = useNavigation();
  const {roles} = usePermissions();
  const beside = useLayout() === 'desk';
  const byId = (id?: string) => screen && id && {name: screen, params: {id}};
  const detail = at ? destinationOf(at, roles) : byId(chosen);
  const close = () => onChange({open: undefined, at: undefined});

  function open(key: string, other?: Destination) {
    if (beside) return onChange({open: key, at: other && addressOf(other)});
    const to = other ?? byId(key);
    if (to) navigation.dispatch(CommonActions.navigate(to.name, to.params));
  }

  const pane = beside && detail && (
    <DetailPane key={at ?? chosen} detail={detail} onClose={close} />
  );
  return {open, opened: {chosen, pane: pane || undefined}};
}

export type Opened = ReturnType<typeof useDetail>['opened'];
