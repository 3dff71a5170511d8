import { useFormik } from 'formik';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';

import { zBudgetInput } from '../../../api/generated/schemas';
import {
  formatExactPrice,
  formatPrice,
  formatPriceUnit,
  parseDecimal,
} from '../../../format';
import { useConfirm } from '../../../hooks/useConfirm';
import { useErrorMessage } from '../../../hooks/useErrorMessage';
import {
  useDeleteBudgetMutation,
  useSaveBudgetMutation,
} from '../../../store/endpoints/budgets';

const OUTLIER_FACTOR = 2;

/** Returns 'high' or 'low' for a `price` that is probably a typing or unit error. */
const getOutlierKind = (price, lastPrice) => {
  if (price > lastPrice * OUTLIER_FACTOR) {
    return 'high';
  }
  return price < lastPrice / OUTLIER_FACTOR ? 'low' : null;
};

/** The form of a budget price. `form.status` holds the message of a failed request. */
export const useBudgetForm = ({ budget, commodity, lastPrice }) => {
  const { t } = useTranslation('forecasts');
  const requestConfirmation = useConfirm();
  const getErrorMessage = useErrorMessage();
  const [saveBudget] = useSaveBudgetMutation();
  const [deleteBudget, { isLoading: isRemoving }] = useDeleteBudgetMutation();
  const formatBudget = price =>
    formatExactPrice(price, commodity.priceDecimals);
  const lastPriceText = formatPrice(lastPrice, commodity.priceDecimals);

  const confirmPrice = async price => {
    const outlierKind = getOutlierKind(price, lastPrice);
    return (
      !outlierKind ||
      requestConfirmation({
        icon: 'alert-outline',
        title: t('budget.outlier.title', {
          price: formatBudget(price),
          unit: formatPriceUnit(commodity),
        }),
        message: t(`budget.outlier.${outlierKind}`, {
          lastPrice: lastPriceText,
          unit: formatPriceUnit(commodity),
        }),
        confirmLabel: t('budget.outlier.confirm'),
      })
    );
  };

  const form = useFormik({
    initialValues: { price: budget ? formatBudget(budget.price) : '' },
    enableReinitialize: true,
    validateOnChange: false,
    validate: values => {
      const { error } = zBudgetInput.safeParse({
        price: parseDecimal(values.price),
      });
      const messageKey =
        error?.issues[0].code === 'too_big'
          ? 'budget.tooHigh'
          : 'budget.invalid';
      return error ? { price: t(messageKey, { example: lastPriceText }) } : {};
    },
    onSubmit: async (values, { resetForm, setStatus }) => {
      const price = parseDecimal(values.price);
      setStatus(undefined);
      if (!(await confirmPrice(price))) {
        return;
      }
      const { error } = await saveBudget({
        commodityCode: commodity.code,
        price,
      });
      if (error) {
        setStatus(t('budget.saveFailed', { reason: getErrorMessage(error) }));
      } else {
        resetForm({ values: { price: formatBudget(price) } });
        Keyboard.dismiss();
      }
    },
  });

  const changePrice = text => {
    form.setErrors({});
    form.setFieldValue('price', text);
  };

  const cancelEditing = () => {
    form.resetForm();
    Keyboard.dismiss();
  };

  const removeBudget = async () => {
    const isConfirmed = await requestConfirmation({
      icon: 'trash-can-outline',
      title: t('budget.removal.title'),
      message: t('budget.removal.message'),
      confirmLabel: t('budget.removal.confirm'),
      isDestructive: true,
    });
    if (isConfirmed) {
      const { error } = await deleteBudget(commodity.code);
      form.setStatus(
        error && t('budget.removalFailed', { reason: getErrorMessage(error) }),
      );
    }
  };

  return { form, changePrice, cancelEditing, removeBudget, isRemoving };
};
