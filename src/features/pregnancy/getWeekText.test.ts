import { getWeekText } from './getWeekText';

test('the 42 weeks have 126 different texts', () => {
  const messages = Array.from({ length: 42 }, (_, index) => Object.values(getWeekText(index + 1))).flat();

  expect(new Set(messages.map(({ id }) => id)).size).toBe(126);
});
