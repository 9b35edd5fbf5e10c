import {StackActions, useNavigation} from '@react-navigation/native';

type Page =
  'ProductDetail' | 'PartnerDetail' | 'DocumentDetail' | 'OrderDetail';

/** The search stands outside the stack, so its navigation has no `push`. */
export function usePush() {
  const {dispatch} = useNavigation();
  return (name: Page, params: {id: string}) =>
    dispatch(StackActions.push(name, params));
}
