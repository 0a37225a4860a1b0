import { type ASTNode } from 'react-native-markdown-display';

/** Lists the descendants of `node` that have `type`, without looking inside a match. */
export function findNodes(node: ASTNode, type: string): ASTNode[] {
  return node.children.flatMap((child) => (child.type === type ? [child] : findNodes(child, type)));
}

export function getNodeText(node: ASTNode): string {
  return findNodes(node, 'text')
    .map((textNode) => textNode.content)
    .join('');
}

export function isEntirelyBold(node: ASTNode): boolean {
  const [boldNode] = findNodes(node, 'strong');
  return boldNode !== undefined && getNodeText(boldNode) === getNodeText(node);
}
