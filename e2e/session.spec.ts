import { expect, section, signIn, test } from './fixtures';

test('a link followed before sign-in opens after it, and a reload stays signed in', async ({
  page,
  shop,
}) => {
  await signIn(page, shop.owner.email, '/settings');
  await expect(page.getByRole('heading', { name: 'Settings' })).toBeVisible();
  await page.reload();
  await expect(section(page, 'Settings')).toHaveAttribute('aria-selected', 'true');
  await page.getByRole('button', { name: 'Sign out' }).click();
  await expect(page.getByRole('button', { name: 'Sign in' })).toBeVisible();
});
