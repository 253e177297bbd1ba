import { useRef, useState, type ReactElement } from 'react';
import { View, type LayoutRectangle } from 'react-native';
import type { PanGesture } from 'react-native-gesture-handler';
import { Carousel, type CarouselPanGesture, type CarouselRef } from 'react-native-reanimated-carousel';
import { IconButton, Text } from '@/components/ui';

interface PhotoPagerProps {
  urls: string[];
  firstIndex?: number;
  /** For those who cannot swipe. */
  hasArrows?: boolean;
  renderPhoto: (url: string, index: number, isShown: boolean) => ReactElement;
}

function leaveVerticalSwipes(pan: CarouselPanGesture) {
  pan.activeOffsetX([-10, 10]);
  // Lets a browser scroll the page from a touch on the photo.
  (pan as PanGesture).config.touchAction = 'pan-y';
}

/** Fills its parent with photos to swipe through. */
export function PhotoPager({ urls, firstIndex = 0, hasArrows, renderPhoto }: PhotoPagerProps) {
  const carousel = useRef<CarouselRef>(null);
  const [index, setIndex] = useState(firstIndex);
  const [size, setSize] = useState<Pick<LayoutRectangle, 'width' | 'height'>>();
  return (
    <View
      className="flex-1"
      onLayout={({ nativeEvent: { layout } }) => setSize({ width: layout.width, height: layout.height })}
    >
      {size && (
        <Carousel
          ref={carousel}
          data={urls}
          defaultIndex={firstIndex}
          style={size}
          renderWindowSize={3}
          onSnapToItem={setIndex}
          onConfigurePanGesture={leaveVerticalSwipes}
          renderItem={({ item, index: at }) => renderPhoto(item, at, at === index)}
        />
      )}
      {urls.length > 1 && (
        <View className="absolute bottom-9 flex-row items-center gap-4 self-center">
          {hasArrows && (
            <IconButton
              onPhoto
              icon="chevron-back"
              label="Previous photo"
              disabled={index === 0}
              onPress={() => carousel.current?.prev()}
            />
          )}
          <View className="rounded-full bg-black/70 px-3 py-1">
            <Text variant="caption" weight="medium" tone="white">{`${index + 1} / ${urls.length}`}</Text>
          </View>
          {hasArrows && (
            <IconButton
              onPhoto
              icon="chevron-forward"
              label="Next photo"
              disabled={index === urls.length - 1}
              onPress={() => carousel.current?.next()}
            />
          )}
        </View>
      )}
    </View>
  );
}
