import type { Store } from '../../../domain/store';
import { request } from '../api';

export const saveSettings = (storeId: string, body: Partial<Store>) =>
  request<Store>({ method: 'PATCH', url: `/v1/stores/${storeId}`, body });

export const closeStore = (storeId: string) =>
  request<Store>({ method: 'POST', url: `/v1/stores/${storeId}/close` });

export const deleteAccount = () => request({ method: 'DELETE', url: '/v1/account' });
