import { type LabeledAction } from '@/components/TextButton';
import { selectDrillQuestions, type SelectionInputs } from '@/domain/readiness/selectQuestions';
import { useRootNavigation } from '@/navigation/routes';

export function useDrillAction(): (inputs: SelectionInputs) => LabeledAction {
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
