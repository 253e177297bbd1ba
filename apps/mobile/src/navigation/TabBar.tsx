import type { BottomTabBarProps } from '@react-navigation/bottom-tabs';
import { Pressable, View } from 'react-native';
import { Badge, BAR_TEXT_SCALE, Icon, Text, type IconName } from '@/components/ui';
import { SHADOWS } from '@/constants/shadows';
import type { TabParams } from './types';

export const TABS: Record<keyof TabParams, { label: string; icon: IconName }> = {
  Explore: { label: 'Explore', icon: 'search-outline' },
  MyPgs: { label: 'My PGs', icon: 'bed-outline' },
  OwnerHome: { label: 'Home', icon: 'home-outline' },
  WhoOwes: { label: 'Dues', icon: 'wallet-outline' },
  Profile: { label: 'Profile', icon: 'person-outline' },
};

export function TabBar({ state, descriptors, navigation, insets }: BottomTabBarProps) {
  return (
    <View
      role="tablist"
      style={[SHADOWS.bar, { paddingBottom: insets.bottom + 6 }]}
      className="flex-row rounded-t-3xl bg-page px-4 pt-3"
    >
      {state.routes.map(({ key, name }, index) => {
        const { label, icon } = TABS[name as keyof TabParams];
        const isActive = index === state.index;
        const tone = isActive ? 'brand' : 'muted';
        return (
          <Pressable
            key={key}
            role="tab"
            aria-label={label}
            aria-selected={isActive}
            onPress={() => navigation.navigate(name)}
            className="flex-1 items-center gap-0.5 active:opacity-70"
          >
            <View>
              <Icon name={icon} size={24} tone={tone} />
              <View className="absolute -top-1.5 left-4">
                <Badge count={Number(descriptors[key]?.options.tabBarBadge ?? 0)} />
              </View>
            </View>
            <Text
              variant="small"
              tone={tone}
              weight={isActive ? 'medium' : 'regular'}
              maxFontSizeMultiplier={BAR_TEXT_SCALE}
            >
              {label}
            </Text>
            <View className={`h-0.5 w-8 rounded-full ${isActive ? 'bg-brand' : 'bg-transparent'}`} />
          </Pressable>
        );
      })}
    </View>
  );
}
