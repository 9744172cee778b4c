import { useEffect } from "react";
import {
  useForm,
  useWatch,
  type Control,
  type DefaultValues,
  type FieldErrors,
  type FieldValues,
  type Path,
  type UseFormReturn,
} from "react-hook-form";

/** Returns a form that validates with `findErrors`: a field on blur, and every field on submit. */
export function useValidatedForm<Values extends FieldValues>(
  defaultValues: Values,
  findErrors: (values: Values) => Partial<Record<keyof Values, string>>,
): UseFormReturn<Values> {
  const form = useForm<Values>({
    defaultValues: defaultValues as DefaultValues<Values>,
    mode: "onBlur",
    // FormScrollView scrolls to the first error, which also works for fields that take no focus.
    shouldFocusError: false,
    resolver: (values) => {
      const entries = Object.entries(findErrors(values)).filter(([, message]) => message !== undefined);
      if (entries.length === 0) return { values, errors: {} };
      const errors = Object.fromEntries(entries.map(([field, message]) => [field, { type: "validate", message }]));
      return { values: {}, errors: errors as FieldErrors<Values> };
    },
  });

  // Rules span fields, so a change to one field can correct the error shown on another.
  useEffect(
    () =>
      form.subscribe({
        formState: { values: true },
        callback: ({ errors }) => {
          const invalidFields = Object.keys(errors ?? {}) as Path<Values>[];
          if (invalidFields.length > 0) form.trigger(invalidFields);
        },
      }),
    [form],
  );

  return form;
}

/** Returns all values of a form, and renders the caller whenever one changes. */
export function useFormValues<Values extends FieldValues>(control: Control<Values>): Values {
  // Every form here has a default for every field, so no value is missing.
  return useWatch({ control }) as Values;
}
