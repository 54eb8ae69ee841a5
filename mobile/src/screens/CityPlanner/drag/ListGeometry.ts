import { createRef } from 'react';
import type { ScrollView, View } from 'react-native';
import type { Frame, Zone } from './dropTarget';

export interface BlockId {
  zone: Zone;
  stopId?: string;
}

/** Measures the list's blocks on demand, since their heights follow their text and the text size. */
export class ListGeometry {
  readonly scroller = createRef<ScrollView>();
  readonly content = createRef<View>();
  offset = 0;
  visibleHeight = 0;
  private readonly blocks = new Map<BlockId, View>();

  register(id: BlockId, view: View): () => void {
    this.blocks.set(id, view);
    return () => this.blocks.delete(id);
  }

  holds(zone: Zone): boolean {
    return [...this.blocks.keys()].some(id => id.zone === zone);
  }

  /** From top to bottom. */
  measure(wanted: (id: BlockId) => boolean = () => true): Map<BlockId, Frame> {
    const origin = this.content.current?.getBoundingClientRect().top ?? 0;
    const frames = [...this.blocks]
      .filter(([id]) => wanted(id))
      .map(([id, view]): [BlockId, Frame] => {
        const { top, height } = view.getBoundingClientRect();
        return [id, { zone: id.zone, stopId: id.stopId, top: top - origin, height }];
      });
    return new Map(frames.sort(([, a], [, b]) => a.top - b.top));
  }

  scrollTo(offset: number, animated: boolean): void {
    this.scroller.current?.scrollTo({ y: offset, animated });
  }

  /** The zone that fills the upper part of the view. */
  zoneInView(): Zone | undefined {
    const line = this.offset + Math.min(this.visibleHeight / 3, 120);
    const edges = [...this.measure(id => !id.stopId).values()];
    return (edges.filter(frame => frame.top <= line).pop() ?? edges[0])?.zone;
  }
}
