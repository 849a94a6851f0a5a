import { Children, Fragment, isValidElement, type ReactNode } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';
import { Column, Row } from './Layout';
import { Heading, Text } from './Text';
import { useTheme } from './theme/ThemeProvider';
import { radius, space } from './theme/tokens';

/** `flush` leaves out the padding and gaps, for bands and rows that run from edge to edge. */
export function Card({ flush, style, ...props }: ViewProps & { flush?: boolean }) {
  const { colors } = useTheme();
  const face = { backgroundColor: colors.card, borderColor: colors.border };
  return <View {...props} style={[styles.card, !flush && styles.padded, face, style]} />;
}

export function Divider() {
  const { colors } = useTheme();
  return <View style={[styles.divider, { backgroundColor: colors.border }]} />;
}

/** A card of rows with a line between them. */
export function ListCard({ children }: { children: ReactNode }) {
  return (
    <Card flush>
      {Children.toArray(children).map((row, index) => (
        <Fragment key={isValidElement(row) ? row.key : index}>
          {index > 0 && <Divider />}
          {row}
        </Fragment>
      ))}
    </Card>
  );
}

interface SectionProps {
  title: string;
  hint?: string;
  action?: ReactNode;
  children: ReactNode;
}

export function Section({ title, hint, action, children }: SectionProps) {
  return (
    <Column gap="sm" style={styles.section}>
      <Row wrap justify="space-between">
        <Column gap="xxs" style={styles.heading}>
          <Heading>{title}</Heading>
          {hint ? (
            <Text preset="caption" color="quiet">
              {hint}
            </Text>
          ) : null}
        </Column>
        {action}
      </Row>
      {children}
    </Column>
  );
}

const styles = StyleSheet.create({
  card: { borderRadius: radius.lg, borderWidth: 1, overflow: 'hidden' },
  padded: { padding: space.lg, gap: space.md },
  divider: { height: 1 },
  section: { marginTop: space.sm },
  heading: { flexGrow: 1, flexShrink: 1, flexBasis: 160 },
});
