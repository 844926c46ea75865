import { GestureDetector } from 'react-native-gesture-handler';

/** Gives its child a drag gesture. The web twin also takes `isSideways`, which leaves up and down to scrolling. */
export default function GestureArea({ gesture, children }) {
  return <GestureDetector gesture={gesture}>{children}</GestureDetector>;
}
