import { z } from 'zod';

function labelOf(path: PropertyKey[] = []) {
  const name = path.filter((part) => typeof part === 'string').pop();
  if (!name) return 'The request';
  const words = name.replace(/[A-Z]/g, (capital) => ` ${capital.toLowerCase()}`);
  return words.charAt(0).toUpperCase() + words.slice(1);
}

const KINDS: Record<string, string> = {
  int: 'a whole number',
  number: 'a number',
  string: 'text',
  boolean: 'true or false',
  array: 'a list',
  object: 'a JSON object',
};

const UNITS: Record<string, string> = { string: ' characters', array: ' items' };

function complaintOf(issue: z.core.$ZodRawIssue) {
  if (issue.input === undefined || issue.input === '') return 'is required';
  switch (issue.code) {
    case 'invalid_type':
      return `must be ${KINDS[issue.expected] ?? issue.expected}`;
    case 'invalid_value':
      return `must be one of: ${issue.values.join(', ')}`;
    case 'too_small':
      return `must be at least ${issue.minimum}${UNITS[issue.origin] ?? ''}`;
    case 'too_big':
      return `must be at most ${issue.maximum}${UNITS[issue.origin] ?? ''}`;
    default:
      return 'is not valid';
  }
}

// Zod's own wording is for programmers; this covers every check that has no message of its own.
z.config({ customError: (issue) => `${labelOf(issue.path)} ${complaintOf(issue)}.` });
