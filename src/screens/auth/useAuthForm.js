import { useFormik } from 'formik';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';
import * as z from 'zod';

import { MIN_PASSWORD_LENGTH } from './schemas';

const validateValues = (schema, values) => {
  const { error } = schema.safeParse(values);
  return error ? z.flattenError(error).fieldErrors : {};
};

/**
 * A Formik form validated by a zod `schema`. `onSubmit` receives the parsed
 * values. If it rejects, the error is `submitError` until the next edit.
 */
export const useAuthForm = ({ schema, initialValues, onSubmit }) => {
  const { t } = useTranslation('auth');
  const formik = useFormik({
    initialValues,
    enableReinitialize: true,
    validate: values => validateValues(schema, values),
    onSubmit: async (values, { setStatus }) => {
      setStatus(undefined);
      try {
        await onSubmit(schema.parse(values));
      } catch (error) {
        setStatus(error);
      }
    },
  });

  /** `serverMessage` is the server's reason for rejecting the field's value. */
  const getFieldProps = (name, serverMessage) => {
    const errorKey = formik.touched[name]
      ? formik.errors[name]?.[0]
      : undefined;
    return {
      value: formik.values[name],
      error: errorKey
        ? t(`validation.${errorKey}`, { count: MIN_PASSWORD_LENGTH })
        : serverMessage,
      onChangeText: text => {
        formik.setStatus(undefined);
        formik.setFieldValue(name, text);
      },
    };
  };

  const submitForm = () => {
    if (!formik.isSubmitting) {
      // The keyboard could cover an error message.
      Keyboard.dismiss();
      formik.submitForm();
    }
  };

  return {
    values: formik.values,
    isSubmitting: formik.isSubmitting,
    submitError: formik.status,
    getFieldProps,
    setFieldTouched: formik.setFieldTouched,
    submitForm,
  };
};
