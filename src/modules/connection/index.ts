export { LinkBanner, OfflineBanner } from './ConnectionBanners';
export { useConnection } from './useConnection';
