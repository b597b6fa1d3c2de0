import { createFileName } from './fileName';

test.each([
  ['../Keller 1/2', 'Keller 1 2.pdf'],
  ['Küche: "oben"?', 'Küche oben.pdf'],
  ['50% #1\n', '50 1.pdf'],
  ['Box [2]', 'Box 2.pdf'],
  ['...', 'Tideover.pdf'],
])('%j gives %j', (title, expected) => {
  expect(createFileName(title, 'pdf')).toBe(expected);
});
