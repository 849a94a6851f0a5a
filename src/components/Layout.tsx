import { View, type ViewProps, type ViewStyle } from 'react-native';
import { space } from './theme/tokens';

interface Props extends ViewProps {
  gap?: keyof typeof space | 'none';
  align?: ViewStyle['alignItems'];
  justify?: ViewStyle['justifyContent'];
  /** Takes the space that its siblings leave. */
  grow?: boolean;
}

const fill = { flex: 1, minWidth: 0 };

export function Column({ gap = 'md', align, justify, grow, style, ...props }: Props) {
  const layout = {
    gap: gap === 'none' ? 0 : space[gap],
    alignItems: align,
    justifyContent: justify,
  };
  return <View {...props} style={[layout, grow && fill, style]} />;
}

export function Row({ wrap, style, ...props }: Props & { wrap?: boolean }) {
  const layout = { flexDirection: 'row', flexWrap: wrap ? 'wrap' : 'nowrap' } as const;
  return <Column gap="sm" align="center" {...props} style={[layout, style]} />;
}
