import { type RefObject, useEffect, useEffectEvent, useState } from 'react';

import type { FlashListRef } from '@shopify/flash-list';
import { Gesture } from 'react-native-gesture-handler';
import { useSharedValue } from 'react-native-reanimated';

import { useServices } from '@/hooks/use-runtime';

import { findTargetIndex, getScrollStep } from './drag-geometry';

export interface Drag {
  sourceIndex: number;
  height: number;
  /** The pointer's position in the viewport when the drag started. */
  startY: number;
  /** The distance from the top of the row to the pointer. */
  grabOffset: number;
}

interface DragOptions<Item> {
  listRef: RefObject<FlashListRef<Item> | null>;
  itemCount: number;
  bottomPadding: number;
  onMove: (sourceIndex: number, targetIndex: number) => void;
}

/**
 * Tracks one drag. The gesture belongs to the list and not to a row, because auto-scroll recycles the
 * row that was picked up. A row only arms it, through `startDrag`.
 */
export function useDrag<Item>({ listRef, itemCount, bottomPadding, onMove }: DragOptions<Item>) {
  const { playHaptic } = useServices();
  const [drag, setDrag] = useState<Drag | null>(null);
  const [targetIndex, setTargetIndex] = useState(0);
  const pointerY = useSharedValue(0);
  const isPointerDown = useSharedValue(false);
  const isArmed = useSharedValue(false);

  const gesture = Gesture.Pan()
    .manualActivation(true)
    .onTouchesDown((event) => {
      pointerY.set(event.allTouches[0]?.y ?? 0);
      isPointerDown.set(true);
    })
    .onTouchesMove((event, stateManager) => {
      if (!isArmed.get()) return;
      pointerY.set(event.allTouches[0]?.y ?? 0);
      stateManager.activate();
    })
    .onFinalize(() => {
      isPointerDown.set(false);
      isArmed.set(false);
    });

  function startDrag(sourceIndex: number) {
    const list = listRef.current;
    const layout = list?.getLayout(sourceIndex);
    if (!list || !layout || !isPointerDown.get()) return;

    const rowTop = list.getFirstItemOffset() + layout.y - list.getAbsoluteLastScrollOffset();
    const startY = pointerY.get();
    isArmed.set(true);
    setDrag({ sourceIndex, height: layout.height, startY, grabOffset: startY - rowTop });
    setTargetIndex(sourceIndex);
    playHaptic('pickup');
  }

  /** Scrolls near the edges and follows the pointer. Returns the new offset, or null after a drop. */
  const advanceFrame = useEffectEvent((activeDrag: Drag, previousOffset: number) => {
    const list = listRef.current;
    if (!list) return null;
    const { sourceIndex, height, startY, grabOffset } = activeDrag;
    const viewportHeight = list.getWindowSize().height;
    const contentHeight =
      list.getFirstItemOffset() + list.getChildContainerDimensions().height + bottomPadding;

    const step = getScrollStep(pointerY.get(), startY, viewportHeight);
    const offset = Math.max(0, Math.min(previousOffset + step, contentHeight - viewportHeight));
    if (offset !== previousOffset) list.scrollToOffset({ offset, animated: false });

    const y = offset + pointerY.get() - grabOffset - list.getFirstItemOffset();
    const getLayout = (index: number) =>
      index >= 0 && index < itemCount ? list.getLayout(index) : undefined;
    const index = findTargetIndex(getLayout, sourceIndex, { y, height });
    setTargetIndex(index);
    if (isPointerDown.get()) return offset;

    isArmed.set(false);
    setDrag(null);
    playHaptic('drop');
    onMove(sourceIndex, index);
    return null;
  });

  useEffect(() => {
    if (!drag) return;
    let frameId = 0;
    const requestFrame = (offset: number | null) => {
      if (offset === null) return;
      frameId = requestAnimationFrame(() => requestFrame(advanceFrame(drag, offset)));
    };
    requestFrame(listRef.current?.getAbsoluteLastScrollOffset() ?? 0);
    return () => cancelAnimationFrame(frameId);
  }, [drag, listRef]);

  return { gesture, drag, targetIndex, pointerY, startDrag };
}
