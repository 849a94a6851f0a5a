import { StyleSheet, View, type ViewProps, type ViewStyle } from 'react-native';
import { sharedStyle } from './theme/sharedStyle';
import { space } from './theme/tokens';

interface Props extends ViewProps {
  gap?: keyof typeof space | 'none';
  align?: ViewStyle['alignItems'];
  justify?: ViewStyle['justifyContent'];
  /** Takes the space that its siblings leave. */
  grow?: boolean;
}

const layout = sharedStyle(
  (gap: NonNullable<Props['gap']>, align: Props['align'], justify: Props['justify']) => ({
    gap: gap === 'none' ? 0 : space[gap],
    alignItems: align,
    justifyContent: justify,
  }),
);

export function Column({ gap = 'md', align, justify, grow, style, ...props }: Props) {
  return <View {...props} style={[layout(gap, align, justify), grow && styles.fill, style]} />;
}

export function Row({ wrap, style, ...props }: Props & { wrap?: boolean }) {
  return (
    <Column gap="sm" align="center" {...props} style={[styles.row, wrap && styles.wrap, style]} />
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1, minWidth: 0 },
  row: { flexDirection: 'row' },
  wrap: { flexWrap: 'wrap' },
});
