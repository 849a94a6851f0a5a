export { reconnectLink, sendToGroup } from './link';
export { linkChanged, selectLink, threadChanged, useLink, type LinkState } from './linkState';
export { useLiveLink } from './useLiveLink';
