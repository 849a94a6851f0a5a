import { hash } from 'node:crypto';
import { v5 } from 'uuid';
import { string } from 'yup';
import { MAX_PHOTO_BYTES, photoPath } from '../../../domain/photo';
import { notFound } from '../../../domain/refusal';
import { shape } from '../../../domain/schemas/fields';
import { iso } from '../../../domain/time';
import { route } from '../../http';
import { convertPhoto } from './convert';
import { refuseIfHoarding, UNUSED_FOR_MS } from './stored';

export const photoRoutes = [
  route({
    method: 'POST',
    url: '/v1/photos',
    summary: "Takes a photo's bytes, and gives the photoUrl to set on a store or an item",
    // Not tied to a store, because the first photo is chosen before the store exists.
    access: 'signed-in',
    maxBytes: MAX_PHOTO_BYTES,
    status: 201,
    async handle({ ctx, caller: { user }, bytes }) {
      // The address follows from the bytes, so a repeated upload is the same photo.
      const url = photoPath(v5(`${user.id} ${hash('sha256', bytes)}`, v5.URL));
      const checkAt = iso(ctx.now() + UNUSED_FOR_MS);
      const known = await ctx.db
        .updateTable('photos')
        .set({ checkAt })
        .where('url', '=', url)
        .returning('url')
        .executeTakeFirst();
      if (!known) {
        await refuseIfHoarding(ctx.db, user.id);
        await ctx.db
          .insertInto('photos')
          .values({ url, uploadedBy: user.id, checkAt, ...(await convertPhoto(bytes)) })
          .onConflict((clash) => clash.doNothing())
          .execute();
      }
      return { photoUrl: url };
    },
  }),
  route({
    method: 'GET',
    url: '/v1/photos/:file',
    summary: 'A photo as JPEG, at most 1280 pixels a side, or 256 with size=small',
    access: 'public',
    query: shape({ size: string().oneOf(['large', 'small'] as const) }),
    async handle({ ctx, params, query: { size = 'large' }, request, reply }) {
      const { bytes } = await ctx.db
        .selectFrom('photos')
        .select(`${size} as bytes`)
        .where('url', '=', `/v1/photos/${params.file}`)
        .executeTakeFirstOrThrow(() => notFound('Photo'));
      const etag = `"${params.file}-${size}"`;
      reply.type('image/jpeg').headers({
        etag,
        'cache-control': 'public, max-age=31536000, immutable',
        // The ordering service shows these on its own site.
        'cross-origin-resource-policy': 'cross-origin',
      });
      if (request.headers['if-none-match']?.includes(etag)) reply.code(304);
      return Buffer.from(
        bytes.buffer,
        bytes.byteOffset,
        reply.statusCode === 304 ? 0 : bytes.length,
      );
    },
  }),
];
