import { Text } from 'react-native';
import Markdown, { MarkdownIt, type RenderRules } from 'react-native-markdown-display';

import { useAppearance } from '@/contexts/appearance';
import { useLinkOpener } from '@/hooks/useLinkOpener';
import { FONT_FAMILY, type Palette } from '@/theme/tokens';

/** The editor has none of these formats. Without `image`, a post cannot load a remote address. */
const parser = MarkdownIt().disable(['image', 'code', 'fence', 'backticks', 'table', 'hr']);

function createStyles(colors: Palette) {
  const heading = { fontWeight: '700', marginTop: 10, marginBottom: 2 } as const;
  const listMarker = { marginLeft: 4, marginRight: 8, color: colors.secondary };

  return {
    body: { color: colors.primary, fontFamily: FONT_FAMILY, fontSize: 15, lineHeight: 23 },
    paragraph: { marginTop: 4, marginBottom: 4 },
    heading2: { ...heading, fontSize: 18, lineHeight: 25 },
    heading3: { ...heading, fontSize: 16 },
    bullet_list_icon: listMarker,
    ordered_list_icon: listMarker,
    blockquote: {
      backgroundColor: 'transparent',
      borderColor: colors.highlight,
      borderLeftWidth: 3,
      color: colors.secondary,
      marginLeft: 0,
      marginVertical: 6,
      paddingHorizontal: 12,
    },
    link: { color: colors.accent },
  };
}

/** Renders a post's `bodyMarkdown`. Only web, mail and phone links open. */
export function PostMarkdown({ markdown }: { markdown: string }) {
  const { colors } = useAppearance();
  const openLink = useLinkOpener();

  const rules: RenderRules = {
    link: (node, children, _parents, styles: ReturnType<typeof createStyles>) => (
      <Text
        key={node.key}
        role="link"
        style={styles.link}
        onPress={() => openLink(node.attributes.href)}
      >
        {children}
      </Text>
    ),
  };

  return (
    <Markdown markdownit={parser} rules={rules} style={createStyles(colors)}>
      {markdown}
    </Markdown>
  );
}
