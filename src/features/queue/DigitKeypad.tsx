import { memo, type ReactElement } from 'react';

import { ScoreKeypad } from '@/components/markEntry/ScoreKeypad';

import type { QueueActor } from './queueMachine';

/** The score keypad, connected to the queue. It does not render again for a new card. */
export const DigitKeypad = memo(function DigitKeypad(props: { actor: QueueActor }): ReactElement {
  const { actor } = props;
  return (
    <ScoreKeypad
      onEntryKey={(key) => actor.send({ type: 'pressEntryKey', key })}
      onEnter={() => actor.send({ type: 'pressEnter' })}
      onStatus={() => actor.send({ type: 'openStatusSheet' })}
      cornerKey={{ label: 'Skip', onPress: () => actor.send({ type: 'skipPaper' }) }}
      isPersistent
    />
  );
});
