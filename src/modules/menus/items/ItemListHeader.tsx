import { ScrollView, StyleSheet } from 'react-native';
import { Button, Chip, Column, Row, space, Text, useBreakpoint } from '../../../components';
import type { ItemFilter } from './itemFilters';

interface Props {
  filters: ItemFilter[];
  filterId: string;
  onFilter: (id: string) => void;
  summary: string;
  actions: { label: string; onPress: () => void }[];
}

/** Past this, further categories are found by searching. */
const MOST_FILTERS = 40;

export function ItemListHeader({ filters, filterId, onFilter, summary, actions }: Props) {
  return (
    <Column gap="xs">
      <ScrollView
        horizontal
        keyboardShouldPersistTaps="handled"
        showsHorizontalScrollIndicator={useBreakpoint().desktop}
      >
        <Row role="radiogroup" aria-label="Show">
          {filters.slice(0, MOST_FILTERS).map(({ id, label }) => (
            <Chip
              key={id}
              role="radio"
              label={label}
              selected={id === filterId}
              onPress={() => onFilter(id)}
            />
          ))}
        </Row>
      </ScrollView>
      <Row wrap gap="xs" justify="flex-end" style={styles.summary}>
        <Text color="quiet" aria-live="polite" style={styles.count}>
          {summary}
        </Text>
        {actions.map((action) => (
          <Button key={action.label} variant="plain" {...action} />
        ))}
      </Row>
    </Column>
  );
}

const styles = StyleSheet.create({
  summary: { minHeight: space.xxl },
  count: { flexGrow: 1 },
});
