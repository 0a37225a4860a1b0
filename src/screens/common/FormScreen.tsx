import { CommonActions } from '@react-navigation/native';
import { type PropsWithChildren, type ReactElement } from 'react';
import { type FieldValues, type UseFormReturn, useFormState } from 'react-hook-form';

import { Button } from '@/components/Button';
import { ScrollScreen } from '@/components/ScrollScreen';
import { useDialog } from '@/contexts/DialogContext';
import { type Mutation } from '@/hooks/useDatabaseMutation';
import { useRootNavigation } from '@/navigation/routes';

import { buildDiscardRequest } from './buildDiscardRequest';
import { ScreenHeader } from './ScreenHeader';
import { useLeaveConfirmation } from './useLeaveConfirmation';

const DISCARD_REQUEST = buildDiscardRequest({
  title: 'Discard your changes?',
  message: "What you entered here hasn't been saved.",
});

export interface FormDeletion {
  label: string;
  /** The dialog's text, which names what will be deleted. */
  title: string;
  message: string;
  /** The form closes with every other screen that has this id among its parameters. */
  recordId: string;
  deleteRecord: Mutation<string>;
}

export interface RecordFormProps<Values, Output = unknown> {
  title: string;
  initialValues: Values;
  onSave: Mutation<Values, Output>;
  /** Defaults to closing the form. */
  onSaved?: (output: Output) => void;
  deletion?: FormDeletion;
}

interface FormScreenProps<Values extends FieldValues, ParsedValues, Output>
  extends PropsWithChildren, Omit<RecordFormProps<ParsedValues, Output>, 'initialValues'> {
  form: UseFormReturn<Values, unknown, ParsedValues>;
}

/** A form that validates and saves once, keeps its input after a failure and asks before closing. */
export function FormScreen<Values extends FieldValues, ParsedValues, Output>({
  title,
  form,
  onSave,
  onSaved,
  deletion,
  children,
}: FormScreenProps<Values, ParsedValues, Output>): ReactElement {
  const navigation = useRootNavigation();
  const { confirmAction } = useDialog();
  const { isDirty } = useFormState({ control: form.control });
  const allowLeave = useLeaveConfirmation(isDirty, DISCARD_REQUEST);

  async function saveValues(values: ParsedValues): Promise<void> {
    const result = await onSave(values);
    if (!result.isSaved) return;
    allowLeave();
    if (onSaved) onSaved(result.output);
    else navigation.goBack();
  }

  async function confirmDeletion({
    label,
    recordId,
    deleteRecord,
    ...dialogText
  }: FormDeletion): Promise<void> {
    const isConfirmed = await confirmAction({
      ...dialogText,
      confirmLabel: 'Delete',
      isDestructive: true,
    });
    if (!isConfirmed || !(await deleteRecord(recordId)).isSaved) return;
    allowLeave();
    navigation.dispatch((state) => {
      const routes = state.routes.filter(
        ({ params = {} }) => !Object.values(params).includes(recordId),
      );
      return CommonActions.reset({ ...state, routes, index: routes.length - 1 });
    });
  }

  return (
    <ScrollScreen
      gap="xl"
      header={<ScreenHeader title={title} isTask />}
      footer={<Button label="Save" onPress={form.handleSubmit(saveValues)} />}
    >
      {children}
      {deletion && (
        <Button
          variant="destructive"
          icon="trash-outline"
          label={deletion.label}
          onPress={() => confirmDeletion(deletion)}
        />
      )}
    </ScrollScreen>
  );
}
