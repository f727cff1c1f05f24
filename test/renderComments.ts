import { screen } from '@testing-library/react-native';

import { buildClassRecords, buildMark, buildStudents } from './recordBuilders';
import { renderApp } from './renderApp';
import { openClass, press } from './userActions';

const NAMES = ['Amara Okafor', 'Ben Carter', 'Chloé Lefèvre', 'Daniel Kim', 'Elif Yilmaz'];

export async function openReportComments() {
  await openClass();
  await press('Class actions');
  await press('Report comments');
  await screen.findByText(/of 5 approved/);
}

/** Opens Report comments for a class of five marked students. */
export async function renderComments({ comments = [], ...options } = {}) {
  const students = buildStudents(NAMES);
  const marks = students.map(({ id }) => buildMark({ studentId: id, rawScore: 15 }));
  const services = await renderApp({
    classes: [buildClassRecords({ students, marks })],
    changes: { reportComments: { upserts: comments } },
    ...options,
  });
  await openReportComments();
  return services;
}
