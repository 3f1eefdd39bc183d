import { screen } from '@testing-library/react-native';
import Swipeable from 'react-native-gesture-handler/ReanimatedSwipeable';
import { runAndSettle } from './render-app';

/** Completes a swipe on the first row. The browser tests perform the gesture itself. */
export function swipeFirstRow() {
  const [row] = screen.UNSAFE_getAllByType(Swipeable);
  return runAndSettle(() => row!.props.onSwipeableOpen());
}
