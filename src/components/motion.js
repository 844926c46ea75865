// All that needs Reanimated or gesture-handler. It loads as one part, after the screen that uses it is up.
export { default as ConfirmEffect } from './ConfirmEffect';
export { ReorderLayer, SlideLayer } from './DragLayers';
export { SwipeCard, SwipeNeighbours } from './Swipe';
