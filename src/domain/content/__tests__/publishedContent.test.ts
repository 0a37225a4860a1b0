import { readBuiltContent } from '../../../../scripts/content/readBuiltContent';
import { decodeContent, encodeContent } from '../publishedContent';

const content = readBuiltContent();
const { version } = content.manifest;

it('decodes what it encodes', () => {
  expect(decodeContent(encodeContent(content), version)).toEqual(content);
});

describe('content made of four-byte characters', () => {
  const chunks = encodeContent({
    ...content,
    cards: [{ ...content.cards[0]!, back: '📈'.repeat(500_000) }],
  });

  it('has chunks of at most 800,000 bytes', () => {
    expect(Math.max(...chunks.map((chunk) => Buffer.byteLength(chunk)))).toBe(800_000);
  });

  it('has no character split between chunks', () => {
    expect(chunks.every((chunk) => Buffer.from(chunk).toString() === chunk)).toBe(true);
  });
});

it('rejects content whose manifest names another version', () => {
  expect(decodeContent(encodeContent(content), version + 1)).toBeNull();
});

it('rejects content that fails the schemas', () => {
  expect(decodeContent(encodeContent({ ...content, firms: [] }), version)).toBeNull();
});

it('rejects a lesson whose module is missing', () => {
  expect(
    decodeContent(encodeContent({ ...content, modules: content.modules.slice(1) }), version),
  ).toBeNull();
});
