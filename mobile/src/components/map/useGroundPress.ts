import { useMemo, useRef } from 'react';
import { Platform } from 'react-native';

/** A tap is reported once it has proved not to be a double tap. */
const TAP_REPORTED_MS = 1000;

interface GroundPress {
  noteTouch: () => void;
  notePinPress: () => void;
  /** Whether the press that the map reports now came from a finger. */
  isReal: () => boolean;
}

/** On iOS the library also reports a press when the pin last tapped is removed or restacked. */
export function useGroundPress(): GroundPress {
  const touchedAt = useRef(0);
  return useMemo(
    () => ({
      noteTouch: () => void (touchedAt.current = Date.now()),
      notePinPress: () => void (touchedAt.current = 0),
      isReal: () => Platform.OS !== 'ios' || Date.now() - touchedAt.current < TAP_REPORTED_MS,
    }),
    [],
  );
}
