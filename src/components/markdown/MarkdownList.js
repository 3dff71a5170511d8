import { TNodeRenderer } from '@native-html/render';
import { StyleSheet, View } from 'react-native';

import { spacing } from '../../theme';
import AppText from '../AppText';

const formatMarker = ({ tagName, attributes }, index) =>
  tagName === 'ol' ? `${Number(attributes.start ?? 1) + index}.` : '•';

/** Replaces the library's list, whose fixed-width markers clip at large text sizes. */
const MarkdownList = ({ tnode }) => (
  <View role="list" style={styles.list}>
    {tnode.children.map((item, index) => (
      <View key={index} role="listitem" style={styles.item}>
        <AppText tabular color="textSecondary">
          {formatMarker(tnode, index)}
        </AppText>
        <View style={styles.content}>
          <TNodeRenderer
            tnode={item}
            renderIndex={index}
            renderLength={tnode.children.length}
          />
        </View>
      </View>
    ))}
  </View>
);

export default MarkdownList;

const styles = StyleSheet.create({
  list: { gap: 6 },
  item: { flexDirection: 'row', gap: spacing.sm },
  content: { flex: 1 },
});
