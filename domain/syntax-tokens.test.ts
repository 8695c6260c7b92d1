import {
  decodeSyntaxTokens,
  encodeSyntaxTokens,
  removeLeadingCharacters,
  type SyntaxToken,
} from './syntax-tokens';

const tokens: SyntaxToken[] = [
  { kind: 'keyword', text: 'return ' },
  { kind: 'string', text: "'é😀'" },
];

it('decodes what it encoded', () => {
  expect(decodeSyntaxTokens("return 'é😀'", encodeSyntaxTokens(tokens))).toEqual(tokens);
});

it('keeps the whole text when the syntax is corrupt', () => {
  expect(decodeSyntaxTokens('return 1;', 'corrupt')).toEqual([
    { kind: 'plain', text: 'return 1;' },
  ]);
});

it('removes leading characters across token boundaries', () => {
  expect(removeLeadingCharacters(tokens, 8)).toEqual([{ kind: 'string', text: "é😀'" }]);
});
