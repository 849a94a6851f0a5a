import type { Item, ItemOption } from '../../../domain/menu';
import { request } from '../api';
import { amendCatalog } from './catalogApi';

/** `everywhere` takes in the plain option of the same name on every other item. */
type SoldOutTarget = { itemId: string } | { optionId: string; everywhere?: boolean };

/** Marks an item or option sold out for today, or back on sale. It rejects with a `Failure`. */
export async function setSoldOut(storeId: string, target: SoldOutTarget, soldOut: boolean) {
  const [path, everywhere] =
    'itemId' in target
      ? [`items/${target.itemId}`, undefined]
      : [`options/${target.optionId}`, target.everywhere];
  const { id, name, soldOutDate } = await request<Item | ItemOption>({
    method: 'PUT',
    url: `/v1/stores/${storeId}/${path}/sold-out`,
    body: { soldOut, everywhere },
  });
  amendCatalog(storeId, ({ items, optionGroups }) => {
    const plain = 'itemId' in target ? [] : items.flatMap((item) => item.options);
    const candidates =
      'itemId' in target ? items : [...plain, ...optionGroups.flatMap((group) => group.options)];
    const marked = [
      ...candidates.filter((each) => each.id === id),
      ...plain.filter((option) => everywhere && option.name === name),
    ];
    for (const each of marked) each.soldOutDate = soldOutDate;
  });
}
