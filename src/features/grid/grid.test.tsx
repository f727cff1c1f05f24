import { fireEvent, render, screen, waitFor } from '@testing-library/react-native';
import { range } from 'd3-array';

import { gradeClassRecords } from '@/domain/grading/gradeClassRecords';
import {
  buildAssignment,
  buildCategory,
  buildClassRecords,
  buildMark,
  buildStudent,
  buildStudents,
} from '@test/recordBuilders';
import { renderApp, setWindowSize } from '@test/renderApp';
import { enterScore, openClass, press, pressKeys } from '@test/userActions';

import { ScoreGrid } from './ScoreGrid';

const MARKED_CLASS = buildClassRecords({
  categories: [buildCategory({ dropLowest: 1 })],
  assignments: [
    buildAssignment({ title: 'Quiz', dueDate: '2026-01-10' }),
    buildAssignment({ id: 'assignment2', title: 'Lab', dueDate: '2026-01-11' }),
  ],
  marks: [
    buildMark({ rawScore: 18 }),
    buildMark({ assignmentId: 'assignment2', rawScore: 9 }),
    buildMark({ studentId: 'student2', rawScore: 10, status: 'late', daysLate: 1 }),
    buildMark({ studentId: 'student2', assignmentId: 'assignment2', status: 'excused' }),
  ],
});

async function openGrid(records = MARKED_CLASS) {
  await renderApp({ classes: [records] });
  await openClass();
  await press('Grid');
}

describe('the class grid', () => {
  it('names each cell with its student, assignment and result', async () => {
    await openGrid();

    expect(await screen.findByLabelText('Amara Okafor, Quiz: 18 out of 20')).toBeOnTheScreen();
    expect(screen.getByLabelText('Chloé Lefèvre, Quiz: not marked')).toBeOnTheScreen();
    expect(screen.getByLabelText('Ben Carter, overall: 50%, F, below 60%')).toBeOnTheScreen();
  });

  it('shows statuses and dropped marks as words', async () => {
    await openGrid();

    expect(await screen.findByLabelText(/^Ben Carter, Quiz/)).toHaveTextContent('10late');
    expect(screen.getByLabelText(/^Ben Carter, Lab/)).toHaveTextContent('excused');
    expect(screen.getByLabelText(/^Amara Okafor, Lab/)).toHaveTextContent('9dropped');
  });

  it('updates the selected cell and the overall grade from the keypad', async () => {
    await openGrid();

    await pressKeys('Chloé Lefèvre, Quiz: not marked');
    await enterScore(15);

    expect(await screen.findByLabelText('Chloé Lefèvre, Quiz: 15 out of 20')).toBeSelected();
    expect(screen.getByLabelText('Chloé Lefèvre, overall: 75%, C')).toBeOnTheScreen();
  });

  it('undoes an edit', async () => {
    await openGrid();
    await pressKeys('Amara Okafor, Quiz: 18 out of 20');
    await enterScore(2);

    await press('Undo Amara Okafor');

    expect(await screen.findByLabelText('Amara Okafor, Quiz: 18 out of 20')).toBeOnTheScreen();
  });

  it("renders no other student's score cells when one cell is edited", async () => {
    await openGrid();
    // Every render of a cell gives its host view a new props object.
    const getCellProps = () => screen.getAllByLabelText(/, (Quiz|Lab): /).map(({ props }) => props);
    await screen.findByLabelText('Chloé Lefèvre, Quiz: not marked');
    const initialProps = getCellProps();

    await pressKeys('Chloé Lefèvre, Quiz: not marked');
    await enterScore(15);
    await screen.findByLabelText('Chloé Lefèvre, Quiz: 15 out of 20');

    const renderedCellNames = getCellProps()
      .filter((props) => !initialProps.includes(props))
      .map((props) => props.accessibilityLabel);
    expect(renderedCellNames).toEqual(['Chloé Lefèvre, Quiz: 15 out of 20']);
  });

  it('reveals no score, flag or dropped mark while marks are hidden', async () => {
    await openGrid();

    await press('Hide marks');

    expect(await screen.findByLabelText('Amara Okafor, Lab: score hidden')).toHaveTextContent('••');
    expect(screen.getByLabelText('Ben Carter, overall: hidden')).toHaveStyle(
      screen.getByLabelText('Amara Okafor, overall: hidden').props.style,
    );
  });

  it('prints from the header on a tablet', async () => {
    const { printing } = await renderApp({ classes: [MARKED_CLASS], device: 'tablet' });
    await openClass();
    await press('Grid');

    await pressKeys('Print or share');
    await press('Print');

    await waitFor(() =>
      expect(printing.printDocument).toHaveBeenCalledWith(
        expect.objectContaining({ html: expect.stringContaining('Chloé Lefèvre') }),
      ),
    );
  });

  it('leaves out archived students', async () => {
    const archivedStudent = buildStudent({ id: 'student4', displayName: 'Dev', archived: true });
    await openGrid({ ...MARKED_CLASS, students: [...buildStudents(), archivedStudent] });

    expect(await screen.findAllByLabelText(/, overall: /)).toHaveLength(3);
  });

  it.each([
    ['students', 'Each student gets a row here'],
    ['assignments', 'Each assignment gets a column here'],
  ])('explains the next step in a class without %s', async (field, expectedMessage) => {
    await openGrid(buildClassRecords({ [field]: [] }));

    expect(await screen.findByText(expectedMessage, { exact: false })).toBeOnTheScreen();
  });
});

describe('virtualization', () => {
  function renderGrid(studentCount, assignmentCount) {
    const records = buildClassRecords({
      students: buildStudents(range(studentCount).map((index) => `Student ${index + 1}`)),
      assignments: range(assignmentCount).map((index) =>
        buildAssignment({ id: `assignment${index + 1}`, title: `Quiz ${index + 1}` }),
      ),
    });
    const formatters = {
      formatNumber: String,
      formatDate: String,
      formatScore: String,
      formatPercent: String,
      formatGrade: String,
    };
    const grades = gradeClassRecords(records, '2027-03-15');
    setWindowSize('phone');
    render(
      <ScoreGrid
        data={{ grades, formatters, areMarksHidden: false }}
        selectedCell={null}
        onPressCell={jest.fn()}
        onOpenStudent={jest.fn()}
        onOpenGrade={jest.fn()}
        onOpenAssignment={jest.fn()}
      />,
    );
  }

  function countMountedCells(studentCount, assignmentCount) {
    renderGrid(studentCount, assignmentCount);
    const cellCount = screen.getAllByLabelText(/Student|Quiz/).length;
    screen.unmount();
    return cellCount;
  }

  it('mounts as many cells at 350 × 600 as at 35 × 60', () => {
    expect(countMountedCells(350, 600)).toBe(countMountedCells(35, 60));
  });

  it('replaces the mounted cells when scrolled to the far corner', () => {
    renderGrid(350, 600);
    const event = { nativeEvent: { contentOffset: { x: 600 * 80, y: 350 * 52 } } };

    fireEvent.scroll(screen.getByTestId('grid-rows'), event);
    fireEvent.scroll(screen.getByTestId('grid-columns'), event);

    expect(screen.getByLabelText('Student 350, Quiz 600: not marked')).toBeOnTheScreen();
    expect(screen.queryByLabelText(/^Student 1,|Quiz 1[,:]/)).toBeNull();
  });
});
