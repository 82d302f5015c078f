import { formatGap } from '../scoring/sentences';
import { CATEGORY_LABELS } from '../worry/labels';
import type { WidgetSnapshot } from './snapshot';

const READY = 'Ready to check';

export interface WidgetRow {
  when: string;
  category: string;
  isReady: boolean;
}

/**
 * What a widget says at one moment, on either platform. A part that is left out is an empty
 * string, because iOS keeps this in a property list, which cannot hold null.
 */
export interface WidgetFace {
  heading: string;
  figure: string;
  caption: string;
  pending: string;
  ready: string;
  rows: WidgetRow[];
}

export function widgetFace(snapshot: WidgetSnapshot, now: number, zone: string): WidgetFace {
  const dayAndTime = new Intl.DateTimeFormat(undefined, {
    day: 'numeric',
    month: 'short',
    hour: 'numeric',
    minute: '2-digit',
    timeZone: zone,
  });
  const rows = snapshot.deadlines.map(({ at, category }) => ({
    when: at <= now ? READY : dayAndTime.format(at),
    category: category ? CATEGORY_LABELS[category] : '',
    isReady: at <= now,
  }));

  return { ...summaryOf(snapshot), ready: rows.some((row) => row.isReady) ? READY : '', rows };
}

/** The face now, then the face from each deadline on. */
export function widgetTimeline(
  snapshot: WidgetSnapshot,
  now: number,
  zone: string,
): { from: number; face: WidgetFace }[] {
  const changes = snapshot.deadlines.map(({ at }) => at).filter((at) => at > now);

  return [now, ...new Set(changes)].map((from) => ({
    from,
    face: widgetFace(snapshot, from, zone),
  }));
}

function summaryOf({ score, pending }: WidgetSnapshot): Omit<WidgetFace, 'ready' | 'rows'> {
  if (score) {
    return {
      heading: 'Reality gap',
      figure: formatGap(score.gap),
      caption: `points, from ${score.resolved} resolved`,
      pending: pending === 0 ? 'Nothing pending' : `${pending} pending`,
    };
  }
  if (pending > 0) {
    return { heading: 'Predictions', figure: String(pending), caption: 'pending', pending: '' };
  }

  return {
    heading: 'Predictions',
    figure: '',
    caption: "When something's on your mind, write it down.",
    pending: 'Nothing pending',
  };
}
