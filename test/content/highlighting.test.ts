import { getLineLocation } from '@/domain/diff';
import { decodeSyntaxTokens } from '@/domain/syntax-tokens';

import { getProblem } from '../real-content';

it('highlights SQL inside a PHP string as a string, so that colour does not point at it', () => {
  const { text, syntax } = getLineLocation(getProblem('laravel-01'), 'L7').line;

  expect(decodeSyntaxTokens(text, syntax)).toContainEqual({
    kind: 'string',
    text: expect.stringContaining('email like'),
  });
});
