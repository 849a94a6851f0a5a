import * as phone from './dayAndTime';
import * as browser from './dayAndTime.web';

test.each([
  ['America/Chicago', '2027-03-14T13:00:00Z', '2027-03-14 08:00'],
  ['Europe/Kyiv', '2027-12-31T22:05:00Z', '2028-01-01 00:05'],
  ['Asia/Kathmandu', '2040-06-01T00:00:00Z', '2040-06-01 05:45'],
])('phones and browsers read the same clock in %s', (zone, instant, shown) => {
  const at = Date.parse(instant);
  expect([phone.dayAndTime(zone, at), browser.dayAndTime(zone, at)]).toEqual([shown, shown]);
});
