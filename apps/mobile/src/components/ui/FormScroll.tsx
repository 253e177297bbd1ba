import { useRef, type RefObject } from 'react';
import {
  Platform,
  ScrollView,
  TextInput,
  type LayoutChangeEvent,
  type ScrollViewProps,
  type View,
} from 'react-native';

/** Room under a field for its hint or error. */
const MARGIN = 48;

/** Keeps the focused field in view when the keyboard shortens it. Android and browsers do that by themselves. */
export function FormScroll(props: ScrollViewProps) {
  const scroll = useRef<ScrollView>(null);
  const content = useRef<View>(null);
  const scrolledTo = useRef(0);

  function revealFocusedField({ nativeEvent: { layout } }: LayoutChangeEvent) {
    if (Platform.OS !== 'ios' || !content.current) return;
    TextInput.State.currentlyFocusedInput()?.measureLayout(content.current, (_x, top, _width, height) => {
      const y = Math.min(top, top + height + MARGIN - layout.height);
      if (y > scrolledTo.current) scroll.current?.scrollTo({ y });
    });
  }

  return (
    <ScrollView
      ref={scroll}
      innerViewRef={content as RefObject<View>}
      keyboardShouldPersistTaps="handled"
      scrollEventThrottle={50}
      onScroll={({ nativeEvent }) => (scrolledTo.current = nativeEvent.contentOffset.y)}
      onLayout={revealFocusedField}
      {...props}
    />
  );
}
