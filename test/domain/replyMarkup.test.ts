import { parseReply } from '@/domain/replyMarkup';

it('splits a line into regular and bold spans', () => {
  expect(parseReply('**Kota stone** stays cool')[0].spans).toEqual([
    { text: 'Kota stone', isBold: true },
    { text: ' stays cool', isBold: false },
  ]);
});

it('marks bullet lines and drops blank ones', () => {
  const blocks = parseReply('Try:\n\n- lime\n * clay\n**Note**');

  expect(blocks.map(({ isBullet, spans }) => [isBullet, spans[0].text])).toEqual([
    [false, 'Try:'],
    [true, 'lime'],
    [true, 'clay'],
    [false, 'Note'],
  ]);
});

it.each(['<b>Hall</b>', '[shop](https://example.test)', '# Floors', '3 ** 4', '-5 °C'])(
  'keeps %s as literal text',
  (text) => {
    expect(parseReply(text)).toEqual([{ isBullet: false, spans: [{ text, isBold: false }] }]);
  },
);
