import { View } from 'react-native';

const LOADING = { accessible: true, role: 'progressbar', 'aria-label': 'Loading' } as const;

const Lines = () => (
  <View className="gap-2.5">
    <View className="h-5 w-3/5 rounded-full bg-well" />
    <View className="h-3.5 w-2/5 rounded-full bg-well" />
    <View className="h-4 w-1/2 rounded-full bg-well" />
  </View>
);

/** The outline of the cards to come, so that nothing jumps when they do. */
export const CardPlaceholders = () => (
  <View {...LOADING} className="gap-6 px-6">
    {[1, 2].map((at) => (
      <View key={at} className="gap-3">
        <View className="h-48 rounded-2xl bg-well" />
        <Lines />
      </View>
    ))}
  </View>
);

export const PagePlaceholder = () => (
  <View {...LOADING} className="flex-1 overflow-hidden">
    <View className="h-80 bg-well" />
    <View className="-mt-6 gap-6 rounded-t-3xl bg-page p-6">
      <Lines />
      <View className="h-20 rounded-2xl bg-well" />
    </View>
  </View>
);
