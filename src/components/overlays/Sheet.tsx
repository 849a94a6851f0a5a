import { Overlays } from './Overlays';
import { SheetFrame, type SheetProps } from './SheetFrame';

/** A bottom sheet on a phone and a dialog when wide. Its content is mounted only while it shows. */
export function Sheet(props: SheetProps) {
  return <SheetFrame {...props} above={<Overlays />} />;
}
