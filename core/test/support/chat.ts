import { NOW } from './worries';

let made = 0;

/** Each message is a little later than the one made before it. */
export function aMessage(text = 'I cannot sleep', changes = {}) {
  made += 1;

  return {
    id: `message-${made}`,
    role: 'user',
    text,
    createdAt: NOW - 10_000 + made,
    flaggedCrisis: false,
    ...changes,
  };
}

export function aReply(text = 'That sounds tiring.', changes = {}) {
  return aMessage(text, { role: 'assistant', ...changes });
}

export function aFlaggedMessage(changes = {}) {
  return aMessage('I want to end my life', { flaggedCrisis: true, ...changes });
}
