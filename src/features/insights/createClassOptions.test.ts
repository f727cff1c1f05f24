import { buildClass } from '@test/recordBuilders';

import { createClassOptions } from './createClassOptions';

function listLabels(...classFields) {
  return createClassOptions(classFields.map(buildClass)).map(({ label }) => label);
}

describe('createClassOptions', () => {
  it('adds the section and term to a repeated name', () => {
    expect(listLabels({ section: 'Set 1' }, { section: 'Set 2' })).toEqual([
      '10B Biology · Set 1 · Spring',
      '10B Biology · Set 2 · Spring',
    ]);
  });

  it('lists archived classes last', () => {
    expect(listLabels({ archived: true, term: 'Autumn' }, {})).toEqual([
      '10B Biology',
      '10B Biology · Set 2 · Autumn · Archived',
    ]);
  });
});
