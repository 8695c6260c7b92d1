import { screen } from '@testing-library/react-native';

import { removeBackticks } from '@/domain/format';
import type { Tone } from '@/domain/taxonomy';

import { pressButton } from './interactions';
import { content } from './real-content';

export function getVisibleItem() {
  return content.wordingItems.find((item) => screen.queryByText(removeBackticks(item.issueText)))!;
}

export function getCommentText(tone: Tone) {
  return removeBackticks(getVisibleItem().options.find((option) => option.tone === tone)!.text);
}

export async function chooseComment(tone: Tone) {
  await pressButton(getCommentText(tone));
}
