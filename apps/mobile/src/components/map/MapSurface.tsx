import Constants from 'expo-constants';
import { useEffect, useRef } from 'react';
import { Platform, StyleSheet } from 'react-native';
import MapView, { Marker, PROVIDER_GOOGLE } from 'react-native-maps';
import { MapMissing } from './MapMissing';
import { areaAround, type Focus, type MapSurfaceProps } from './surface';

const regionOf = ({ lat, lng, span }: Focus) => ({
  latitude: lat,
  longitude: lng,
  latitudeDelta: span,
  longitudeDelta: span,
});

export function MapSurface({ focus, markers, onMove, onPress, isStill }: MapSurfaceProps) {
  const map = useRef<MapView>(null);
  const shownFocus = useRef(focus);
  useEffect(() => {
    if (shownFocus.current !== focus) map.current?.animateToRegion(regionOf(focus));
    shownFocus.current = focus;
  }, [focus]);

  // Without its key, Google's map crashes the app in native code.
  if (!Constants.expoConfig?.extra?.hasMapsKey?.[Platform.OS]) return <MapMissing />;
  return (
    <MapView
      ref={map}
      testID="map"
      provider={PROVIDER_GOOGLE}
      userInterfaceStyle="light"
      style={StyleSheet.absoluteFill}
      initialRegion={regionOf(focus)}
      scrollEnabled={!isStill}
      zoomEnabled={!isStill}
      rotateEnabled={false}
      pitchEnabled={false}
      toolbarEnabled={false}
      moveOnMarkerPress={false}
      onRegionChangeComplete={({ latitude, longitude, latitudeDelta, longitudeDelta }) =>
        onMove?.(areaAround({ lat: latitude, lng: longitude, span: longitudeDelta }, latitudeDelta))
      }
      onPress={({ nativeEvent: { action, coordinate } }) => {
        if (action !== 'marker-press') onPress?.({ lat: coordinate.latitude, lng: coordinate.longitude });
      }}
    >
      {markers.map(({ key, lat, lng, label, view, onPress: onMarkerPress }) => (
        <Marker
          key={key}
          accessible
          role={onMarkerPress ? 'button' : 'img'}
          aria-label={label}
          coordinate={{ latitude: lat, longitude: lng }}
          onPress={onMarkerPress}
        >
          {view}
        </Marker>
      ))}
    </MapView>
  );
}
