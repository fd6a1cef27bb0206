import { imageUrl } from '@shop/contract/media';
import { Image } from 'expo-image';
import ImageIcon from 'lucide-react-native/icons/image';
import type { ReactElement } from 'react';
import { PixelRatio, StyleSheet, View } from 'react-native';
import { shopUrl } from '../platform/device';
import { RADIUS, useColours } from './theme.ts';

/** The placeholder lies beneath the picture, so it shows while that loads and if it fails. */
export function Picture({ path, size }: { path: string | null; size: number }): ReactElement {
  const { sunken, outline } = useColours();
  const frame = {
    width: size,
    height: size,
    borderRadius: Math.min(RADIUS.card, size / 6),
    backgroundColor: sunken,
  };
  return (
    <View aria-hidden style={[frame, { overflow: 'hidden', alignItems: 'center', justifyContent: 'center' }]}>
      <ImageIcon color={outline} size={32} />
      {path && (
        <Image
          alt=""
          source={imageUrl(shopUrl(), path, size * Math.min(2, PixelRatio.get()))}
          recyclingKey={path}
          contentFit="contain"
          style={StyleSheet.absoluteFill}
        />
      )}
    </View>
  );
}
