import { expect, test } from 'vitest';
import { firstName, maskPhones, maskPlate } from './privacy';

test.each([
  '4155550142',
  '+1 (415) 555-0142',
  '415.555.0142',
  '555–0142',
  '415 - 555 - 0142',
  '4 1 5 5 5 5 0 1 4 2',
  '+44 (0)20 7946 0958',
  '０９０－１２３４－５６７８',
  '٠٥٥١٢٣٤٥٦٧',
])('%s is hidden', (number) => {
  expect(maskPhones(`Call me on ${number}, thanks`)).toBe('Call me on [number hidden], thanks');
});

test.each(['2 sugars, 140 degrees', 'There at 12:30 in bay 4', 'Half of the $12.50'])(
  '"%s" is left alone',
  (text) => expect(maskPhones(text)).toBe(text),
);

test.each([
  [' Ana  Lopez', 'Ana'],
  ['Mary-Jane O’Neil', 'Mary-Jane'],
  ['Ana4155550142', 'Ana'],
  ['(415) 555-0142', 'Customer'],
])('of "%s" a vendor gets %s', (name, first) => expect(firstName(name)).toBe(first));

test("a plate of digits stays, unless it is the customer's number", () => {
  expect(maskPlate('12-345-67', '+972501112222')).toBe('12-345-67');
  expect(maskPlate('555-0142', '+14155550142')).toBe('[number hidden]');
  expect(maskPlate('2125550199', '+14155550142')).toBe('[number hidden]');
});
