import { nanoid } from '@reduxjs/toolkit';
import { useField, useFormikContext } from 'formik';
import { StyleSheet } from 'react-native';
import type { ItemOption } from '../../../../domain/menu';
import { MAX_OPTIONS } from '../../../../domain/schemas/menu';
import { Button, Column, FieldError, IconButton, Row, Text, TextField } from '../../../components';
import { MoneyField } from '../../money';
import { useCurrentStore } from '../../session';

export interface OptionRow {
  id?: string;
  /** Stands in for the id of a row that is not saved yet. */
  key?: string;
  name: string;
  priceDeltaCents: number | null;
}

export const blankOption = (): OptionRow => ({ key: nanoid(), name: '', priceDeltaCents: 0 });

export const optionRows = (options: ItemOption[]): OptionRow[] =>
  options.map(({ id, name, priceDeltaCents }) => ({ id, name, priceDeltaCents }));

/** An id that the record no longer has is left out, so that its option is added anew. */
export const optionsBody = (rows: OptionRow[] | undefined, saved: ItemOption[] = []) =>
  rows?.map(({ id, name, priceDeltaCents }) => ({
    id: saved.find((option) => option.id === id)?.id,
    name: name.trim(),
    priceDeltaCents,
  }));

export function OptionsField({ example }: { example: string }) {
  const { currency } = useCurrentStore();
  const [{ value: rows }, { error }, { setValue }] = useField<OptionRow[]>('options');
  const { submitCount, values } = useFormikContext<{ name: string }>();

  const raise = (index: number) =>
    setValue(
      rows.map((row, at) => rows[at === index ? at - 1 : at === index - 1 ? index : at] ?? row),
    );

  return (
    <Column gap="sm">
      {rows.map((row, index) => {
        const label = `Option ${index + 1}`;
        return (
          <Row key={row.id ?? row.key} wrap align="flex-start" justify="flex-end">
            <TextField
              name={`options[${index}].name`}
              label={label}
              placeholder={index === 0 ? example : undefined}
              autoFocus={!row.id && !row.name && (index > 0 || values.name !== '')}
              style={styles.name}
            />
            <Row align="flex-start" gap="xs" style={styles.rest}>
              <MoneyField
                name={`options[${index}].priceDeltaCents`}
                label="Extra cost"
                aria-label={`Extra cost of ${label.toLowerCase()}`}
                currency={currency}
                signed
                style={styles.price}
              />
              <Column gap="xs">
                {/* As tall as a label at any text size, so that the buttons line up with the boxes. */}
                <Text preset="label"> </Text>
                <Row gap="none">
                  <IconButton
                    icon="arrow-up"
                    label={`Move ${label.toLowerCase()} up`}
                    disabled={index === 0}
                    onPress={() => void raise(index)}
                  />
                  <IconButton
                    icon="close"
                    label={`Remove ${label.toLowerCase()}`}
                    onPress={() => void setValue(rows.filter((other) => other !== row))}
                  />
                </Row>
              </Column>
            </Row>
          </Row>
        );
      })}
      {submitCount > 0 && typeof error === 'string' && <FieldError message={error} />}
      <Button
        label="Add option"
        icon="plus"
        variant="outline"
        disabled={rows.length >= MAX_OPTIONS}
        onPress={() => void setValue([...rows, blankOption()])}
      />
    </Column>
  );
}

const styles = StyleSheet.create({
  name: { flexGrow: 4, flexShrink: 1, flexBasis: 200 },
  rest: { flexGrow: 1, flexShrink: 1, flexBasis: 220 },
  price: { flex: 1 },
});
