import { expect, test } from 'vitest';

import {
  appendOlderPage,
  mergeNewestPage,
  prependMessage,
  type MessageHistory,
} from '../../mobile/src/utils/message-history';

function buildHistory(ids: number[], nextCursor: string | null = null) {
  return { items: ids.map((id) => ({ id: String(id) })), nextCursor } as MessageHistory;
}

test('a newest page that overlaps the history keeps its older messages and cursor', () => {
  const merged = mergeNewestPage(buildHistory([5, 4, 3, 2], '2'), buildHistory([6, 5], '5'));
  expect(merged).toEqual(buildHistory([6, 5, 4, 3, 2], '2'));
});

test('a newest page that leaves a gap replaces the history', () => {
  const page = buildHistory([9, 8], '8');
  expect(mergeNewestPage(buildHistory([2, 1]), page)).toEqual(page);
});

test('an older page extends the history', () => {
  expect(appendOlderPage(buildHistory([4, 3], '3'), buildHistory([2, 1]), '3')).toEqual(
    buildHistory([4, 3, 2, 1]),
  );
});

test('an older page for a history that was replaced meanwhile is ignored', () => {
  const history = buildHistory([9, 8], '8');
  expect(appendOlderPage(history, buildHistory([2, 1]), '3')).toBe(history);
});

test('a sent message that a poll has already delivered is not added again', () => {
  const history = buildHistory([2, 1]);
  expect(prependMessage(history, history.items[0])).toBe(history);
});
