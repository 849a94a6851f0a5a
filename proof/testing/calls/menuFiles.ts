import { fresh } from '../scene';

const STORE = '/v1/stores/:storeId';

const newFile = () =>
  Buffer.from(
    `Name,Price,Category\n${fresh('Latte')},4.50,Coffee\n${fresh('Mocha')},4.75,Coffee\n`,
  );

/** A store of its own, since a store keeps only its latest files. */
async function emptyStore({ shop: { owner } }, currency = 'USD') {
  const region = { timezone: 'UTC', country: 'US', currency };
  return (await owner.post('/v1/stores', { name: fresh('Kiosk'), ...region })).id;
}

export const menuFileCalls = {
  [`POST ${STORE}/menu-imports`]: ({ shop }) => ({
    query: { menuId: shop.menu.id, commit: true },
    bytes: newFile(),
  }),
  [`POST ${STORE}/menu-files`]: async (scene) => ({
    params: { storeId: await emptyStore(scene) },
    bytes: newFile(),
  }),
  async [`POST ${STORE}/menu-files/:fileId/import`]({ shop, groupBody }) {
    const { id } = await shop.owner.post(`${shop.path}/menu-files`, newFile());
    const menuIds = [shop.menu.id];
    return {
      params: { fileId: id },
      body: {
        commit: true,
        menuIds,
        columns: [{ index: 0, field: 'name' }],
        answers: [{ row: 2, priceCents: 425 }],
        categories: [{ name: 'Coffee', menuIds }],
        groups: [{ ...groupBody(), rows: [2] }],
      },
    };
  },
  [`POST ${STORE}/menus/:menuId/copy`]: async (scene) => ({
    params: { menuId: scene.shop.menu.id },
    body: { toStoreId: await emptyStore(scene, 'CAD'), rate: '1.35', commit: true },
  }),
};
