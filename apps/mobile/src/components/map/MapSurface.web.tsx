import { formatDistance } from '@pg-booking/shared/rules/distance';
import { COLORS } from '@pg-booking/shared/theme';
import { useEffect, useEffectEvent, useState } from 'react';
import { Pressable, StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Svg, { Path, Pattern, Rect } from 'react-native-svg';
import { IconButton, Text } from '@/components/ui';
import { useSettled } from '@/hooks/useSettled';
import { dragged, flatView, zoomed } from './flatView';
import type { MapSurfaceProps } from './surface';

const LABEL_CELL = { width: 120, height: 36 };

/** The web has no tiles: it draws a grid to scale, with place names, under the same markers as a phone. */
export function MapSurface({ focus, markers, places = [], onMove, onPress, isStill }: MapSurfaceProps) {
  const [size, setSize] = useState({ width: 360, height: 360 });
  const [moved, setMoved] = useState({ from: focus, view: focus });
  const view = moved.from === focus ? moved.view : focus;
  const move = (change: (current: typeof view) => typeof view) =>
    setMoved((last) => ({ from: focus, view: change(last.from === focus ? last.view : focus) }));
  const { scale, pixelOf, pointAt } = flatView(view, size);

  const restingView = useSettled(view);
  const reportArea = useEffectEvent(() => onMove?.(flatView(view, size).area));
  useEffect(() => reportArea(), [restingView, size]);

  const gestures = Gesture.Race(
    Gesture.Pan()
      .runOnJS(true)
      .enabled(!isStill)
      .maxPointers(1)
      .onChange(({ changeX, changeY }) => move((last) => dragged(last, size, changeX, changeY))),
    Gesture.Pinch()
      .runOnJS(true)
      .enabled(!isStill)
      .onChange(({ scaleChange }) => move((last) => zoomed(last, scaleChange))),
    Gesture.Tap()
      .runOnJS(true)
      .enabled(!isStill)
      .onEnd(({ x, y }) => onPress?.(pointAt(x, y))),
  );

  const labels: { name: string; left: number; top: number }[] = [];
  for (const place of places) {
    const { left, top } = pixelOf(place);
    const isInView = left > 0 && left < size.width && top > 0 && top < size.height;
    const overlaps = (other: (typeof labels)[number]) =>
      other.name === place.name ||
      (Math.abs(other.left - left) < LABEL_CELL.width && Math.abs(other.top - top) < LABEL_CELL.height);
    if (isInView && !labels.some(overlaps)) labels.push({ name: place.name, left, top });
  }
  const gridOrigin = pixelOf(focus);

  return (
    <View
      style={StyleSheet.absoluteFill}
      className="select-none overflow-hidden bg-brand-tint"
      onLayout={({ nativeEvent: { layout } }) => layout.width > 0 && setSize(layout)}
    >
      <GestureDetector gesture={gestures} touchAction={isStill ? 'auto' : 'none'}>
        <View testID="map" style={StyleSheet.absoluteFill}>
          <Svg aria-hidden width="100%" height="100%">
            <Pattern
              id={`grid${scale.pixels}`}
              patternUnits="userSpaceOnUse"
              x={gridOrigin.left % scale.pixels}
              y={gridOrigin.top % scale.pixels}
              width={scale.pixels}
              height={scale.pixels}
            >
              <Path
                d={`M0 ${scale.pixels}V0H${scale.pixels}`}
                fill="none"
                stroke={COLORS.page}
                strokeWidth={3}
              />
            </Pattern>
            <Rect width="100%" height="100%" fill={`url(#grid${scale.pixels})`} />
          </Svg>
          {labels.map(({ name, left, top }) => (
            <Text
              key={name}
              variant="caption"
              tone="muted"
              numberOfLines={1}
              style={{ left: left - LABEL_CELL.width / 2, top, width: LABEL_CELL.width }}
              className="absolute text-center"
            >
              {name}
            </Text>
          ))}
        </View>
      </GestureDetector>
      {markers.map((marker) => (
        <Pressable
          key={marker.key}
          role={marker.onPress ? 'button' : 'img'}
          aria-label={marker.label}
          disabled={!marker.onPress}
          onPress={marker.onPress}
          style={[pixelOf(marker), { transform: [{ translateX: '-50%' }, { translateY: '-100%' }] }]}
          className={`absolute w-max ${marker.onPress ? 'active:opacity-70' : 'pointer-events-none'}`}
        >
          {marker.view}
        </Pressable>
      ))}
      <View
        style={{ width: scale.pixels }}
        className="pointer-events-none absolute left-3 top-3 border-b-2 border-muted"
      >
        <Text variant="caption" tone="muted">
          {formatDistance(scale.km)}
        </Text>
      </View>
      {!isStill && (
        <View className="absolute right-3 top-3 gap-2">
          <IconButton onPhoto icon="add" label="Zoom in" onPress={() => move((last) => zoomed(last, 2))} />
          <IconButton
            onPhoto
            icon="remove"
            label="Zoom out"
            onPress={() => move((last) => zoomed(last, 0.5))}
          />
        </View>
      )}
    </View>
  );
}
