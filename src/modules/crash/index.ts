export { CrashBoundary } from './CrashBoundary';
export { startCrashReports } from './reporting';
