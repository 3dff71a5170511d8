import { useFormik } from 'formik';
import { useEffect } from 'react';
import { Keyboard } from 'react-native';

import { parseDecimal } from '../../format';

const parseText = text => (text.trim() ? parseDecimal(text) : undefined);

/**
 * The form of one number that is submitted on Done or blur. Empty text is
 * `undefined`. `onChange` receives only values that `schema` accepts.
 *
 * @param {object} options
 * @param {number} options.maxMagnitude Above it the error shows during typing, since no further digit can correct it.
 */
export const useNumberField = ({
  value,
  schema,
  maxMagnitude,
  errorMessage,
  formatValue,
  onChange,
}) => {
  const isValidText = text => schema.safeParse(parseText(text)).success;

  const form = useFormik({
    initialValues: { text: formatValue(value) },
    enableReinitialize: true,
    validate: ({ text }) => (isValidText(text) ? {} : { text: errorMessage }),
    onSubmit: ({ text }) => submitValue(parseText(text)),
  });
  const { dirty, submitForm } = form;
  const { text } = form.values;
  const typedValue = parseText(text);

  const submitValue = nextValue => {
    form.resetForm({ values: { text: formatValue(nextValue) } });
    onChange(nextValue);
  };

  const changeText = nextText => {
    form.setTouched({}, false);
    form.setFieldValue('text', nextText);
  };

  // Android's Back button hides the keyboard without a blur event.
  useEffect(() => {
    if (!dirty) {
      return undefined;
    }
    const subscription = Keyboard.addListener('keyboardDidHide', submitForm);
    return () => subscription.remove();
  }, [dirty, submitForm]);

  const showsError = form.touched.text || Math.abs(typedValue) > maxMagnitude;

  return {
    error: showsError ? form.errors.text : undefined,
    hasPendingText: dirty && typedValue !== value,
    submitValue,
    /** Submits `nextText` if it is valid, and otherwise leaves it to be completed. */
    replaceText: nextText =>
      isValidText(nextText)
        ? submitValue(parseText(nextText))
        : changeText(nextText),
    inputProps: {
      value: text,
      inputMode: 'decimal',
      // On iOS this adds a Done button above the number pad.
      enterKeyHint: 'done',
      selectTextOnFocus: true,
      onChangeText: changeText,
      onSubmitEditing: submitForm,
      onBlur: submitForm,
    },
  };
};
