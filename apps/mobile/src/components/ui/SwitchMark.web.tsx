import { View } from 'react-native';

/** Drawn, since the browser's switch would be a second control inside the row. */
export function SwitchMark({ isOn }: { isOn: boolean }) {
  return (
    <View className={`w-12 rounded-full p-0.5 ${isOn ? 'items-end bg-brand-fill' : 'bg-line-field'}`}>
      <View className="h-6 w-6 rounded-full bg-page" />
    </View>
  );
}
