import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { KeyboardAvoidingView, RefreshControl, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { SHADOWS } from '@/constants/shadows';
import { useIsOffline } from '@/hooks/useIsOffline';
import { IconButton } from './Button';
import { FadeIn } from './FadeIn';
import { FormScroll } from './FormScroll';
import { Icon } from './Icon';
import { BAR_TEXT_SCALE, Text } from './Text';
import { useHardwareBack } from './useHardwareBack';
import { usePullToRefresh } from './usePullToRefresh';

export function BackButton({ onPhoto, onPress }: { onPhoto?: boolean; onPress?: () => void }) {
  const navigation = useNavigation();
  return (
    <IconButton icon="arrow-back" label="Back" onPhoto={onPhoto} onPress={onPress ?? navigation.goBack} />
  );
}

interface HeaderProps {
  title?: string;
  subtitle?: string;
  right?: ReactNode;
  /** A tab's page has a big title and no Back. */
  tab?: boolean;
  /** Replaces leaving the screen, as for a step of a wizard. Android's Back button follows it. */
  onBack?: () => void;
}

function Header({ title, subtitle, right, tab, onBack }: HeaderProps) {
  return (
    <View className={`flex-row items-center gap-3 px-6 pb-3 ${tab ? 'pt-6' : 'pt-3'}`}>
      {!tab && <BackButton onPress={onBack} />}
      <View className="flex-1">
        {title ? (
          <Text variant={tab ? 'title' : 'section'} numberOfLines={2} maxFontSizeMultiplier={BAR_TEXT_SCALE}>
            {title}
          </Text>
        ) : null}
        {subtitle ? (
          <Text variant="small" tone="muted" numberOfLines={2} maxFontSizeMultiplier={BAR_TEXT_SCALE}>
            {subtitle}
          </Text>
        ) : null}
      </View>
      {right}
    </View>
  );
}

function OfflineBanner() {
  if (!useIsOffline()) return null;
  return (
    <View role="alert" className="flex-row items-center gap-2 bg-caution-tint px-6 py-2">
      <Icon name="cloud-offline-outline" size={16} tone="caution" />
      <Text variant="small" weight="semibold" tone="caution" maxFontSizeMultiplier={BAR_TEXT_SCALE}>
        Offline
      </Text>
      <Text variant="small" tone="caution" maxFontSizeMultiplier={BAR_TEXT_SCALE} className="flex-1">
        Showing what was last saved.
      </Text>
    </View>
  );
}

/** A bar pinned under a page's content. */
export function Footer({ children }: { children: ReactNode }) {
  return (
    <View style={SHADOWS.bar} className="gap-3 bg-page px-6 py-4">
      {children}
    </View>
  );
}

/** A page's scrolling content, with its gutter. */
export function Body({ children, onRefresh }: { children: ReactNode; onRefresh?: () => unknown }) {
  const pullToRefresh = usePullToRefresh(onRefresh);
  return (
    <FormScroll
      className="flex-1"
      contentContainerClassName="grow gap-6 px-6 pb-8 pt-3"
      refreshControl={onRefresh && <RefreshControl {...pullToRefresh} />}
    >
      {children}
    </FormScroll>
  );
}

interface ScreenProps extends HeaderProps {
  children: ReactNode;
  footer?: ReactNode;
  /** False for a page that brings its own list, or its own `Body` and `Footer`. */
  scroll?: boolean;
  /** Leaves out the header, for a page that draws its own. */
  bare?: boolean;
  onRefresh?: () => unknown;
}

export function Screen({ children, footer, scroll = true, bare, onRefresh, ...header }: ScreenProps) {
  const insets = useSafeAreaInsets();
  useHardwareBack(header.onBack !== undefined, () => header.onBack?.());
  return (
    <KeyboardAvoidingView behavior="padding" style={{ flex: 1 }}>
      <View
        className="flex-1 bg-page"
        style={{ paddingTop: insets.top, paddingBottom: header.tab ? 0 : insets.bottom }}
      >
        <OfflineBanner />
        {!bare && <Header {...header} />}
        <FadeIn>{scroll ? <Body onRefresh={onRefresh}>{children}</Body> : children}</FadeIn>
        {footer ? <Footer>{footer}</Footer> : null}
      </View>
    </KeyboardAvoidingView>
  );
}
