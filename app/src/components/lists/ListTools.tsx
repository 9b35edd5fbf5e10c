import type {ReactNode} from 'react';
import {View} from 'react-native';
import {useLayout} from '../../hooks/useLayout';
import type {Action} from '../buttons/action';
import {Button} from '../buttons/Button';

interface Props {
  search: ReactNode;
  filters?: ReactNode;
  /** Shown in a wide window only. A phone has it in the screen's footer. */
  create?: Action | false | null;
  /** A lesser button beside it. */
  also?: Action | false;
}

/** A list's search and filters: one under the other, or at a desk in one row. */
export function ListTools({search, filters, create, also}: Props) {
  const layout = useLayout();
  return (
    <>
      {layout === 'phone' ? (
        search
      ) : (
        <View className="flex-row items-center gap-3">
          <View className={layout === 'desk' ? 'w-[360px]' : 'flex-1'}>
            {search}
          </View>
          {layout === 'desk' && <View className="flex-1">{filters}</View>}
          {also && <Button {...also} variant="secondary" />}
          {create && <Button {...create} />}
        </View>
      )}
      {layout !== 'desk' && filters}
    </>
  );
}
