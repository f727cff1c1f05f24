import { buildTermRecords } from '@test/buildTermRecords';

import { buildStudentHistory } from './buildStudentHistory';

function buildTerm(term, creationDate, scores, overrides = {}) {
  const createdAt = `${creationDate}T09:00:00.000Z`;
  return buildTermRecords({ id: term, term, createdAt, ...overrides }, scores);
}

function buildHistory(selectedRecords, ...linkedRecords) {
  return buildStudentHistory({ selectedRecords, linkedRecords }, '2027-06-01');
}

function listClassIds(enrollments) {
  return enrollments.map(({ records }) => records.schoolClass.id);
}

const AUTUMN = buildTerm('Autumn', '2026-09-01', [60, 61]);
const SPRING = buildTerm('Spring', '2027-01-05', [70, 71, 71]);
const SUMMER = buildTerm('Summer', '2027-04-20', [90]);

describe('buildStudentHistory', () => {
  it('separates earlier, concurrent and later classes', () => {
    const chemistry = buildTerm('Spring', '2027-01-04', [40], { id: 'chemistry' });

    const history = buildHistory(SPRING, SUMMER, chemistry, AUTUMN);

    expect(listClassIds(history.earlierEnrollments)).toEqual(['Autumn']);
    expect(listClassIds(history.concurrentEnrollments)).toEqual(['chemistry']);
    expect(listClassIds(history.laterEnrollments)).toEqual(['Summer']);
  });

  it('counts a term name that is reused a year later as another term', () => {
    const nextAutumn = buildTerm('Autumn', '2027-09-01', [80], { id: 'nextAutumn' });

    expect(buildHistory(nextAutumn, AUTUMN).termCount).toBe(2);
  });

  it('gives the change since the previous term to one decimal', () => {
    expect(buildHistory(SPRING, AUTUMN, SUMMER).change).toEqual({
      points: 10.2,
      previousClass: AUTUMN.schoolClass,
    });
  });

  it('compares with the class of the same name when the previous term has several', () => {
    const chemistry = buildTerm('Autumn', '2026-09-02', [5], { id: 'other', name: 'Chemistry' });

    expect(buildHistory(SPRING, AUTUMN, chemistry).change.previousClass.id).toBe('Autumn');
  });

  it('skips a term that has no grade when comparing', () => {
    const emptySpring = buildTerm('Spring', '2027-01-05', []);

    expect(buildHistory(SUMMER, emptySpring, AUTUMN).change.points).toBe(29.5);
  });

  it('has no change in a first term', () => {
    expect(buildHistory(AUTUMN, SPRING).change).toBeNull();
  });

  it('ends the trend at the selected term', () => {
    const { trend } = buildHistory(SPRING, SUMMER, AUTUMN);

    expect(trend.map(({ schoolClass }) => schoolClass.id)).toEqual(['Autumn', 'Spring']);
  });

  it('lists work owed in linked classes unless they are archived', () => {
    const archivedClass = buildTerm('Autumn', '2026-09-01', [null], { archived: true });
    const chemistry = buildTerm('Spring', '2027-01-05', [null], { id: 'chemistry' });
    archivedClass.marks[0].status = 'missing';
    chemistry.marks[0].status = 'missing';

    const { outstandingWork } = buildHistory(SPRING, archivedClass, chemistry);

    expect(outstandingWork.map(({ schoolClass }) => schoolClass.id)).toEqual(['chemistry']);
  });
});
