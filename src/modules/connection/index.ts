export { onResumeOrReconnect } from './catchUp';
export { ConnectionBanner } from './ConnectionBanner';
export { useConnection } from './useConnection';
