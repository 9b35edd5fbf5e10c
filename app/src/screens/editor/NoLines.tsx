import type {DocumentType} from '@stockslip/core/documents/types';
import type {ReactNode} from 'react';
import {View} from 'react-native';
import {IconTile} from '../../components/basics/IconTile';
import {Text} from '../../components/basics/Text';
import {documentLooks} from '../../parts/documents/documentLooks';

interface Props {
  type: DocumentType;
  message: string;
  children?: ReactNode;
}

/** Smaller than a screen's empty state, since it shares the screen with the header and the total. */
export function NoLines({type, message, children}: Props) {
  return (
    <View className="grow items-center justify-center gap-3 px-6 py-3">
      <IconTile {...documentLooks[type]} />
      <Text tone="muted" className="text-center">
        {message}
      </Text>
      {children ? <View className="self-stretch">{children}</View> : null}
    </View>
  );
}
