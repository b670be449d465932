import { Image } from 'expo-image';
import { memo, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { Text } from '@/components/ui/text';
import { monogram } from '@/lib/monogram';

const styles = StyleSheet.create({ picture: { position: 'absolute', inset: 2 } });

interface ItemTileProps {
  name: string;
  imageUrl?: string | null;
  size?: number;
}

/** An item's picture. Its monogram stands in until the picture loads, or if it never does. */
export const ItemTile = memo(function ItemTile({ name, imageUrl, size = 40 }: ItemTileProps) {
  const [loadedUrl, setLoadedUrl] = useState('');
  return (
    <View
      aria-hidden
      className="items-center justify-center overflow-hidden rounded-control border border-line/60 bg-pressed"
      style={{ width: size, height: size }}
    >
      {loadedUrl !== imageUrl && (
        <Text
          mono
          bold
          tone="muted"
          allowFontScaling={false}
          style={{ fontSize: size * 0.36, lineHeight: size * 0.5 }}
        >
          {monogram(name)}
        </Text>
      )}
      {imageUrl ? (
        <Image
          accessibilityLabel=""
          source={{ uri: imageUrl }}
          recyclingKey={imageUrl}
          contentFit="contain"
          onLoad={() => setLoadedUrl(imageUrl)}
          style={[styles.picture, { opacity: loadedUrl === imageUrl ? 1 : 0 }]}
        />
      ) : null}
    </View>
  );
});
