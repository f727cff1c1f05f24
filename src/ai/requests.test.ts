import { gradeClassRecords } from '@/domain/grading/gradeClassRecords';
import { buildCriterion, buildImage, PAGE_READING } from '@test/backend/requestBuilders';
import { collectTextFields, startTestBackend } from '@test/backend/startTestBackend';
import {
  buildAssignment,
  buildCategory,
  buildClass,
  buildClassRecords,
  buildMark,
  buildStudent,
  STUDENT_NAMES,
} from '@test/recordBuilders';

import { requestFeedbackDraft } from './requestFeedbackDraft';
import { requestPageReading } from './requestPageReading';
import { requestReportComment } from './requestReportComment';
import { requestRubricDraft } from './requestRubricDraft';

const ROSTER_NAMES = [...STUDENT_NAMES, 'Will Mark', 'May English'];
const NAME_PART_PATTERN =
  /(?<!\p{L})(amara|okafor|ben|carter|chlo[eé]|lef[eè]vre|will|mark|may|english)(?!\p{L})/iu;
const NAMED_TEXT = "Amara Okafor, BEN's notes and chloe lefevre will mark English in May";
const NAMED_RUBRIC = {
  id: 'rubric1',
  title: NAMED_TEXT,
  criteria: [{ id: 'Carter', name: NAMED_TEXT, levels: [{ label: NAMED_TEXT, points: 4 }] }],
};
const NAMED_ASSIGNMENT = buildAssignment({
  title: NAMED_TEXT,
  answerKey: NAMED_TEXT,
  rubric: NAMED_RUBRIC,
});

let backend;
afterEach(() => backend.close());

async function startContext(model = {}) {
  backend = await startTestBackend({ model });
  const { signal } = new AbortController();
  return { aiClient: backend.aiClient, rosterNames: ROSTER_NAMES, signal };
}

function buildPageInput(overrides = {}) {
  return { assignment: buildAssignment(), base64Images: [buildImage().data], ...overrides };
}

function buildFeedbackInput(overrides = {}) {
  return {
    student: buildStudent(),
    assignment: buildAssignment(),
    mark: buildMark({ rawScore: 15 }),
    transcript: '',
    language: 'Spanish',
    toneSample: '',
    ...overrides,
  };
}

function buildCommentInput(recordOverrides = {}, overrides = {}) {
  return {
    student: buildStudent(),
    grades: gradeClassRecords(buildClassRecords(recordOverrides), '2027-03-11'),
    language: 'Spanish',
    tone: 'neutral',
    toneSample: '',
    length: 'short',
    ...overrides,
  };
}

describe.each([
  ['requestPageReading', requestPageReading, buildPageInput({ assignment: NAMED_ASSIGNMENT })],
  [
    'requestFeedbackDraft',
    requestFeedbackDraft,
    buildFeedbackInput({
      assignment: NAMED_ASSIGNMENT,
      mark: buildMark({ rawScore: 20, criterionScores: { Carter: 4 } }),
      transcript: NAMED_TEXT,
      language: NAMED_TEXT,
      toneSample: NAMED_TEXT,
    }),
  ],
  ['requestRubricDraft', requestRubricDraft, { description: NAMED_TEXT }],
  [
    'requestReportComment',
    requestReportComment,
    buildCommentInput(
      {
        schoolClass: buildClass({ name: NAMED_TEXT }),
        categories: [buildCategory({ name: NAMED_TEXT })],
        assignments: [NAMED_ASSIGNMENT],
        marks: [buildMark({ rawScore: 15 })],
      },
      { language: NAMED_TEXT, toneSample: NAMED_TEXT },
    ),
  ],
])('%s', (_name, sendRequest, input) => {
  test('sends no part of a roster name in any text field', async () => {
    await sendRequest(await startContext(), input);

    const sentText = collectTextFields(backend.requests[0].body).join('\n');
    expect(sentText).toContain('notes');
    expect(sentText).not.toMatch(NAME_PART_PATTERN);
  });

  test('sends a request that the backend accepts', async () => {
    expect(await sendRequest(await startContext(), input)).toMatchObject({ ok: true });
  });

  test('returns the failure of the client', async () => {
    const context = { ...(await startContext()), signal: AbortSignal.abort() };

    expect(await sendRequest(context, input)).toEqual({ ok: false, failure: 'cancelled' });
  });
});

