import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {SwipeRow} from '../../components/lists/SwipeRow';

interface Props {
  name: string;
  invalid: boolean;
  onRemove: () => void;
  children: ReactNode;
}

/** A line of a draft, which a swipe removes. */
export function LineCard({name, invalid, onRemove, children}: Props) {
  'use memo';
  const {t} = useTranslation();
  return (
    <View role="group" aria-label={name}>
      <SwipeRow
        label={name}
        menu={false}
        invalid={invalid}
        actions={[
          {
            label: t('common.remove'),
            icon: 'trash-outline',
            destructive: true,
            onPress: onRemove,
          },
        ]}
      >
        {children}
      </SwipeRow>
    </View>
  );
}
