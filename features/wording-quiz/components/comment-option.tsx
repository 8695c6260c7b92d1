import type { ReactNode } from 'react';
import { Pressable } from 'react-native';

import { Card } from '@/components/ui/card';
import { IconText } from '@/components/ui/icon-text';
import { removeBackticks } from '@/domain/format';

interface CommentOptionProps {
  text: string;
  onPress: () => void;
}

export function CommentOption({ text, onPress }: CommentOptionProps): ReactNode {
  return (
    <Pressable role="button" aria-label={removeBackticks(text)} onPress={onPress}>
      {({ pressed }) => (
        <Card isPressed={pressed}>
          <IconText label={text} icon="comment" tint="neutral" />
        </Card>
      )}
    </Pressable>
  );
}
