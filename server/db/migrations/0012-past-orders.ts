// A finished order is in one of these, and an open one in neither. They name no column that
// changes while an order is open, so those updates still leave every index alone.
export const pastOrders = [
  `create index orders_with_customer on orders (store_id, ended_at)
    where ended_at is not null and erased_at is null`,
  `create index erased_orders_by_code on orders (store_id, code, ended_at)
    where erased_at is not null`,
];
