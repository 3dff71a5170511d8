import { RenderHTML } from '@native-html/render';
import { useNavigation } from '@react-navigation/native';
import { memo, useMemo } from 'react';
import { useWindowDimensions } from 'react-native';

import { fonts, maxFontScales, useThemedStyles } from '../../theme';
import { convertMarkdown } from './convertMarkdown';
import { createTagStyles } from './htmlStyles';
import MarkdownBlocks from './MarkdownBlocks';
import MarkdownList from './MarkdownList';
import MarkdownTable from './MarkdownTable';

const RENDERERS = {
  body: MarkdownBlocks,
  blockquote: MarkdownBlocks,
  li: MarkdownBlocks,
  ol: MarkdownList,
  ul: MarkdownList,
  table: MarkdownTable,
};
const FONT_FAMILIES = Object.values(fonts);
const TEXT_PROPS = { maxFontSizeMultiplier: maxFontScales.content };

/** Renders the provider's markdown `text`. Links open in the in-app browser. */
const Markdown = ({ text }) => {
  const navigation = useNavigation();
  const { width } = useWindowDimensions();
  const tagStyles = useThemedStyles(createTagStyles);
  const source = useMemo(() => ({ html: convertMarkdown(text) }), [text]);
  const renderersProps = useMemo(
    () => ({
      a: { onPress: (_event, url) => navigation.navigate('Article', { url }) },
    }),
    [navigation],
  );

  if (!source.html) {
    return null;
  }
  return (
    <RenderHTML
      source={source}
      contentWidth={width}
      // They set `fontWeight`, which makes Android drop a custom font.
      enableUserAgentStyles={false}
      tagsStyles={tagStyles}
      systemFonts={FONT_FAMILIES}
      defaultTextProps={TEXT_PROPS}
      renderers={RENDERERS}
      renderersProps={renderersProps}
    />
  );
};

export default memo(Markdown);
