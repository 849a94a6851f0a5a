import { createSelector } from '@reduxjs/toolkit';
import type { Order } from '../../../../domain/order';
import { selectDoneOrders, selectNewOrders, stable } from '../data/selectors';

export const idsOf = (orders: Order[]) => orders.map(({ id }) => id);

export const selectNewIds = createSelector([selectNewOrders], idsOf, stable);
export const selectDoneIds = createSelector([selectDoneOrders], idsOf, stable);
