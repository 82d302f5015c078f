import { isResolved, type Worry } from '@predictions/core';
import { type ReactNode, useState } from 'react';

import { RoutedWorry } from '../routed-worry';
import { JustResolved } from './just-resolved';
import { OpenWorry } from './open-worry';
import { PastWorry } from './past-worry';

export function WorryDetailScreen(): ReactNode {
  return <RoutedWorry>{(worry) => <WorryDetail key={worry.id} worry={worry} />}</RoutedWorry>;
}

function WorryDetail({ worry }: { worry: Worry }): ReactNode {
  // State and not a route, so that nothing can lead back to Undo once this screen is left.
  const [wasResolvedHere, setWasResolvedHere] = useState(false);

  if (!isResolved(worry))
    return <OpenWorry worry={worry} onResolved={() => setWasResolvedHere(true)} />;

  return wasResolvedHere ? <JustResolved worry={worry} /> : <PastWorry worry={worry} />;
}
