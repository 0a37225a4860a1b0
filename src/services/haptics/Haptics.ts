/** `impact` marks a grade or a drop, `success` a reached goal, and `warning` a timeout. */
export type HapticFeedback = 'impact' | 'success' | 'warning';

export interface Haptics {
  playFeedback: (feedback: HapticFeedback) => void;
}
