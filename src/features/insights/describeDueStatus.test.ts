import { listOutstandingWork } from '@/domain/statistics/outstandingWork';
import { buildAssignment, buildClassRecords, buildMark } from '@test/recordBuilders';

import { describeDueStatus } from './describeDueStatus';

test.each([
  ['2027-03-08', '3 days overdue'],
  ['2027-03-10', '1 day overdue'],
  ['2027-03-11', 'Due 2027-03-11'],
  [null, 'No due date'],
])('describes dueDate %s as "%s" on 2027-03-11', (dueDate, expectedText) => {
  const records = buildClassRecords({
    assignments: [buildAssignment({ dueDate })],
    marks: [buildMark({ status: 'missing' })],
  });
  const [item] = listOutstandingWork(records, '2027-03-11');

  expect(describeDueStatus(item, (localDate) => localDate)).toBe(expectedText);
});
