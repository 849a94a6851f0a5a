import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Heading, radius, Row, space, Text, useTheme } from '../../components';

export interface Ends {
  first: boolean;
  last: boolean;
}

export const endsOf = (index: number, rows: unknown[]): Ends => ({
  first: index === 0,
  last: index === rows.length - 1,
});

/** One row's slice of a card, since a recycled list cannot wrap its rows in one. */
export function ListCell({ first, last, children }: Ends & { children: ReactNode }) {
  const { colors } = useTheme();
  const face = { backgroundColor: colors.card, borderColor: colors.border };
  return (
    <View style={[styles.cell, face, first && styles.first, last && styles.last]}>{children}</View>
  );
}

export function ListHeading(props: { title: string; count?: number; children?: ReactNode }) {
  return (
    <Row style={styles.heading}>
      <Heading style={styles.title}>{props.title}</Heading>
      <Text color="quiet" style={styles.count}>
        {props.count}
      </Text>
      {props.children}
    </Row>
  );
}

export const listContent = { paddingBottom: space.xl };

const styles = StyleSheet.create({
  cell: { borderWidth: 1, borderTopWidth: 0, overflow: 'hidden' },
  first: { borderTopWidth: 1, borderTopLeftRadius: radius.lg, borderTopRightRadius: radius.lg },
  last: {
    borderBottomLeftRadius: radius.lg,
    borderBottomRightRadius: radius.lg,
    marginBottom: space.md,
  },
  heading: { minHeight: 40, paddingBottom: space.xs },
  title: { flexShrink: 1 },
  count: { flexGrow: 1 },
});
