import {useWindowDimensions} from 'react-native';

/** Whether a narrow phone or large text leaves no room for decoration. */
export function useIsCramped() {
  const {width, fontScale} = useWindowDimensions();
  return width / fontScale < 350;
}
