import { makeMutable } from 'react-native-reanimated';
import { haptics } from '../../../lib/haptics';
import { Observable } from '../../../lib/Observable';
import { autoScrollSpeed, findDrop, shiftOf, type Drop, type Frame, type Zone } from './dropTarget';
import type { BlockId, ListGeometry } from './ListGeometry';

const LONGEST_FRAME_MS = 50;

export interface Carried {
  stopId: string;
  /** Where the row was in the list's window when it was lifted. */
  top: number;
  height: number;
}

interface Session {
  frames: Map<BlockId, Frame>;
  source: Frame;
  offsetAtLift: number;
  offset: number;
  lastOffset: number;
  carried: Carried;
  drop: Drop;
}

/** One drag at a time: follows the finger, scrolls at the edges, and says which blocks make way. */
export class StopDrag extends Observable {
  /** The finger's distance from where it started. The gesture writes it on the UI thread. */
  readonly travel = makeMutable(0);
  /** Where the finger came down. A gesture's own translation leaves out its first move. */
  readonly touchedAt = makeMutable(0);
  onDrop: (stopId: string, drop: Drop) => void = () => undefined;
  private session: Session | null = null;
  private nextFrame = 0;
  private readonly moved = new Set<BlockId>();

  constructor(private readonly list: ListGeometry) {
    super();
  }

  readonly carried = (): Carried | null => this.session?.carried ?? null;

  readonly drop = (): Drop | null => this.session?.drop ?? null;

  /** The carried stop, while it is held over this zone and came from another. */
  arrivingIn(zone: Zone): string | undefined {
    const { source, drop } = this.session ?? {};
    return drop?.zone === zone && source?.zone !== zone ? source?.stopId : undefined;
  }

  /** Null for a block that has not had to move during this drag, and at all other times. */
  shiftOf(id: BlockId): number | 'lifted' | null {
    const frame = this.session?.frames.get(id);
    if (!this.session || !frame) {
      return null;
    }
    if (frame === this.session.source) {
      return 'lifted';
    }
    const shift = shiftOf(frame, this.session.source, this.session.drop);
    if (shift !== 0) {
      this.moved.add(id);
    }
    return this.moved.has(id) ? shift : null;
  }

  lift(stopId: string): void {
    if (this.session) {
      return;
    }
    const frames = this.list.measure();
    const all = [...frames.values()];
    const source = all.find(frame => frame.stopId === stopId);
    const last = all[all.length - 1];
    if (!source || !last) {
      return;
    }
    const { offset, visibleHeight } = this.list;
    const carried = { stopId, top: source.top - offset, height: source.height };
    const drop = findDrop(all, source, 0);
    const lastOffset = Math.max(offset, last.top + last.height - visibleHeight);
    this.session = { frames, source, offsetAtLift: offset, offset, lastOffset, carried, drop };
    haptics.lift();
    this.notify();
    this.follow(Date.now());
  }

  /** `travel` is null when the gesture was interrupted, and the stop goes back. */
  release(stopId: string, travel: number | null): void {
    const { session } = this;
    if (session?.carried.stopId !== stopId) {
      return;
    }
    cancelAnimationFrame(this.nextFrame);
    this.session = null;
    this.moved.clear();
    // Both updates land in one render, so the rows take their new places as their shifts end.
    if (travel !== null) {
      this.onDrop(stopId, this.dropAt(session, travel));
    }
    this.notify();
  }

  private dropAt({ frames, source, offset, offsetAtLift }: Session, travel: number): Drop {
    return findDrop([...frames.values()], source, travel + offset - offsetAtLift);
  }

  private follow(then: number): void {
    const { session } = this;
    if (!session) {
      return;
    }
    const now = Date.now();
    const travel = this.travel.get();
    const centre = session.carried.top + session.source.height / 2 + travel;
    const speed = autoScrollSpeed(centre, this.list.visibleHeight, travel);
    if (speed !== 0) {
      const step = speed * Math.min(now - then, LONGEST_FRAME_MS);
      session.offset = Math.max(0, Math.min(session.lastOffset, session.offset + step));
      this.list.scrollTo(session.offset, false);
    }
    const drop = this.dropAt(session, travel);
    if (drop.gapAt !== session.drop.gapAt) {
      session.drop = drop;
      this.notify();
    }
    this.nextFrame = requestAnimationFrame(() => this.follow(now));
  }
}
