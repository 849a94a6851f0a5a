export { Checklist, Warnings } from './Checklist';
export { GoLiveButton } from './GoLiveButton';
export { SetupStrip } from './SetupStrip';
export { useReadiness } from './useReadiness';
