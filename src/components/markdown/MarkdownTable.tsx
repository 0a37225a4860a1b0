import { type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { type ASTNode } from 'react-native-markdown-display';

import { spacing } from '@/theme/spacing';

import { Card } from '../Card';
import { DataTable } from '../DataTable';
import { findNodes, getNodeText, isEntirelyBold } from './markdownNodes';

/** Draws a Markdown table in a card. A row with a bold cell is drawn as a total. */
export function MarkdownTable({ node }: { node: ASTNode }): ReactElement {
  const [headerCells = [], ...bodyRows] = findNodes(node, 'tr').map((row) => row.children);
  return (
    <Card style={styles.card}>
      <DataTable
        header={headerCells.map(getNodeText)}
        rows={bodyRows.map((cells) => ({
          cells: cells.map(getNodeText),
          isEmphasized: cells.some(isEntirelyBold),
        }))}
        isRightAligned={(columnIndex) =>
          headerCells[columnIndex]?.attributes.style === 'text-align:right'
        }
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { paddingVertical: spacing.sm },
});
