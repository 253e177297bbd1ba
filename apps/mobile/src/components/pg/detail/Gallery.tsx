import { thumbnailOf } from '@pg-booking/shared/rules/photos';
import { useRef, useState } from 'react';
import { Modal, Pressable, View } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { IconButton, Photo } from '@/components/ui';
import { PhotoPager } from './PhotoPager';

const SWIPE_DISTANCE = 10;

export const galleryHeight = (urls: string[]) => (urls.length > 0 ? 320 : 192);

/** A photo waits as its small copy until it is swiped to, which spares a seeker's data. */
const sourcesOf = (url: string, isShown: boolean) => ({
  url: isShown ? url : thumbnailOf(url),
  previewUrl: thumbnailOf(url),
});

function FullScreenPhotos({
  urls,
  firstIndex,
  onClose,
}: {
  urls: string[];
  firstIndex: number;
  onClose: () => void;
}) {
  const insets = useSafeAreaInsets();
  return (
    <Modal animationType="fade" aria-label="Photos" onRequestClose={onClose}>
      {/* On Android a modal is a window of its own, outside the app's gesture root. */}
      <GestureHandlerRootView style={{ flex: 1 }}>
        <View className="flex-1 bg-black" style={{ paddingBottom: insets.bottom }}>
          <PhotoPager
            hasArrows
            urls={urls}
            firstIndex={firstIndex}
            renderPhoto={(url, at, isShown) => (
              <Photo
                {...sourcesOf(url, isShown)}
                label={`Photo ${at + 1}`}
                fit="contain"
                className="flex-1"
              />
            )}
          />
          <View className="absolute right-6" style={{ top: insets.top + 12 }}>
            <IconButton onPhoto icon="close" label="Close photos" onPress={onClose} />
          </View>
        </View>
      </GestureHandlerRootView>
    </Modal>
  );
}

export function Gallery({ urls }: { urls: string[] }) {
  const [openIndex, setOpenIndex] = useState<number>();
  const pressedAt = useRef(0);
  const size = { height: galleryHeight(urls) };
  if (urls.length === 0) return <Photo url={null} style={size} />;
  return (
    <View style={size} className="bg-well">
      <PhotoPager
        key={urls.join()}
        urls={urls}
        renderPhoto={(url, at, isShown) => (
          <Pressable
            tabIndex={isShown ? 0 : -1}
            role="button"
            aria-label={`Open photo ${at + 1} of ${urls.length}`}
            className="flex-1"
            onPressIn={({ nativeEvent }) => (pressedAt.current = nativeEvent.pageX)}
            onPress={(event) => {
              // A browser reports the end of a mouse drag as a click.
              const wasSwipe =
                pressedAt.current && Math.abs(event.nativeEvent.pageX - pressedAt.current) > SWIPE_DISTANCE;
              if (!wasSwipe) setOpenIndex(at);
            }}
          >
            <Photo {...sourcesOf(url, isShown)} className="flex-1" />
          </Pressable>
        )}
      />
      {openIndex !== undefined && (
        <FullScreenPhotos urls={urls} firstIndex={openIndex} onClose={() => setOpenIndex(undefined)} />
      )}
    </View>
  );
}
