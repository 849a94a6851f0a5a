import { useState } from 'react';
import { MAX_PHOTO_BYTES } from '../../../domain/photo';
import { request, toFailure } from '../api';
import type { PickedFile } from '../files';
import { pickPhoto, type PhotoSource } from './pickPhoto';

type Upload =
  | { status: 'idle' }
  | { status: 'sending'; share: number }
  | { status: 'failed'; message: string; retry?: () => void };

const UPLOAD_TIMEOUT_MS = 120_000;

/** Picks a photo and sends it, then hands over its address. */
export function usePhotoUpload(onUploaded: (photoUrl: string) => void) {
  const [upload, setUpload] = useState<Upload>({ status: 'idle' });

  async function send(file: PickedFile) {
    setUpload({ status: 'sending', share: 0 });
    try {
      const { photoUrl } = await request<{ photoUrl: string }>({
        url: '/v1/photos',
        method: 'POST',
        headers: { 'Content-Type': 'application/octet-stream' },
        body: await file.read(),
        timeoutMs: UPLOAD_TIMEOUT_MS,
        onProgress: (share) => setUpload({ status: 'sending', share }),
      });
      onUploaded(photoUrl);
      setUpload({ status: 'idle' });
    } catch (error) {
      const { kind, message, fields } = toFailure(error);
      const hopeless = kind === 'invalid' || kind === 'tooLarge';
      const retry = hopeless ? undefined : () => void send(file);
      setUpload({ status: 'failed', message: fields?.photo ?? message, retry });
    }
  }

  async function choose(source: PhotoSource) {
    const file = await pickPhoto(source).catch(({ message }: Error) =>
      setUpload({ status: 'failed', message }),
    );
    if (!file) return;
    if ((file.size ?? 0) <= MAX_PHOTO_BYTES) return send(file);
    setUpload({ status: 'failed', message: 'That photo is over 15 MB. Choose a smaller one.' });
  }

  return { upload, choose };
}
