import { EventEmitter } from 'eventemitter3';
import { useEffect, useState } from 'react';
import { View } from 'react-native';

class FakeVideoPlayer {
  status = 'readyToPlay';
  playing = false;
  private readonly events = new EventEmitter();

  constructor(readonly source: string) {}

  play(): void {
    this.playing = true;
  }

  addListener(eventName: string, listener: (event: object) => void) {
    this.events.on(eventName, listener);
    return { remove: () => this.events.off(eventName, listener) };
  }

  emitError(): void {
    this.status = 'error';
    this.events.emit('statusChange', { status: this.status });
  }
}

/** The players that have not been released, by source. */
export const activePlayers = new Map<string, FakeVideoPlayer>();

/** Stands in for expo-video, which jest-expo does not mock. */
export function useVideoPlayer(source: string): FakeVideoPlayer {
  const [player] = useState(() => new FakeVideoPlayer(source));
  useEffect(() => {
    activePlayers.set(player.source, player);
    return () => {
      activePlayers.delete(player.source);
    };
  }, [player]);
  return player;
}

export const VideoView = View;
