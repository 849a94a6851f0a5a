import { sql } from 'kysely';
import type { DeviceList, DeviceStatus } from '../../../domain/device';
import { notFound } from '../../../domain/refusal';
import { iso, SECOND } from '../../../domain/time';
import { transact, type Db } from '../../db';
import { route } from '../../http';
import { enqueue } from '../../outbox';
import { deliveryJob } from './delivery';

/** A second request this soon is the same test. */
const SAME_TEST_WITHIN = 5 * SECOND;

async function listDevices(db: Db, storeId: string): Promise<DeviceList> {
  const { rows } = await sql<DeviceStatus>`
    select devices.id, platform, name, updated_at, display_name as member_name,
      tested_at, sent_at, heard_at
    from memberships join users on users.id = memberships.user_id
    left join devices on devices.user_id = users.id
    left join alarm_tests on device_id = devices.id and alarm_tests.store_id = ${storeId}
    where memberships.store_id = ${storeId} and removed_at is null
    order by memberships.created_at, users.id, devices.id`.execute(db);
  return {
    data: rows.filter((row) => row.id),
    next: null,
    membersWithoutDevice: rows.filter((row) => !row.id).map((row) => row.memberName),
  };
}

export const alarmTestRoutes = [
  route({
    method: 'GET',
    url: '/v1/stores/:storeId/devices',
    summary: "The members' devices: when each was last seen, and whether it heard the last test",
    access: 'staff.manage',
    handle: ({ ctx, params }) => listDevices(ctx.db, params.storeId),
  }),
  route({
    method: 'POST',
    url: '/v1/stores/:storeId/alarm-test',
    summary: "Rings every member's devices by push, as an order would",
    access: 'staff.manage',
    handle: ({ ctx, params: { storeId } }) =>
      transact(ctx.db, async (tx) => {
        const at = ctx.now();
        const { rows } = await sql<{ deviceId: string }>`
          insert into alarm_tests (device_id, store_id, tested_at)
          select id, store_id, ${iso(at)} from memberships join devices using (user_id)
          where store_id = ${storeId} and removed_at is null order by id for key share of devices
          on conflict (device_id, store_id) do update
          set tested_at = excluded.tested_at, sent_at = null, heard_at = null
          where alarm_tests.tested_at < ${iso(at - SAME_TEST_WITHIN)}
          returning device_id`.execute(tx);
        const push = { type: 'alarm_test', storeId } as const;
        const tasks = rows.map(({ deviceId }) => deliveryJob.task({ push, at, deviceId }));
        await enqueue(ctx, tx, tasks);
        return listDevices(tx, storeId);
      }),
  }),
  route({
    method: 'POST',
    url: '/v1/stores/:storeId/devices/:deviceId/heard',
    summary: "Confirms that the test was heard on one of the caller's devices",
    access: 'orders.handle',
    async handle({ ctx, caller, params: { storeId, deviceId } }) {
      const { rows } = await sql<{ heardAt: string }>`
        update alarm_tests set heard_at = coalesce(heard_at, ${iso(ctx.now())})
        from devices where devices.id = device_id and user_id = ${caller.userId}
          and device_id = ${deviceId} and store_id = ${storeId}
        returning heard_at`.execute(ctx.db);
      if (!rows[0]) throw notFound('Test');
      return rows[0];
    },
  }),
];
