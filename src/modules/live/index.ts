export { reconnectLink, sendToGroup } from './link';
export { linkChanged, selectLink, threadChanged, useLink } from './linkState';
export { useLiveLink } from './useLiveLink';
