import Constants from 'expo-constants';
import { useCallback, useEffect, useRef } from 'react';
import { Platform, StyleSheet, View } from 'react-native';
import MapView, { Circle, Marker } from 'react-native-maps';
import { useColors } from '../../hooks/useTheme';

/** Android crashes on a map that has no Google key. */
export const hasMap = Platform.OS === 'ios' || Constants.expoConfig.extra.hasAndroidMapsKey;

const METRES_A_DEGREE = 111_000;
const WORLD = { latitude: 20, longitude: 0, latitudeDelta: 120, longitudeDelta: 120 };

function regionAround({ latitude, longitude }, radiusM) {
  const span = (3 * radiusM) / METRES_A_DEGREE;
  return { latitude, longitude, latitudeDelta: span, longitudeDelta: span };
}

export default function PlaceMap({ place, radiusM, onPlace }) {
  const colors = useColors();
  const map = useRef(null);
  const center = { latitude: (place ?? WORLD).latitude, longitude: (place ?? WORLD).longitude };
  const drop = (event) => onPlace(event.nativeEvent.coordinate);
  const frame = useCallback(() => {
    if (place) map.current?.animateToRegion(regionAround(place, radiusM));
  }, [place, radiusM]);
  useEffect(frame, [frame]);

  // Adding or removing a map's children crashes iOS, so both stay mounted, unseen until there is a place.
  return (
    <View style={styles.frame}>
      <MapView
        ref={map}
        testID="place-map"
        style={StyleSheet.absoluteFill}
        initialRegion={place ? regionAround(place, radiusM) : WORLD}
        userInterfaceStyle={colors.isDark ? 'dark' : 'light'}
        toolbarEnabled={false}
        onMapReady={frame}
        onPress={drop}
        onPoiClick={drop}
      >
        <Marker testID="place-pin" draggable coordinate={center} opacity={place ? 1 : 0} onDragEnd={drop} />
        <Circle
          center={center}
          radius={place ? radiusM : 1}
          strokeColor={colors.primary}
          fillColor={`${colors.primary}22`}
        />
      </MapView>
    </View>
  );
}

const styles = StyleSheet.create({ frame: { height: 240, borderRadius: 12, overflow: 'hidden' } });
