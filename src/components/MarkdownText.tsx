import { Fragment, memo, type ReactElement } from 'react';
import { StyleSheet, Text } from 'react-native';
import MarkdownDisplay, {
  type ASTNode,
  MarkdownIt,
  type RenderFunction,
  type RenderRules,
} from 'react-native-markdown-display';

import { spacing } from '@/theme/spacing';
import { fonts, type TextVariant } from '@/theme/typography';

import { AppText } from './AppText';
import { Callout } from './Callout';
import { Divider } from './Divider';
import { Column, Row } from './Layout';
import { getNodeText, isEntirelyBold } from './markdown/markdownNodes';
import { MarkdownQuote } from './markdown/MarkdownQuote';
import { MarkdownTable } from './markdown/MarkdownTable';

// The typographer would turn (c) into ©. Content holds no links or images, which would need the network.
const parser = MarkdownIt({ typographer: false }).disable(['link', 'autolink', 'image']);

const HEADING_VARIANTS: Record<string, TextVariant> = { heading2: 'section', heading3: 'rowTitle' };

/** A blockquote whose first paragraph is entirely bold is a callout with that title. */
function getCalloutTitle({ type, children: [firstChild] }: ASTNode): string | null {
  return type === 'blockquote' && firstChild && isEntirelyBold(firstChild)
    ? getNodeText(firstChild)
    : null;
}

const renderChildren: RenderFunction = (node, children) => (
  <Fragment key={node.key}>{children}</Fragment>
);

const renderList: RenderFunction = (node, children) => (
  <Column key={node.key} gap="sm">
    {children}
  </Column>
);

function createRules(bodyVariant: TextVariant): RenderRules {
  return {
    body: (node, children) => (
      <Column key={node.key} gap="lg">
        {children}
      </Column>
    ),
    paragraph: renderChildren,
    heading2: renderChildren,
    heading3: renderChildren,
    textgroup(node, children, ancestors) {
      const headingVariant = HEADING_VARIANTS[ancestors[0]?.type ?? ''];
      return headingVariant ? (
        <AppText key={node.key} variant={headingVariant} role="heading" style={styles.heading}>
          {children}
        </AppText>
      ) : (
        <AppText key={node.key} variant={ancestors.some(getCalloutTitle) ? 'small' : bodyVariant}>
          {children}
        </AppText>
      );
    },
    text: (node) => node.content,
    softbreak: () => ' ',
    strong: (node, children) => (
      <Text key={node.key} style={styles.strong}>
        {children}
      </Text>
    ),
    bullet_list: renderList,
    ordered_list: renderList,
    list_item: (node, children, [list]) => (
      <Row key={node.key} gap="sm" align="flex-start">
        <AppText variant={bodyVariant} color="secondary" isTabular style={styles.marker}>
          {list?.type === 'ordered_list' ? `${node.index + 1}.` : '•'}
        </AppText>
        <Column gap="sm" isFlexible>
          {children}
        </Column>
      </Row>
    ),
    blockquote(node, children) {
      const title = getCalloutTitle(node);
      return title === null ? (
        <MarkdownQuote key={node.key}>{children}</MarkdownQuote>
      ) : (
        <Callout key={node.key} title={title}>
          {children.slice(1)}
        </Callout>
      );
    },
    table: (node) => <MarkdownTable key={node.key} node={node} />,
    hr: (node) => <Divider key={node.key} />,
  };
}

const RULES = { body: createRules('body'), small: createRules('small') };

interface MarkdownTextProps {
  /** Authored content only. Text that the candidate typed is always shown with `AppText`. */
  children: string;
  variant?: keyof typeof RULES;
}

export const MarkdownText = memo(function MarkdownText({
  children,
  variant = 'body',
}: MarkdownTextProps): ReactElement {
  return (
    <MarkdownDisplay markdownit={parser} rules={RULES[variant]}>
      {children}
    </MarkdownDisplay>
  );
});

const styles = StyleSheet.create({
  heading: { marginTop: spacing.md, marginBottom: -spacing.sm },
  strong: { fontFamily: fonts.semibold },
  marker: { flexShrink: 0 },
});
