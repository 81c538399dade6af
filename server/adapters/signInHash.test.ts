import { expect, it } from 'vitest';
import { mailboxOf } from './signInHash';

it.each([
  ['pat+1@example.com', 'Pat+2+x@Example.com'],
  ['pat.lee@gmail.com', 'p.a.t.lee+news@googlemail.com'],
  ['pat@yahoo.com', 'pat+1@yahoo.com'],
])('%s and %s are one mailbox', (first, second) => {
  expect(mailboxOf(first)).toBe(mailboxOf(second));
});

it.each([
  ['pat.lee@example.com', 'patlee@example.com'],
  ['pat-lee@yahoo.com', 'pat-kim@yahoo.com'],
  ['pat@example.com', 'pat@example.org'],
  ['+1@example.com', '+2@example.com'],
  ['+1@gmail.com', '+2@gmail.com'],
])('%s and %s are two', (first, second) => {
  expect(mailboxOf(first)).not.toBe(mailboxOf(second));
});
