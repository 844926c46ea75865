import { useContext, useEffect, useRef, useState } from 'react';
import { ScrollAreaContext } from './useScrollArea';

const EDGE = 56;
const EDGE_STEP = 14;
const FRAME_MS = 16;

/** The place that a row takes once dragged `dy`: it passes a neighbour at that one's middle. */
function placeAfter(heights, from, dy) {
  const step = Math.sign(dy);
  let [to, left] = [from, Math.abs(dy)];
  while (step && left > heights[to + step] / 2) {
    to += step;
    left -= heights[to];
  }
  return to;
}

/** Drag-to-reorder for rows of any height, scrolling when the finger nears an edge. `controls` never changes. */
export default function useReorder(ids, onMove) {
  const area = useContext(ScrollAreaContext);
  const [drag, setDrag] = useState(null);
  const latest = useRef();
  latest.current = { ids, onMove };

  const [controls] = useState(() => {
    const heights = new Map();
    let held = null;

    function position() {
      const from = latest.current.ids.indexOf(held.id);
      const dy = held.y - held.startY + area.offset() - held.startOffset;
      const to = placeAfter(
        latest.current.ids.map((id) => heights.get(id)),
        from,
        dy,
      );
      return { from, to, dy, height: heights.get(held.id) };
    }

    function followEdge() {
      if (!held.frame || held.y === held.startY) return;
      const { to } = position();
      const [isHigh, isLow] = [
        held.y < held.frame.y + EDGE,
        held.y > held.frame.y + held.frame.height - EDGE,
      ];
      if (isHigh && to > 0) area.scrollBy(-EDGE_STEP);
      if (isLow && to < latest.current.ids.length - 1) area.scrollBy(EDGE_STEP);
      if (isHigh || isLow) setDrag(position());
    }

    function release() {
      clearInterval(held?.timer);
      held = null;
      setDrag(null);
    }

    return {
      release,
      measure: (id, height) => heights.set(id, height),
      moveBy: (id, by) => latest.current.onMove(id, latest.current.ids.indexOf(id) + by),
      grab(id, y) {
        release();
        const grabbed = {
          id,
          y,
          startY: y,
          startOffset: area.offset(),
          timer: setInterval(followEdge, FRAME_MS),
        };
        held = grabbed;
        area.frame().then((frame) => Object.assign(grabbed, { frame }));
      },
      dragTo(y) {
        if (!held) return;
        held.y = y;
        setDrag(position());
      },
      drop(y) {
        if (!held) return;
        held.y = y;
        latest.current.onMove(held.id, position().to);
        release();
      },
    };
  });
  useEffect(() => controls.release, [controls]);

  function shiftOf(index) {
    if (!drag) return 0;
    if (index === drag.from) return drag.dy;
    if (index > drag.from && index <= drag.to) return -drag.height;
    return index < drag.from && index >= drag.to ? drag.height : 0;
  }
  return { controls, shiftOf, draggedIndex: drag?.from };
}
