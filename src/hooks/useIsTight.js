import { useWindowDimensions } from 'react-native';

/** Whether a short screen or large text leaves so little room that Home's bars must give way to the items. */
export default function useIsTight() {
  const { height, fontScale } = useWindowDimensions();
  return height / fontScale < 640;
}
