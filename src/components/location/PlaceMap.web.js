// react-native-maps has no web version, and importing it breaks the bundle.
export const hasMap = false;

export default function PlaceMap() {
  return null;
}
