import { splitStudentName } from './student';

test.each([
  ['Maya Patel', '', 'Maya Patel', ''],
  ['Alexander Richardson', 'red hair', 'Alexander Richardson', '(red hair)'],
  ['Maria Fernanda Lopez', '', 'Maria Fernanda', 'Lopez'],
  ['Ana Fernandez-Lopez', '', 'Ana', 'Fernandez-Lopez'],
  ['Kim-Min-Jun', '', 'Kim-Min-Jun', ''],
])('splits %p with the label %p into %p and %p', (displayName, label, start, end) => {
  expect(splitStudentName({ displayName, label })).toEqual({ start, end });
});
