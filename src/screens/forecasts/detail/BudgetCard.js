import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import Button from '../../../components/Button';
import Card from '../../../components/Card';
import FieldError from '../../../components/FieldError';
import IconButton from '../../../components/IconButton';
import Notice from '../../../components/Notice';
import TextField from '../../../components/TextField';
import { formatPrice, formatPriceUnit } from '../../../format';
import { fonts, sizes, spacing } from '../../../theme';
import Columns from '../Columns';
import {
  BREAKPOINTS,
  useIsNarrowerThan,
} from '../../../hooks/useIsNarrowerThan';
import BudgetChance from './BudgetChance';
import CardQueryView from './CardQueryView';
import { useBudgetForm } from './useBudgetForm';

const MAX_INPUT_LENGTH = 16;
/** If the price and its unit exceed this length, the unit goes below the field. */
const FIELD_CHARACTER_COUNTS = { regular: 16, narrow: 12 };

const getPlaceholderKey = (budget, isDirty) => {
  if (isDirty) {
    return 'budget.unsaved';
  }
  return budget ? 'budget.outdated' : 'budget.prompt';
};

const BudgetCard = ({
  query,
  budget,
  commodity,
  forecast,
  horizonWeeks,
  onLayout,
  onFocus,
}) => {
  const { t } = useTranslation('forecasts');
  const unit = formatPriceUnit(commodity);
  const isNarrow = useIsNarrowerThan(BREAKPOINTS.regularPhone);
  const [isFocused, setIsFocused] = useState(false);
  const { form, changePrice, cancelEditing, removeBudget, isRemoving } =
    useBudgetForm({
      budget,
      commodity,
      lastPrice: forecast.lastPrice,
    });

  const priceLength = Math.max(
    form.values.price.length,
    formatPrice(forecast.lastPrice, commodity.priceDecimals).length,
  );
  const fitsUnit =
    priceLength + unit.length <=
    FIELD_CHARACTER_COUNTS[isNarrow ? 'narrow' : 'regular'];

  // A probability holds only for the saved price and the forecast that it was computed from.
  const probability =
    !form.dirty && budget?.forecastId === forecast.id
      ? budget.probabilities.find(item => item.horizonWeeks === horizonWeeks)
      : undefined;

  const handleFocus = () => {
    setIsFocused(true);
    onFocus();
  };

  const removeButton = budget && (
    <IconButton
      variant="plain"
      icon="trash-can-outline"
      label={t('budget.remove')}
      isLoading={isRemoving}
      onPress={removeBudget}
      style={styles.removeButton}
    />
  );

  return (
    <Card title={t('budget.title')} trailing={removeButton} onLayout={onLayout}>
      <CardQueryView query={query} skeletonHeight={sizes.control}>
        {() => (
          <View style={styles.body}>
            <Columns>
              <TextField
                aria-label={t('budget.field', { unit })}
                placeholder={t('budget.placeholder')}
                {...(fitsUnit ? { suffix: unit } : { hint: unit })}
                inputMode="decimal"
                enterKeyHint="done"
                maxLength={MAX_INPUT_LENGTH}
                value={form.values.price}
                isInvalid={Boolean(form.errors.price)}
                onChangeText={changePrice}
                onFocus={handleFocus}
                onBlur={() => setIsFocused(false)}
                onSubmitEditing={form.dirty ? form.submitForm : undefined}
                inputStyle={styles.input}
              />
              <BudgetChance
                probability={probability}
                placeholder={t(getPlaceholderKey(budget, form.dirty))}
              />
            </Columns>
            <FieldError message={form.errors.price ?? form.status} />
            {probability && probability.qualifier !== 'about' && (
              <Notice
                tone={probability.qualifier === 'over' ? 'warning' : 'info'}
                message={t(`budget.outsideBands.${probability.qualifier}`)}
              />
            )}
            {(isFocused || form.dirty) && (
              <Columns>
                <Button
                  variant="secondary"
                  label={t('common:actions.cancel')}
                  disabled={form.isSubmitting}
                  onPress={cancelEditing}
                />
                <Button
                  label={t('common:actions.save')}
                  disabled={!form.dirty}
                  isLoading={form.isSubmitting}
                  onPress={form.submitForm}
                />
              </Columns>
            )}
          </View>
        )}
      </CardQueryView>
    </Card>
  );
};

export default BudgetCard;

const styles = StyleSheet.create({
  body: { gap: spacing.md, marginTop: 2 },
  input: {
    fontFamily: fonts.semiBold,
    paddingLeft: spacing.md,
    paddingRight: 2,
  },
  removeButton: { margin: -11 },
});
