export { CopyForm } from './copy/CopyForm';
export { Finished } from './Finished';
export { Review } from './review/Review';
export { Start } from './Start';
export { useImport } from './useImport';
