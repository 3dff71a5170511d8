import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { spacing } from '../../theme';
import AppText from '../AppText';
import BottomSheet from '../BottomSheet';
import Disclaimer from '../Disclaimer';
import IconTile from '../IconTile';

/** `topicIcons` maps the keys under `method` in `namespace` to their icons. */
const MethodSheet = ({ namespace, topicIcons, ...sheetProps }) => {
  const { t } = useTranslation(namespace);
  return (
    <BottomSheet title={t('tools:method')} {...sheetProps}>
      {Object.entries(topicIcons).map(([topic, icon]) => (
        <View key={topic} accessible style={styles.topic}>
          <IconTile icon={icon} />
          <View style={styles.texts}>
            <AppText variant="bodyStrong">{t(`method.${topic}.title`)}</AppText>
            <AppText variant="bodySmall" color="textSecondary">
              {t(`method.${topic}.text`)}
            </AppText>
          </View>
        </View>
      ))}
      <Disclaimer />
    </BottomSheet>
  );
};

export default MethodSheet;

const styles = StyleSheet.create({
  topic: { flexDirection: 'row', gap: spacing.md, paddingBottom: spacing.xs },
  texts: { flex: 1, gap: 2 },
});
