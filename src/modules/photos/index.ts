export { Photo } from './Photo';
export { PhotoField } from './PhotoField';
