import {useState} from 'react';
import type {LayoutChangeEvent} from 'react-native';

/** A view's width: 0 until it is laid out, and the last one it had while its screen is hidden. */
export function useWidth() {
  const [width, setWidth] = useState(0);
  const onLayout = ({nativeEvent: {layout}}: LayoutChangeEvent) =>
    setWidth(last => layout.width || last);
  return {width, onLayout};
}
