import { expect, test } from 'vitest';
import { firstName } from './text';

test.each([
  ['Asha Rao', 'Asha'],
  ['  Asha  ', 'Asha'],
  ['Om Prakash', 'Om'],
  ['राम शर्मा', 'राम'],
  ['Dr. आशा Rao', 'आशा'],
  ['dr asha rao', 'asha'],
  ['Prof. Dr. Meera Iyer', 'Meera'],
  ['Mohd Imran Shaikh', 'Imran'],
  ['डॉ. आशा राव', 'आशा'],
  ['श्रीमती आशा राव', 'आशा'],
  ['K. Priya', 'Priya'],
  ['K Priya', 'Priya'],
  ['K.S.Priya', 'Priya'],
  ['KS Priya', 'Priya'],
  ['Ch. Ravi Teja', 'Ravi'],
  ['एम. के. प्रिया', 'प्रिया'],
  ['Asha.Rao', 'Asha'],
  ['Asha_Rao', 'Asha'],
  ['Asha-Rao', 'Asha'],
  ['asha@example.com', 'asha'],
  ['K. P.', 'K'],
  ['', ''],
])('the first name of "%s" is "%s"', (name, first) => {
  expect(firstName(name)).toBe(first);
});
