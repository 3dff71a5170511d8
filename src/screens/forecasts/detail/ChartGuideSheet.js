import { useTranslation } from 'react-i18next';

import BottomSheet from '../../../components/BottomSheet';
import IconTile from '../../../components/IconTile';
import TopicRow from '../../../components/TopicRow';
import FanIllustration from './FanIllustration';

const TOPICS = [
  { id: 'history' },
  { id: 'median' },
  { id: 'innerBand' },
  { id: 'outerBand' },
  { id: 'drivers', icon: 'swap-horizontal' },
  { id: 'budget', icon: 'target' },
  { id: 'crosshair', icon: 'gesture-swipe-horizontal' },
];
const TILE_SIZE = 52;

const ChartGuideSheet = sheetProps => {
  const { t } = useTranslation('forecasts');
  return (
    <BottomSheet title={t('guide.title')} {...sheetProps}>
      {TOPICS.map(({ id, icon }) => (
        <TopicRow
          key={id}
          title={t(`guide.${id}.title`)}
          text={t(`guide.${id}.text`)}
        >
          <IconTile icon={icon} size={TILE_SIZE}>
            <FanIllustration emphasizedPart={id} />
          </IconTile>
        </TopicRow>
      ))}
    </BottomSheet>
  );
};

export default ChartGuideSheet;
