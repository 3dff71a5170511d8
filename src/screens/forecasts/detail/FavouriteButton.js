import { useTranslation } from 'react-i18next';

import IconButton from '../../../components/IconButton';
import { useCommodities } from '../../../hooks/useCommodities';
import { useFavourites } from '../../../hooks/usePreference';
import { MIN_COUNT_FOR_ORDERING } from '../list/listSections';

const FavouriteButton = ({ commodityCode }) => {
  const { t } = useTranslation('forecasts');
  const { favouriteCodes, toggleFavourite } = useFavourites();
  const commodityCount = useCommodities().length;
  const isFavourite = favouriteCodes.includes(commodityCode);

  if (!isFavourite && commodityCount < MIN_COUNT_FOR_ORDERING) {
    return null;
  }
  return (
    <IconButton
      icon={isFavourite ? 'star' : 'star-outline'}
      color={isFavourite ? 'logo' : undefined}
      label={t(isFavourite ? 'detail.removeFavourite' : 'detail.addFavourite')}
      onPress={() => toggleFavourite(commodityCode)}
    />
  );
};

export default FavouriteButton;
