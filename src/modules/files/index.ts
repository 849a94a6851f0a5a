export { pickFile, shareTextFile } from './files';
export type { PickedFile } from './types';
