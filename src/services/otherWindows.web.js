export function onWriteElsewhere(listener) {
  window.addEventListener('storage', listener);
  return () => window.removeEventListener('storage', listener);
}
