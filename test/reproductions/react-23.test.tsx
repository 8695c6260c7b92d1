import { renderHook } from '@testing-library/react';

import { loadModule, type Revision } from './load-module';

type Message = { text: string };
type Exports = { useMessages: (roomId: string) => Message[] };

function switchRoom(revision: Revision, firstRoomId: string, secondRoomId: string) {
  const subscribedRoomIds = new Set<string>();

  function subscribe(roomId: string, onMessages: (messages: Message[]) => void) {
    subscribedRoomIds.add(roomId);
    onMessages([{ text: `Welcome to ${roomId}` }]);
    return () => subscribedRoomIds.delete(roomId);
  }

  const { useMessages } = loadModule<Exports>('react-23', revision, 'src/chat/hooks', {
    'src/chat/socket': { subscribe },
  });
  const { result, rerender } = renderHook(useMessages, { initialProps: firstRoomId });
  rerender(secondRoomId);
  return { subscribedRoomIds: [...subscribedRoomIds], messages: result.current };
}

describe('head', () => {
  it('stays subscribed to the first room after roomId changes', () => {
    expect(switchRoom('head', 'general', 'design')).toEqual({
      subscribedRoomIds: ['general'],
      messages: [{ text: 'Welcome to general' }],
    });
  });
});

describe('fixed', () => {
  it('moves the subscription to the second room after roomId changes', () => {
    expect(switchRoom('fixed', 'general', 'design')).toEqual({
      subscribedRoomIds: ['design'],
      messages: [{ text: 'Welcome to design' }],
    });
  });
});
