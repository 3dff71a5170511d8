import { StyleSheet, View } from 'react-native';

/** A small sample of a styled line or band. */
const SeriesSwatch = ({ series }) => {
  const fill = { backgroundColor: series.color };
  if (series.isBand) {
    return (
      <View style={[styles.band, fill, { opacity: series.stackedOpacity }]} />
    );
  }
  if (series.isDashed) {
    return (
      <View style={styles.dashes}>
        <View style={[styles.dash, fill]} />
        <View style={[styles.dash, fill]} />
      </View>
    );
  }
  return <View style={[series.isScatter ? styles.dot : styles.line, fill]} />;
};

export default SeriesSwatch;

const styles = StyleSheet.create({
  band: { width: 12, height: 10, borderRadius: 3 },
  line: { width: 12, height: 3, borderRadius: 2 },
  dot: { width: 6, height: 6, borderRadius: 3 },
  dashes: { flexDirection: 'row', gap: 2 },
  dash: { width: 5, height: 2, borderRadius: 1 },
});
