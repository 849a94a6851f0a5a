import { randomUUID } from 'node:crypto';

/** Saves a new device for `member`. `pushes` gives what FCM has taken for it, once all due has run. */
export async function addDevice(world, member, fields = {}) {
  const token = `token-${randomUUID()}`;
  const device = await member.put('/v1/devices', { token, platform: 'android', ...fields });
  async function pushes() {
    await world.advance(0);
    return (await world.standIns.get(`/pushes?token=${encodeURIComponent(device.token)}`)).data;
  }
  const types = async () => (await pushes()).map(({ data }) => data.type);
  return { ...device, pushes, types };
}