describe('requestPageReading', () => {
  test('restores names in the transcript and the reasoning', async () => {
    const context = await startContext({
      readPage: async ({ prompt }) => ({ ...PAGE_READING, transcript: prompt, reasoning: prompt }),
    });
    const assignment = buildAssignment({ title: 'Quiz', answerKey: NAMED_TEXT });

    const { value } = await requestPageReading(context, buildPageInput({ assignment }));

    const expectedText = `Quiz\n${NAMED_TEXT}`;
    expect(value).toMatchObject({ transcript: expectedText, reasoning: expectedText });
  });

  test('maps contract ids back to the ids of the rubric', async () => {
    const context = await startContext({
      readPage: async () => ({ ...PAGE_READING, criteria: { c2: 2, c1: 4, c3: 1 } }),
    });
    const criteria = [buildCriterion('method'), buildCriterion('result')];
    const assignment = buildAssignment({ rubric: { id: 'rubric1', title: 'Lab', criteria } });

    const { value } = await requestPageReading(context, buildPageInput({ assignment }));

    expect(value.criterionScores).toEqual({ method: 4, result: 2 });
  });

  test('sends the pages of a paper in order', async () => {
    const images = [buildImage(8), buildImage(12), buildImage(16)];
    const base64Images = images.map(({ data }) => data);

    await requestPageReading(await startContext(), buildPageInput({ base64Images }));

    const { image, additionalImages } = backend.requests[0].body;
    expect([image, ...additionalImages]).toEqual(images);
  });
});

describe('requestFeedbackDraft', () => {
  test.each([
    ['Amara Okafor', 'Amara'],
    ['Anne-Marie Dubois', 'Anne-Marie'],
    ['J. Smith', 'J. Smith'],
    ['王小明', '王小明'],
  ])('refers to %s by one token that restores to %s', async (displayName, expectedName) => {
    const context = await startContext({
      draftFeedback: async ({ studentToken }) => ({ feedback: studentToken }),
    });
    const input = buildFeedbackInput({ student: buildStudent({ displayName }) });

    const { value } = await requestFeedbackDraft(context, input);

    expect(backend.requests[0].body.studentToken).toBe('S1');
    expect(value).toBe(expectedName);
  });

  test('sends the code of a language that is also a roster name', async () => {
    await requestFeedbackDraft(await startContext(), buildFeedbackInput({ language: 'English' }));

    expect(backend.requests[0].body.language).toBe('en');
  });

  test('keeps a literal S1 in a title distinct from the student token', async () => {
    const assignment = buildAssignment({ title: 'S1 statistics' });

    const { value } = await requestFeedbackDraft(
      await startContext(),
      buildFeedbackInput({ assignment }),
    );

    expect(value).toMatch(/Amara, .* in S1 statistics/);
  });
});

test('requestRubricDraft restores names in the title, criteria and levels', async () => {
  const buildRubric = (text) => ({
    title: text,
    criteria: [{ name: text, levels: [{ label: text, points: 4 }] }],
  });
  const context = await startContext({
    buildRubric: async ({ description }) => buildRubric(description),
  });

  const { value } = await requestRubricDraft(context, { description: NAMED_TEXT });

  expect(value).toEqual(buildRubric(NAMED_TEXT));
});

describe('requestReportComment', () => {
  test("sends only the student's own percentages, after penalties", async () => {
    const input = buildCommentInput({
      schoolClass: buildClass({ latePenaltyPctPerDay: 10 }),
      assignments: [buildAssignment(), buildAssignment({ id: 'unmarked' })],
      marks: [
        buildMark({ rawScore: 16, status: 'late', daysLate: 3 }),
        buildMark({ studentId: 'student2', rawScore: 20 }),
      ],
    });

    await requestReportComment(await startContext(), input);

    expect(backend.requests[0].body).toMatchObject({
      overallPct: 56,
      categories: [{ name: 'General', pct: 56 }],
      assignments: [{ title: 'Photosynthesis quiz', pct: 56, status: 'late' }],
    });
  });

  test("restores the student's given name", async () => {
    const input = buildCommentInput({ marks: [buildMark({ rawScore: 15 })] });

    const { value } = await requestReportComment(await startContext(), input);

    expect(value).toContain('Amara has reached 75%');
  });

  test('lists the 60 most recent assignments', async () => {
    const ids = Array.from({ length: 61 }, (_, index) => `quiz${index}`);
    const input = buildCommentInput({
      assignments: ids.map((id) => buildAssignment({ id, title: id })),
      marks: ids.map((assignmentId) => buildMark({ assignmentId, rawScore: 10 })),
    });

    await requestReportComment(await startContext(), input);

    expect(backend.requests[0].body.assignments.map(({ title }) => title)).toEqual(ids.slice(1));
  });
});
