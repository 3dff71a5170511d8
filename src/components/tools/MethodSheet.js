import { useTranslation } from 'react-i18next';

import BottomSheet from '../BottomSheet';
import Disclaimer from '../Disclaimer';
import IconTile from '../IconTile';
import TopicRow from '../TopicRow';

/** `topicIcons` maps the keys under `method` in `namespace` to their icons. */
const MethodSheet = ({ namespace, topicIcons, ...sheetProps }) => {
  const { t } = useTranslation(namespace);
  return (
    <BottomSheet title={t('tools:method')} {...sheetProps}>
      {Object.entries(topicIcons).map(([topic, icon]) => (
        <TopicRow
          key={topic}
          title={t(`method.${topic}.title`)}
          text={t(`method.${topic}.text`)}
        >
          <IconTile icon={icon} />
        </TopicRow>
      ))}
      <Disclaimer />
    </BottomSheet>
  );
};

export default MethodSheet;
