import { useServices } from '@/contexts/ServicesContext';
import { type Haptics } from '@/services/haptics/Haptics';

export function useHaptics(): Haptics['playFeedback'] {
  return useServices().haptics.playFeedback;
}
