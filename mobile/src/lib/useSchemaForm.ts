import { useFormik, type FormikErrors } from 'formik';
import { useState } from 'react';
import type * as z from 'zod';

interface TextFieldBinding {
  value: string;
  error: string | undefined;
  onChangeText: (text: string) => void;
}

export interface SchemaForm<Name extends string> {
  /** Spread onto a `Field`. Its error shows from the first submit on. */
  field: (name: Name) => TextFieldBinding;
  submit: () => void;
  submitting: boolean;
  /** What `onSubmit` last rejected with, until something is typed. */
  failure: unknown;
  /** Keeps what was typed. */
  clearErrors: () => void;
}

/** A Formik form of text fields, checked by the same schema as the server uses. */
export function useSchemaForm<Name extends string, Output>(
  schema: z.ZodType<Output>,
  initialValues: Record<Name, string>,
  onSubmit: (values: Output) => Promise<void>,
): SchemaForm<Name> {
  const [failure, setFailure] = useState<unknown>(null);
  const formik = useFormik<Record<string, string>>({
    initialValues,
    validate(values) {
      const errors: FormikErrors<Record<string, string>> = {};
      for (const { path, message } of schema.safeParse(values).error?.issues ?? []) {
        errors[String(path[0])] ??= message;
      }
      return errors;
    },
    async onSubmit(values) {
      setFailure(null);
      await onSubmit(schema.parse(values)).catch(setFailure);
    },
  });
  return {
    field: name => ({
      value: formik.values[name] ?? '',
      error: formik.submitCount > 0 ? formik.errors[name] : undefined,
      onChangeText(text) {
        setFailure(null);
        formik.setFieldValue(name, text);
      },
    }),
    submit() {
      if (!formik.isSubmitting) {
        formik.submitForm();
      }
    },
    submitting: formik.isSubmitting,
    failure,
    clearErrors() {
      setFailure(null);
      formik.resetForm({ values: formik.values });
    },
  };
}
