import { useWindowDimensions } from 'react-native';

const SHORT_HEIGHT = 480;

/** On a phone on its side, bars stand at the sides and leave the height to the rows. */
export function useIsShortWindow(): boolean {
  const { width, height } = useWindowDimensions();
  return height < SHORT_HEIGHT && width > height;
}
