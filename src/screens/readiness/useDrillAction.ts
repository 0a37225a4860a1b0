import { type LabeledAction } from '@/components/TextButton';
import {
  selectDrillQuestions,
  type QuestionSelectionInputs,
} from '@/domain/readiness/selectQuestions';
import { useRootNavigation } from '@/navigation/routes';

export function useDrillAction(): (inputs: QuestionSelectionInputs) => LabeledAction {
  const navigation = useRootNavigation();
  return (inputs) => ({
    label: 'Drill weak spots',
    onPress: () =>
      navigation.navigate('MockInterview', {
        title: 'Weak spots',
        questionIds: selectDrillQuestions(inputs).map(({ id }) => id),
      }),
  });
}
