import { View } from 'react-native';
import { Button } from '@/components/ui';
import type { PhotoSource } from '@/services/photos';

const SOURCES = [
  { source: 'camera', label: 'Camera', icon: 'camera-outline' },
  { source: 'gallery', label: 'Gallery', icon: 'images-outline' },
] as const;

interface PhotoSourcesProps {
  /** Tells screen readers which picture is meant, where a page asks for several. */
  subject?: string;
  onPick: (source: PhotoSource) => void;
}

export const PhotoSources = ({ subject, onPick }: PhotoSourcesProps) => (
  <View className="flex-row flex-wrap gap-3">
    {SOURCES.map(({ source, ...look }) => (
      <Button
        key={source}
        {...look}
        small
        variant="outline"
        className="grow"
        accessibilityLabel={subject && `${subject} from ${source}`}
        onPress={() => onPick(source)}
      />
    ))}
  </View>
);
