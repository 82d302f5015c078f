import { type TextStyle, useWindowDimensions } from 'react-native';

const NARROWEST_REGULAR_WIDTH = 360;

interface SummarySize {
  ring: number;
  sentence: TextStyle | undefined;
}

const REGULAR: SummarySize = { ring: 104, sentence: undefined };
const SMALL: SummarySize = { ring: 84, sentence: { fontSize: 16, lineHeight: 22 } };

/** A narrow phone would otherwise fit only a word or two on each line beside the ring. */
export function useSummarySize(): SummarySize {
  return useWindowDimensions().width < NARROWEST_REGULAR_WIDTH ? SMALL : REGULAR;
}
