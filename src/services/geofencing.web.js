/** A browser can't watch regions. */
export const registerRegions = async (regions) => regions.length === 0;

// Not expo-location's watch: on the web it mixes up its ids with the browser's, and throws on removal.
export async function watchPosition(onFix) {
  const id = navigator.geolocation.watchPosition(({ coords }) => onFix(coords), null, {
    enableHighAccuracy: true,
  });
  return () => navigator.geolocation.clearWatch(id);
}
