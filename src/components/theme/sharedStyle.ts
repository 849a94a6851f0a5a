import { StyleSheet, type TextStyle } from 'react-native';

/**
 * Makes the style once for each set of arguments, which must be few. In a browser it then becomes
 * classes, where an inline style would be converted and set on every element.
 */
export function sharedStyle<Args extends (string | number | undefined)[]>(
  styleOf: (...args: Args) => TextStyle,
) {
  const made = new Map<string, TextStyle>();
  return (...args: Args) => {
    const key = args.join();
    const style = made.get(key) ?? StyleSheet.create({ style: styleOf(...args) }).style;
    made.set(key, style);
    return style;
  };
}
