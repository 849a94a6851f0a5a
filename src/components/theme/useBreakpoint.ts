import { useWindowDimensions } from 'react-native';
import { breakpoints } from './tokens';

/** Each flag holds from its width upwards, so a desktop is also a tablet. */
export function useBreakpoint() {
  const { width } = useWindowDimensions();
  return { tablet: width >= breakpoints.tablet, desktop: width >= breakpoints.desktop };
}
