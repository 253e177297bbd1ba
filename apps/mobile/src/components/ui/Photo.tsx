import { Image } from 'expo-image';
import { StyleSheet, View, type ViewStyle } from 'react-native';
import { fileUrl } from '@/services/http';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';

interface PhotoProps {
  url: string | null | undefined;
  /** A smaller copy, shown while the photo loads. */
  previewUrl?: string;
  /** Left out for a photo that only decorates. */
  label?: string;
  fit?: 'cover' | 'contain';
  emptyIcon?: IconName;
  className?: string;
  style?: ViewStyle;
}

export function Photo({
  url,
  previewUrl,
  label = '',
  fit = 'cover',
  emptyIcon = 'bed-outline',
  className = '',
  style,
}: PhotoProps) {
  return (
    <View
      style={style}
      className={`items-center justify-center overflow-hidden ${fit === 'cover' ? 'bg-well' : ''} ${className}`}
    >
      {url ? (
        <Image
          source={{ uri: fileUrl(url) }}
          placeholder={previewUrl && { uri: fileUrl(previewUrl) }}
          placeholderContentFit={fit}
          // Private documents come as data, and must not be left on the disk.
          cachePolicy={url.startsWith('data:') ? 'none' : 'disk'}
          recyclingKey={url}
          accessibilityLabel={label}
          alt={label}
          contentFit={fit}
          draggable={false}
          style={StyleSheet.absoluteFill}
        />
      ) : (
        <Icon name={emptyIcon} size={32} tone="muted" />
      )}
    </View>
  );
}

export function Avatar({ name, url, size = 40 }: { name: string; url?: string | null; size?: number }) {
  const [initial] = name.trim();
  const square = { width: size, height: size };
  if (url) return <Photo url={url} style={square} className="rounded-full" />;
  return (
    <View aria-hidden style={square} className="items-center justify-center rounded-full bg-brand-tint">
      {initial ? (
        <Text
          allowFontScaling={false}
          weight="semibold"
          tone="brand"
          style={{ fontSize: size * 0.4, lineHeight: size * 0.6 }}
        >
          {initial.toUpperCase()}
        </Text>
      ) : (
        <Icon name="person-outline" size={size * 0.45} tone="brand" />
      )}
    </View>
  );
}
