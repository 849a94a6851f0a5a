import type { Page } from '@playwright/test';

export const button = (page: Page, name: string) => page.getByRole('button', { name, exact: true });

export const field = (page: Page, name: string) => page.getByLabel(name, { exact: true });

export const pane = (page: Page, name: string) =>
  page.getByRole('tablist', { name: 'Part of the menus' }).getByRole('tab', { name });

/** A row of a list, whose name goes on with its price or hours. */
export const row = (page: Page, name: string) =>
  page.getByRole('button', { name: new RegExp(`^${name} `) });

/** Presses Save, and waits until the editor has closed. */
export async function save(page: Page, name = 'Save') {
  await button(page, name).click();
  await button(page, 'Add item').waitFor();
}

export const customerItems = async (world, shop, at = '') =>
  (await world.ordering.get(`/v1/ordering/stores/${shop.id}/menu?at=${at}`)).items;
