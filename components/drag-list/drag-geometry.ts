export interface RowLayout {
  y: number;
  height: number;
}

const EDGE_SIZE = 96;
const MAX_SCROLL_STEP = 18;

/** Returns the index that a row dragged from `sourceIndex` takes when its top is at `top`. */
export function findTargetIndex(
  getLayout: (index: number) => RowLayout | undefined,
  sourceIndex: number,
  { y: top, height }: RowLayout,
): number {
  const getMiddle = (index: number) => {
    const layout = getLayout(index);
    return layout ? layout.y + layout.height / 2 : NaN;
  };
  // A comparison with NaN is false, which ends each loop at the end of the list.
  let index = sourceIndex;
  while (top + height > getMiddle(index + 1)) index += 1;
  if (index > sourceIndex) return index;
  while (top < getMiddle(index - 1)) index -= 1;
  return index;
}

/** Returns -1 if the row at `index` moves up to make room, 1 if it moves down, and otherwise 0. */
export function getShiftDirection(index: number, sourceIndex: number, targetIndex: number): number {
  if (index > sourceIndex && index <= targetIndex) return -1;
  return index < sourceIndex && index >= targetIndex ? 1 : 0;
}

/** Returns the distance to scroll in one frame. A drag that starts at an edge must move towards it. */
export function getScrollStep(pointerY: number, startY: number, viewportHeight: number): number {
  const toStep = (depth: number) => MAX_SCROLL_STEP * Math.min(1, Math.max(0, depth / EDGE_SIZE));
  if (pointerY > startY) return toStep(pointerY - (viewportHeight - EDGE_SIZE));
  return pointerY < startY ? -toStep(EDGE_SIZE - pointerY) : 0;
}
