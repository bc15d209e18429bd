const BULLET_PATTERN = /^\s*[-*•]\s+/;
const BOLD_PATTERN = /\*\*(.+?)\*\*/;

export interface ReplyBlock {
  isBullet: boolean;
  spans: { text: string; isBold: boolean }[];
}

/** Parses bold and bullets, one block per non-empty line. Any other markup stays literal text. */
export function parseReply(reply: string): ReplyBlock[] {
  return reply
    .split('\n')
    .filter((line) => line.trim() !== '')
    .map((line) => ({
      isBullet: BULLET_PATTERN.test(line),
      spans: line
        .replace(BULLET_PATTERN, '')
        .trim()
        // split returns the captured group at every odd index.
        .split(BOLD_PATTERN)
        .map((text, index) => ({ text, isBold: index % 2 === 1 }))
        .filter(({ text }) => text !== ''),
    }));
}
