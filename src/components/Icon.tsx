import {
  MaterialDesignIcons,
  type MaterialDesignIconsIconName,
} from '@react-native-vector-icons/material-design-icons/static';
import { useInk, type Ink } from './Fill';

export type IconName = MaterialDesignIconsIconName;

interface Props {
  name: IconName;
  size?: number;
  color?: Ink;
  /** A colour from the theme or the navigator, where no `color` names it. */
  tint?: string;
}

/** Hidden from screen readers: the words beside an icon, or its control's label, speak for it. */
export function Icon({ name, size = 24, color, tint }: Props) {
  const ink = useInk(color);
  return <MaterialDesignIcons aria-hidden name={name} size={size} color={tint ?? ink} />;
}
