export { onResumeOrReconnect } from './catchUp';
export { LinkBanner, OfflineBanner } from './ConnectionBanners';
export { useConnection } from './useConnection';
