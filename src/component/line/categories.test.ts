import { formatKind } from './categories';

test.each([
  ['sample_sale', 'Sample sale'],
  ['popup', 'Pop-up'],
  ['bagels, pretzels', 'Bagels, pretzels'],
  ['other', ''],
])('a place of kind "%s" is labelled "%s"', (kind, label) => {
  expect(formatKind(kind)).toBe(label);
});
