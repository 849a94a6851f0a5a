import { useState } from 'react';
import { Image, StyleSheet, View } from 'react-native';
import { Icon, radius, useTheme, type IconName } from '../../components';
import { API_URL } from '../api';

interface Props {
  url: string | null;
  size?: number;
  /** Stands in when there is no photo, or it cannot be loaded. */
  icon?: IconName;
  /** Leave out where the name beside the photo says it all. */
  label?: string;
}

/** A square thumbnail. */
export function Photo({ url, size = 56, icon = 'image-outline', label }: Props) {
  const { colors } = useTheme();
  const [broken, setBroken] = useState<string | null>(null);
  const side = { width: size, height: size };
  return (
    <View aria-hidden={!label} style={[styles.frame, side, { backgroundColor: colors.sunken }]}>
      {url && url !== broken ? (
        <Image
          source={{ uri: `${API_URL}${url}?size=small` }}
          aria-label={label}
          accessibilityIgnoresInvertColors
          onError={() => setBroken(url)}
          style={side}
        />
      ) : (
        <Icon name={icon} size={Math.round(size * 0.42)} color="quiet" />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  frame: {
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.md,
    overflow: 'hidden',
  },
});
