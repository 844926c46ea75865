import { createContext, useRef, useState } from 'react';

const MARGIN = 16;

export const ScrollAreaContext = createContext(null);

const boxOf = (view) =>
  new Promise((resolve) => view.measureInWindow((x, y, width, height) => resolve({ y, height })));

/** Lets what is inside a ScrollView move it: to keep a field above the keyboard, or to follow a drag. */
export function useScrollArea() {
  const ref = useRef(null);
  const [area] = useState(() => {
    let offset = 0;
    let field = null;

    const scrollBy = (dy) => ref.current?.scrollTo({ y: Math.max(0, offset + dy), animated: false });
    const frame = () => boxOf(ref.current.getNativeScrollRef());

    async function reveal(view) {
      if (!view || !ref.current) return;
      const [box, { y, height }] = await Promise.all([boxOf(view), frame()]);
      const hidden = box.y + box.height + MARGIN - (y + height);
      if (hidden > 0) scrollBy(hidden);
    }

    return {
      frame,
      scrollBy,
      reveal,
      offset: () => offset,
      keepInView(view) {
        field = view;
        reveal(view);
      },
      props: {
        ref,
        scrollEventThrottle: 16,
        onScroll(event) {
          offset = event.nativeEvent.contentOffset.y;
        },
        // The keyboard shrinks the view after the field has taken focus.
        onLayout: () => reveal(field),
      },
    };
  });
  return area;
}
