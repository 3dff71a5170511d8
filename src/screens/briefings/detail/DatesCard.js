import { Fragment, memo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import AppText from '../../../components/AppText';
import Card from '../../../components/Card';
import KeyDateRow from '../../../components/content/KeyDateRow';
import Divider from '../../../components/Divider';
import { spacing } from '../../../theme';
import TruncatedList from './TruncatedList';

const MAX_DATE_COUNT = 8;

const renderKeyDate = (keyDate, index) => (
  <Fragment key={`${keyDate.date} ${keyDate.label}`}>
    {index > 0 && <Divider />}
    <KeyDateRow keyDate={keyDate} />
  </Fragment>
);

const DatesCard = ({ keyDates }) => {
  const { t } = useTranslation('briefings');
  const hasDates = keyDates.length > 0;
  return (
    <Card title={t('parts.dates')} style={hasDates && styles.cardWithRows}>
      {hasDates ? (
        <TruncatedList
          items={keyDates}
          maxCount={MAX_DATE_COUNT}
          renderItem={renderKeyDate}
        />
      ) : (
        <AppText color="textSecondary">{t('detail.noDates')}</AppText>
      )}
    </Card>
  );
};

export default memo(DatesCard);

const styles = StyleSheet.create({
  cardWithRows: { paddingBottom: spacing.xs },
});
