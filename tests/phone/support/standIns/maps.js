import { useImperativeHandle } from 'react';
import { Platform, View } from 'react-native';
import { device } from '../device';

export default function MapView({ ref, ...props }) {
  useImperativeHandle(ref, () => ({
    animateToRegion: (region) => Object.assign(device, { mapRegion: region }),
  }));
  if (Platform.OS === 'android' && !device.hasMapsKey) throw new Error('API key not found');
  return <View {...props} />;
}

export const Marker = View;
export const Circle = View;
