import { type ReactElement } from 'react';
import { Image, StyleSheet, View } from 'react-native';

import { monogramColors } from '@/theme/colors';

import { Monogram } from './Monogram';
import { logoSources } from '../../assets/content/logos';

interface FirmLogoProps {
  name: string;
  firmId?: string | null;
  size?: number;
}

function getTileColor(name: string): string | undefined {
  const hash = [...name].reduce((sum, character) => (sum * 31 + character.charCodeAt(0)) % 997, 0);
  return monogramColors.tiles[hash % monogramColors.tiles.length];
}

/** Shows assets/logos/<firmId>.png when it exists, and otherwise a monogram with a stable color. */
export function FirmLogo({ name, firmId, size = 44 }: FirmLogoProps): ReactElement {
  const source = firmId ? logoSources[firmId] : undefined;
  const backgroundColor = source ? monogramColors.text : getTileColor(name);

  return (
    <View
      aria-hidden
      style={[styles.tile, { width: size, height: size, borderRadius: size / 4, backgroundColor }]}
    >
      {source ? (
        <Image source={source} resizeMode="contain" style={styles.image} />
      ) : (
        <Monogram name={name} containerSize={size} color={monogramColors.text} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  tile: { alignItems: 'center', justifyContent: 'center', overflow: 'hidden' },
  image: { width: '100%', height: '100%' },
});
