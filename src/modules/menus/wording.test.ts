import { choiceText, daysText, hoursText } from './wording';

test.each([
  [[0, 1, 2, 3, 4, 5, 6], 'Every day'],
  [[1, 2, 3, 4, 5], 'Mon–Fri'],
  [[0, 6], 'Sat, Sun'],
  [[0, 1, 5, 6], 'Mon, Fri–Sun'],
])('days %j read as %s', (days, text) => expect(daysText(days)).toBe(text));

test.each([
  ['08:00', '12:00', '08:00–12:00'],
  ['22:00', '02:00', '22:00–02:00 next day'],
  ['18:00', '00:00', '18:00–00:00'],
  ['00:00', '00:00', 'All day'],
  ['06:00', '06:00', '24 hours from 06:00'],
])('%s to %s reads as %s', (start, end, text) => expect(hoursText({ start, end })).toBe(text));

test.each([
  [1, 1, 'Choose 1'],
  [1, 3, 'Choose 1 to 3'],
  [0, 3, 'Optional, up to 3'],
])('%i to %i options read as %s', (min, max, text) => expect(choiceText({ min, max })).toBe(text));
