import { expect, test } from 'vitest';
import { editCode, isEmail, tidyEmail } from '../signIn';

test.each([
  [' Lea@Example.COM ', 'lea@example.com'],
  ['\u202alea＠example.com\u00a0', 'lea@example.com'],
  ['O’Neil+club@mail.example.co.uk', "o'neil+club@mail.example.co.uk"],
])('%j is the address %s', (typed, address) => {
  expect(tidyEmail(typed)).toBe(address);
  expect(isEmail(address)).toBe(true);
});

test.each([
  '',
  'lea',
  'lea@example',
  'lea@example,com',
  'lea@example.c',
  'lea..b@example.com',
  'lea b@example.com',
  'lea@127.0.0.1',
  `${'a'.repeat(250)}@example.com`,
])('%j is no address', (typed) => {
  expect(isEmail(typed)).toBe(false);
});

test.each([
  ['1', '12', '12'],
  ['12', '12x', '12'],
  ['', '123 456', '123456'],
  ['', '１２３-４５６', '123456'],
  ['', 'Valid for 10 minutes: 012345', '012345'],
  ['12', '12123456', '123456'],
  ['111111', '11111', '11111'],
  ['111111', '1111112', '2'],
])('the code %j, edited to %j, is %s', (before, typed, code) => {
  expect(editCode(before, typed)).toBe(code);
});
