import { zodResolver } from '@hookform/resolvers/zod';
import { useRef } from 'react';
import { useForm, type DefaultValues, type Path, type UseFormReturn } from 'react-hook-form';
import type { z } from 'zod';

import { ApiError, describeError } from '@/api/errors';
import type { ErrorCode } from '@/api/types';

const FIELDS_BY_ERROR_CODE: Partial<Record<ErrorCode, string>> = {
  email_taken: 'email',
  invalid_credentials: 'password',
  wrong_password: 'password',
  invalid_reset_code: 'code',
};

function findErrorField(error: unknown): string | number | undefined {
  if (!(error instanceof ApiError) || error.code === null) return undefined;
  return FIELDS_BY_ERROR_CODE[error.code] ?? error.invalidValues[0]?.location[1];
}

export interface AccountForm<Values extends Record<string, string>> {
  form: UseFormReturn<Values, unknown, Values>;
  /** Validates and sends the form. It does nothing while a request is in flight. */
  submit(): void;
  isSubmitting: boolean;
  /** A failure that belongs to no field. */
  formError: string | undefined;
}

/** A form that `send` submits to the server. A refusal appears beside the field that caused it. */
export function useAccountForm<Values extends Record<string, string>>(
  schema: z.ZodType<Values, Values>,
  defaultValues: Values,
  send: (values: Values) => Promise<void>,
): AccountForm<Values> {
  const form = useForm<Values, unknown, Values>({
    resolver: zodResolver(schema),
    defaultValues: defaultValues as DefaultValues<Values>,
  });
  const isInFlight = useRef(false);

  async function sendValues(values: Values): Promise<void> {
    try {
      await send(values);
    } catch (error) {
      const field = findErrorField(error);
      const name = field !== undefined && field in defaultValues ? (field as Path<Values>) : 'root';
      form.setError(name, { message: describeError(error) });
    }
  }

  function submit(): void {
    if (isInFlight.current) return;
    isInFlight.current = true;
    void form
      .handleSubmit(sendValues)()
      .finally(() => {
        isInFlight.current = false;
      });
  }

  const { isSubmitting, errors } = form.formState;
  return { form, submit, isSubmitting, formError: errors.root?.message };
}
