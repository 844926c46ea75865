/** For `useLoaded`. Reanimated and gesture-handler take longer to start than all the rest of Home. */
export default function loadMotion() {
  return import('./motion');
}
