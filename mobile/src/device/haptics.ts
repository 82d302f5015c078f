import { ImpactFeedbackStyle, impactAsync } from 'expo-haptics';

export interface Haptics {
  /** One light tap. */
  tap(): void;
}

export const haptics: Haptics = {
  tap: () => void impactAsync(ImpactFeedbackStyle.Light),
};
