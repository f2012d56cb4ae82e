import { formatInviteCode, parseInviteCode } from '../inviteCode';

const CODE = 'ABCD2345WXYZ';

it('formats a code in three groups', () => {
  expect(formatInviteCode(CODE)).toBe('ABCD-2345-WXYZ');
});

it.each([
  CODE,
  'abcd2345wxyz',
  ' abcd-2345-WXYZ\n',
  'ABCD 2345 WXYZ',
  'ABCD – 2345 — WXYZ',
  'ABCD\u00A02345\u200BWXYZ',
  `twoward://join/${CODE}`,
  `exp://192.168.1.20:8081/--/join/${CODE}`,
  `http://localhost:8081/join/${CODE}/?source=message`,
  `Join my plan: twoward://join/${CODE}. Or enter ABCD-2345-WXYZ.`,
  'Your code is abcd-2345-wxyz, valid for 7 days.',
  'twoward://join/ABCD23 was cut off, so enter ABCD-2345-WXYZ',
])('parses %j', (text) => {
  expect(parseInviteCode(text)).toBe(CODE);
});

it.each([
  ['empty text', ''],
  ['a short code', 'ABCD-2345-WXY'],
  ['a long code', 'ABCD-2345-WXYZ2'],
  ['an excluded character', 'ABCD-2345-WXY0'],
  ['a link with a long code', `twoward://join/${CODE}2`],
  ['two different codes', 'ABCD-2345-WXYZ or WXYZ-2345-ABCD'],
  ['oversized text', `${CODE}${' '.repeat(5000)}`],
  ['a value that is not a string', null],
])('returns null for %s', (_description, text) => {
  expect(parseInviteCode(text)).toBeNull();
});
