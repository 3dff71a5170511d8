import { useNavigation } from '@react-navigation/native';
import moment from 'moment';
import { useTranslation } from 'react-i18next';

import KeyDateRow from '../../../components/content/KeyDateRow';
import ListCard from '../../../components/ListCard';
import SectionLabel from '../../../components/SectionLabel';
import { useListKeyDatesQuery } from '../../../store/endpoints/briefings';

const MAX_DATE_COUNT = 3;

/** The next events of a commodity, and the general ones, which name no commodity. */
const UpcomingDates = ({ commodityCode }) => {
  const { t } = useTranslation('forecasts');
  const navigation = useNavigation();
  const { data } = useListKeyDatesQuery();
  const keyDates = (data?.items ?? [])
    .filter(
      ({ commodityCodes }) =>
        commodityCodes.length === 0 || commodityCodes.includes(commodityCode),
    )
    // The offline copy can hold dates that have passed.
    .filter(({ date }) => moment().isSameOrBefore(date, 'day'))
    .slice(0, MAX_DATE_COUNT);

  if (keyDates.length === 0) {
    return null;
  }
  return (
    <>
      <SectionLabel>{t('detail.upcomingDates')}</SectionLabel>
      <ListCard>
        {keyDates.map(keyDate => (
          <KeyDateRow
            key={`${keyDate.date} ${keyDate.label}`}
            keyDate={keyDate}
            showsCommodities={false}
            onPress={() =>
              navigation.navigate('BriefingDetail', {
                briefingId: keyDate.briefingId,
                part: 'dates',
                commodityCode,
              })
            }
          />
        ))}
      </ListCard>
    </>
  );
};

export default UpcomingDates;
