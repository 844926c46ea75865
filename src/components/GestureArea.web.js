import { useCallback } from 'react';
import { GestureDetector } from 'react-native-gesture-handler';

const NO_BOX = { display: 'contents' };

export default function GestureArea({ gesture, isSideways, children }) {
  // Chrome takes an unclaimed drag for a fling, and then swallows the next tap as the one that stops it.
  const claimDrags = useCallback(
    (area) => {
      let start;
      const down = ({ touches }) => {
        start = touches[0];
      };
      function move(event) {
        const { clientX, clientY } = event.touches[0];
        const isOurs = !isSideways || Math.abs(clientX - start.clientX) > Math.abs(clientY - start.clientY);
        if (isOurs && event.cancelable) event.preventDefault();
      }
      const listening = new AbortController();
      area.addEventListener('touchstart', down, { passive: true, signal: listening.signal });
      area.addEventListener('touchmove', move, { passive: false, signal: listening.signal });
      return () => listening.abort();
    },
    [isSideways],
  );
  return (
    <div ref={claimDrags} style={NO_BOX}>
      <GestureDetector gesture={gesture} touchAction={isSideways ? 'pan-y' : 'none'}>
        {children}
      </GestureDetector>
    </div>
  );
}
