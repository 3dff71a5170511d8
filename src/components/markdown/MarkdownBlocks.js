import { StyleSheet } from 'react-native';

/** Renders an element with a gap between its blocks, and none around them. */
const MarkdownBlocks = ({ TDefaultRenderer, style, ...rendererProps }) => (
  <TDefaultRenderer {...rendererProps} style={[style, styles.blocks]} />
);

export default MarkdownBlocks;

const styles = StyleSheet.create({
  blocks: { gap: 10 },
});
