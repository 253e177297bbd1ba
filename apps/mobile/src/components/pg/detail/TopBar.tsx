import type { ReactNode } from 'react';
import { View } from 'react-native';
import { BackButton, BAR_TEXT_SCALE, Text } from '@/components/ui';

export const TOP_BAR_HEIGHT = 64;

/** Floats over the photos. Given a title it turns solid, so that its buttons never cover the page's text. */
export function TopBar({ title, children }: { title?: string; children?: ReactNode }) {
  return (
    <View
      pointerEvents={title ? 'auto' : 'box-none'}
      style={{ height: TOP_BAR_HEIGHT }}
      className={`absolute inset-x-0 top-0 flex-row items-center gap-2 border-b px-4 ${title ? 'border-line bg-page' : 'border-transparent'}`}
    >
      <BackButton onPhoto />
      <View pointerEvents="none" className="flex-1">
        <Text weight="semibold" numberOfLines={1} maxFontSizeMultiplier={BAR_TEXT_SCALE}>
          {title}
        </Text>
      </View>
      {children}
    </View>
  );
}
