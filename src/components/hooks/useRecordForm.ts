import { valibotResolver } from '@hookform/resolvers/valibot';
import { useForm, type DefaultValues, type FieldValues, type UseFormReturn } from 'react-hook-form';
import type { GenericSchema } from 'valibot';

import { useConfirmation } from './useConfirmation';
import { useLeaveGuard } from './useLeaveGuard';
import { useTaskRunner } from './useTaskRunner';

interface RecordFormOptions<Values, Output> {
  schema: GenericSchema<Values, Output>;
  defaultValues: DefaultValues<Values>;
  onSave(output: Output): Promise<void>;
}

interface RecordForm<Values extends FieldValues, Output> {
  form: UseFormReturn<Values, unknown, Output>;
  /** Validates, saves and leaves. A failed save shows a message and keeps the input. */
  submitForm(): void;
  /** Asks for confirmation, then deletes and leaves. */
  deleteAndLeave(options: DeleteOptions): void;
}

interface DeleteOptions {
  title: string;
  body: string;
  deleteRecord(): Promise<void>;
  navigate?: () => void;
}

/** The behaviour that the short editors share: validation, saving, deleting and the leave guard. */
export function useRecordForm<Values extends FieldValues, Output>({
  schema,
  defaultValues,
  onSave,
}: RecordFormOptions<Values, Output>): RecordForm<Values, Output> {
  const form = useForm<Values, unknown, Output>({
    defaultValues,
    resolver: valibotResolver(schema),
  });
  const { leaveScreen } = useLeaveGuard(form.formState.isDirty);
  const { runTask } = useTaskRunner();
  const requestConfirmation = useConfirmation();

  const saveAndLeave = form.handleSubmit(async (output) => {
    await onSave(output);
    leaveScreen();
  });

  return {
    form,
    submitForm: () => runTask('save', saveAndLeave),
    deleteAndLeave: ({ title, body, deleteRecord, navigate }) =>
      runTask('save', async () => {
        if (!(await requestConfirmation({ title, body }))) return;
        await deleteRecord();
        leaveScreen(navigate);
      }),
  };
}
