import { detectCrisis } from '@predictions/core';
import { router } from 'expo-router';
import { type ReactNode, useEffect, useState } from 'react';

import { Button } from '../../ui/button';
import { Notice } from '../../ui/notice';
import { useAnnouncement } from '../../ui/use-announcement';

// The check is too slow for every keystroke, so it waits for a pause in the typing.
const PAUSE = 500;
// Far more than any field accepts, but a huge paste must not freeze the screen.
const MAX_CHECKED_LENGTH = 5000;
const SEPARATOR = '\0';

const TITLE = 'That sounds like a lot to carry';
const MESSAGE =
  'An unwanted thought is not an intention, and only you know which this is. If any part of you feels unsafe, someone can talk with you now.';

/** Offers crisis help once any of these texts suggests risk, and otherwise draws nothing. */
export function HelpOffer({ texts }: { texts: readonly string[] }): ReactNode {
  const suggestsRisk = useSuggestsRisk(texts);

  useAnnouncement(suggestsRisk ? `${TITLE}. ${MESSAGE}` : undefined);

  if (!suggestsRisk) return null;

  return (
    <Notice icon="heart-outline" title={TITLE} message={MESSAGE}>
      <Button kind="secondary" label="See who can help" onPress={() => router.navigate('/help')} />
    </Notice>
  );
}

function useSuggestsRisk(texts: readonly string[]): boolean {
  const [suggestsRisk, setSuggestsRisk] = useState(false);
  // One string, so that a new array of the same texts does not restart the pause.
  const written = texts
    .filter((text) => text !== '')
    .map((text) => text.slice(0, MAX_CHECKED_LENGTH))
    .join(SEPARATOR);

  useEffect(() => {
    const timer = setTimeout(() => {
      setSuggestsRisk(written !== '' && written.split(SEPARATOR).some(detectCrisis));
    }, PAUSE);

    return () => clearTimeout(timer);
  }, [written]);

  return suggestsRisk;
}
