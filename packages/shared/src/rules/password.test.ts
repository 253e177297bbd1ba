import { expect, test } from 'vitest';
import { passwordProblem } from './password';

test.each(['Abc@1234', ' Abc@12 ', 'Ünï₹code9', `Ab@1${'x'.repeat(124)}`])('accepts %s', (password) => {
  expect(passwordProblem(password)).toBeNull();
});

test.each([
  ['Abc@123', 'needs at least 8 characters.'],
  ['abc12345', 'needs an upper-case letter, a symbol.'],
  ['ABC@12345', 'needs a lower-case letter.'],
  ['Abc@defgh', 'needs a digit.'],
  ['Abc 12345', 'needs a symbol.'],
  [`Ab@1${'x'.repeat(125)}`, 'at most 128 characters.'],
])('refuses %s', (password, reason) => {
  expect(passwordProblem(password)).toContain(reason);
});
