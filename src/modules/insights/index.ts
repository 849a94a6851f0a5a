export { Report } from './Report';
export { useInsights } from './insightsApi';
export { describeDays, PERIOD_OPTIONS } from './wording';
