import { findSyntaxErrorLines } from './checkSyntax';

test.each([
  ['swift', 'func run() {\n  print(1)\n}\n'],
  ['kotlin', 'fun run() {\n  print(1)\n}\n'],
])('accepts valid %s', (language, source) => {
  expect(findSyntaxErrorLines(language, source)).toEqual([]);
});

test.each([
  ['swift', 'func run() {\n  print(1\n}\n'],
  ['kotlin', 'fun run() {\n  print(1\n}\n'],
])('reports a missing parenthesis in %s', (language, source) => {
  expect(findSyntaxErrorLines(language, source)).not.toEqual([]);
});
