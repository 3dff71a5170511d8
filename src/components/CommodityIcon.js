import { getCommodityIconName } from './commodityIcons';
import IconTile from './IconTile';

const CommodityIcon = ({ commodity, ...tileProps }) => (
  <IconTile icon={getCommodityIconName(commodity)} {...tileProps} />
);

export default CommodityIcon;
