import { useWindowDimensions } from 'react-native';

/** The screen's height in lines of text, give or take: large text shortens it as much as a small phone does. */
function useTextHeight() {
  const { height, fontScale } = useWindowDimensions();
  return height / fontScale;
}

/** Whether Home's extras, such as tips and a second banner, must give way to the items. */
export function useIsShortScreen() {
  return useTextHeight() < 640;
}

/** Whether even the pager and a second line of status must. */
export const useIsVeryShortScreen = () => useTextHeight() < 360;
