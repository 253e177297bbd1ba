import {
  BottomSheetBackdrop,
  BottomSheetModal,
  BottomSheetView,
  type BottomSheetBackdropProps,
} from '@gorhom/bottom-sheet';
import { useIsFocused } from '@react-navigation/native';
import { createContext, useCallback, useEffect, useRef, type ReactNode } from 'react';
import { Keyboard, useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useLeaveGuard } from '@/hooks/useLeaveGuard';
import { IconButton } from './Button';
import { useDiscardCheck } from './Confirm';
import { FormScroll } from './FormScroll';
import { BAR_TEXT_SCALE, Text } from './Text';
import { useHardwareBack } from './useHardwareBack';
import { useKeyboardHeight } from './useKeyboardHeight';

const SLIDE = { duration: 250 };
/** Left above the tallest sheet, for its handle and a strip of the page. */
const TOP_GAP = 56;

export const InSheet = createContext(false);

/** The library redraws its backdrop from scratch when given a new one, so this one never changes. */
function useBackdrop(onPress: () => void) {
  const latest = useRef(onPress);
  useEffect(() => {
    latest.current = onPress;
  });
  return useCallback(
    (props: BottomSheetBackdropProps) => (
      <BottomSheetBackdrop
        {...props}
        accessible={false}
        appearsOnIndex={0}
        disappearsOnIndex={-1}
        // Stays at its height, and leaves the closing to `onPress`.
        pressBehavior={0}
        onPress={() => latest.current()}
      />
    ),
    [],
  );
}

const Background = ({ style }: { style?: React.ComponentProps<typeof View>['style'] }) => (
  <View style={style} className="pointer-events-none rounded-t-3xl bg-page" />
);

const Handle = () => (
  <View className="items-center py-3">
    <View className="h-1 w-10 rounded-full bg-line-handle" />
  </View>
);

interface SheetProps {
  open: boolean;
  onClose: () => void;
  title: string;
  children: ReactNode;
  /** Stays in view while the rest scrolls. */
  footer?: ReactNode;
  /** Asks before closing, since typed text would be lost. */
  isDirty?: boolean;
}

function Frame({ title, children, footer, onClose }: Omit<SheetProps, 'open' | 'isDirty'>) {
  const { height } = useWindowDimensions();
  const insets = useSafeAreaInsets();
  const maxHeight = height - insets.top - TOP_GAP - useKeyboardHeight();
  return (
    <View role="dialog" aria-modal aria-label={title} style={{ maxHeight, paddingBottom: insets.bottom + 8 }}>
      <View className="flex-row items-center gap-3 px-6 pb-2">
        <Text variant="section" maxFontSizeMultiplier={BAR_TEXT_SCALE} className="flex-1">
          {title}
        </Text>
        <IconButton icon="close" label="Close" onPress={onClose} />
      </View>
      <FormScroll contentContainerClassName="gap-4 px-6 pb-4 pt-2">{children}</FormScroll>
      {footer ? <View className="gap-3 border-t border-line px-6 pb-2 pt-4">{footer}</View> : null}
    </View>
  );
}

export function Sheet({ open, onClose, title, children, footer, isDirty }: SheetProps) {
  const sheet = useRef<BottomSheetModal>(null);
  // Dismissing a sheet that is not up stops the library from ever presenting it again.
  const isUp = useRef(false);
  const insets = useSafeAreaInsets();
  // Sheets float above every screen, so one steps aside while its own is covered.
  const isShown = useIsFocused() && open;

  const leave = useDiscardCheck(isDirty, onClose);
  const Backdrop = useBackdrop(leave);
  useHardwareBack(isShown, leave);
  // A browser's Back leaves the whole screen, and the sheet with it.
  useLeaveGuard(isShown && Boolean(isDirty));

  useEffect(() => {
    if (isShown) {
      // The page's keyboard would cover the sheet.
      Keyboard.dismiss();
      sheet.current?.present();
    } else if (isUp.current) sheet.current?.dismiss();
    isUp.current = isShown;
  }, [isShown]);
  // Unmounting dismisses the sheet, which the library reports as if the user had closed it.
  useEffect(() => () => void (isUp.current = false), []);

  function handleDismiss() {
    if (!isUp.current) return;
    isUp.current = false;
    onClose();
  }

  return (
    <BottomSheetModal
      ref={sheet}
      accessible={false}
      accessibilityRole="none"
      accessibilityLabel={null}
      animationConfigs={SLIDE}
      // Room for over-dragging lets a browser scroll the whole sheet up when a field takes focus.
      enableOverDrag={false}
      overDragResistanceFactor={0}
      // Only the handle drags the sheet, so that a finger drifting on a slider does not.
      enableContentPanningGesture={false}
      enablePanDownToClose={!isDirty}
      stackBehavior="push"
      topInset={insets.top}
      keyboardBlurBehavior="restore"
      backdropComponent={Backdrop}
      backgroundComponent={Background}
      handleComponent={Handle}
      onDismiss={handleDismiss}
    >
      <BottomSheetView>
        <InSheet value>
          <Frame title={title} footer={footer} onClose={leave}>
            {children}
          </Frame>
        </InSheet>
      </BottomSheetView>
    </BottomSheetModal>
  );
}
