import {
  BottomSheetBackdrop,
  BottomSheetModal,
  BottomSheetScrollView,
  type BottomSheetBackdropProps,
} from '@gorhom/bottom-sheet';
import { COLORS } from '@pg-booking/shared/theme';
import { createContext, useEffect, useRef, type ReactNode } from 'react';
import { useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { IconButton } from './Button';
import { Text } from './Text';
import { useHardwareBack } from './useHardwareBack';

const SLIDE = { duration: 250 };

export const InSheet = createContext(false);

const Backdrop = (props: BottomSheetBackdropProps) => (
  <BottomSheetBackdrop
    {...props}
    accessible={false}
    appearsOnIndex={0}
    disappearsOnIndex={-1}
    opacity={0.5}
  />
);

const Background = ({ style }: { style?: React.ComponentProps<typeof View>['style'] }) => (
  <View style={style} className="pointer-events-none rounded-t-3xl bg-page" />
);

const Handle = () => (
  <View className="items-center py-3">
    <View style={{ backgroundColor: COLORS.line.handle }} className="h-1 w-10 rounded-full" />
  </View>
);

interface SheetProps {
  open: boolean;
  onClose: () => void;
  title: string;
  children: ReactNode;
  footer?: ReactNode;
}

export function Sheet({ open, onClose, title, children, footer }: SheetProps) {
  const sheet = useRef<BottomSheetModal>(null);
  // Dismissing a sheet that is not up stops the library from ever presenting it again.
  const isUp = useRef(false);
  const { height } = useWindowDimensions();
  const insets = useSafeAreaInsets();
  useHardwareBack(open, onClose);

  useEffect(() => {
    if (open) sheet.current?.present();
    else if (isUp.current) sheet.current?.dismiss();
    isUp.current = open;
  }, [open]);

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
      stackBehavior="push"
      topInset={insets.top}
      maxDynamicContentSize={height * 0.88}
      keyboardBlurBehavior="restore"
      backdropComponent={Backdrop}
      backgroundComponent={Background}
      handleComponent={Handle}
      onDismiss={handleDismiss}
    >
      <BottomSheetScrollView keyboardShouldPersistTaps="handled">
        <InSheet value>
          <View
            role="dialog"
            aria-modal
            aria-label={title}
            className="gap-4 px-6"
            style={{ paddingBottom: insets.bottom + 24 }}
          >
            <View className="flex-row items-center gap-3">
              <Text variant="section" className="flex-1">
                {title}
              </Text>
              <IconButton icon="close" label="Close" onPress={onClose} />
            </View>
            {children}
            {footer}
          </View>
        </InSheet>
      </BottomSheetScrollView>
    </BottomSheetModal>
  );
}
