/** Builds an image of `length` base64 characters that starts like a JPEG file. */
export function buildImage(length = 64) {
  return { mime_type: 'image/jpeg' as const, data: '/9j/'.padEnd(length, 'A') };
}

export function buildReadPageRequest(overrides = {}) {
  return { prompt: 'Photosynthesis quiz', image: buildImage(), maxPoints: 20, ...overrides };
}

export function buildCriterion(id, bestPoints = 4) {
  const levels = [
    { label: 'Secure', points: bestPoints },
    { label: 'Developing', points: bestPoints / 2 },
  ];
  return { id, name: 'Accuracy', levels };
}

export const PAGE_READING = {
  transcript: 'S1 wrote: photosynthesis uses light',
  suggestedScore: 14,
  reasoning: 'Missed limiting factors',
  criteria: {},
};
