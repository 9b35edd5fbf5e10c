import {useWindowDimensions} from 'react-native';

/** The display's width as its text feels it: 360 points at 130% leave 277. */
export function useTextRoom() {
  const {width, fontScale} = useWindowDimensions();
  return width / fontScale;
}

/** Large text has left too little room for things to stand side by side. */
export const useCramped = () => useTextRoom() < 300;
