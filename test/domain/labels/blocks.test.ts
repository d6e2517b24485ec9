import { getExcerpt, type LabelBlock } from '@/domain/labels/blocks';

const SENTENCE = 'Take one tablet with water. ';
const createParagraph = (sentenceCount: number): LabelBlock => ({
  type: 'paragraph',
  text: SENTENCE.repeat(sentenceCount).trim(),
});

test('a section that is only a little too long is shown whole', () => {
  const blocks = [createParagraph(4), createParagraph(2)];
  expect(getExcerpt(blocks, 100)).toEqual({ blocks, isComplete: true });
});

test('a long paragraph is cut after a sentence', () => {
  expect(getExcerpt([createParagraph(100)], 40)).toEqual({
    blocks: [{ type: 'paragraph', text: `${SENTENCE}${SENTENCE}…` }],
    isComplete: false,
  });
});

test('an excerpt does not end on a subheading', () => {
  const subheading: LabelBlock = { type: 'subheading', text: 'Do not use' };
  const blocks = [subheading, createParagraph(1), createParagraph(50)];
  expect(getExcerpt(blocks, 5).blocks).toEqual(blocks.slice(0, 2));
});

test('a table is never split', () => {
  const rows = Array.from({ length: 50 }, () => ['24 to 35 lb', '5 mL']);
  const table: LabelBlock = { type: 'table', rows, headerRowCount: 0 };
  expect(getExcerpt([table, createParagraph(50)], 40).blocks).toEqual([table]);
});
