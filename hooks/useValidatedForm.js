import { toNestErrors } from "@hookform/resolvers";
import get from "lodash/get";
import isEmpty from "lodash/isEmpty";
import isEqual from "lodash/isEqual";
import mapValues from "lodash/mapValues";
import pick from "lodash/pick";
import pickBy from "lodash/pickBy";
import { createContext, useRef, useState } from "react";
import { useForm, useWatch } from "react-hook-form";

import { formatFieldError } from "../utils/errorText";
import { useAction } from "./useAction";
import { useFormDraft } from "./useFormDraft";

/** The enclosing form, for fields that need more than their value, such as saving the draft before the camera opens. */
export const FormContext = createContext(null);

function createResolver(validate) {
  return async (values, context, options) => {
    const errors = mapValues(await validate(values), (error, fieldPath) => ({
      type: error.code,
      message: formatFieldError(fieldPath, error),
    }));
    return isEmpty(errors) ? { values, errors: {} } : { values: {}, errors: toNestErrors(errors, options) };
  };
}

/**
 * The state of one form, for FormContent or FormSheet.
 * - `validate(values)` returns `{ [fieldPath]: { code, min?, max? } | { message } }`, as `validateRecord` does.
 * - `onSubmit(values)` saves. It returns false when it stopped to ask the user, so the form stays open and unsaved.
 * - `draftKey` keeps the typed values across a restart of the app.
 * - `draftContextFields` are kept with every draft even if unchanged, for an initial value that depends on the route.
 * - `isRepeatable` returns the form to `initialValues` after a save, for the next record.
 * - `formatError(error)` supplies messages for the caller's own error codes.
 * - `getSubmitErrors(error)` turns a failure of `onSubmit` into errors like those of `validate`, shown by their fields.
 */
export function useValidatedForm({
  initialValues,
  validate = () => ({}),
  onSubmit,
  draftKey,
  draftContextFields = [],
  isRepeatable = false,
  formatError,
  getSubmitErrors = () => ({}),
}) {
  const [defaultValues] = useState(initialValues);
  const [isDraftRestored, setIsDraftRestored] = useState(false);
  const isSubmitStartedRef = useRef(false);
  const hookForm = useForm({ defaultValues, resolver: createResolver(validate), shouldFocusError: false });
  const { errors, submitCount } = hookForm.formState;
  const values = useWatch({ control: hookForm.control });
  const changedValues = pickBy(values, (value, name) => !isEqual(value, defaultValues[name]));
  const isDirty = !isEmpty(changedValues);

  const draft = useFormDraft({
    draftKey,
    changedValues: isDirty ? { ...pick(values, draftContextFields), ...changedValues } : {},
    onRestore: (draftValues) => {
      hookForm.reset({ ...defaultValues, ...draftValues });
      setIsDraftRestored(true);
    },
  });

  async function submitValues(validValues) {
    let isSaved = false;
    isSubmitStartedRef.current = true;
    try {
      isSaved = (await onSubmit(validValues)) !== false;
    } catch (error) {
      const fieldErrors = Object.entries(getSubmitErrors(error));
      if (fieldErrors.length === 0) {
        throw error;
      }
      for (const [fieldPath, fieldError] of fieldErrors) {
        hookForm.setError(fieldPath, { type: fieldError.code, message: formatFieldError(fieldPath, fieldError) });
      }
    } finally {
      // It stays true after a save, so taps that land while the form is closing write nothing.
      isSubmitStartedRef.current = isSaved;
    }
    if (isSaved) {
      await draft.removeDraft();
    }
  }

  async function submitForm() {
    if (isSubmitStartedRef.current) {
      return;
    }
    await hookForm.handleSubmit(submitValues)();
    if (isRepeatable && isSubmitStartedRef.current) {
      isSubmitStartedRef.current = false;
      await discardChanges();
    }
  }

  const submission = useAction(submitForm, { formatError });

  function setValue(fieldPath, value) {
    hookForm.setValue(fieldPath, value);
    if (submitCount > 0) {
      hookForm.trigger();
    }
  }

  async function discardChanges() {
    hookForm.reset(defaultValues);
    setIsDraftRestored(false);
    await draft.removeDraft();
  }

  const getError = (fieldPath) => get(errors, fieldPath)?.message;

  return {
    values,
    setValue,
    getError,
    getFieldProps: (fieldPath) => ({
      value: get(values, fieldPath),
      onChange: (value) => setValue(fieldPath, value),
      error: getError(fieldPath),
    }),
    submit: () => submission.run(),
    submitCount,
    submitError: submission.errorMessage,
    isSubmitting: submission.isRunning,
    isSubmitStarted: () => isSubmitStartedRef.current,
    isDirty,
    isLoading: draft.isLoading,
    draftKey,
    isDraftRestored,
    saveDraft: draft.saveDraft,
    discardChanges,
  };
}
