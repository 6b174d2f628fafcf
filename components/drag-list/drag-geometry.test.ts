import { findTargetIndex, getScrollStep, getShiftDirection } from './drag-geometry';

describe('findTargetIndex', () => {
  // The middles are at 50, 250, 450 and 550.
  const layouts = [
    { y: 0, height: 100 },
    { y: 100, height: 300 },
    { y: 400, height: 100 },
    { y: 500, height: 100 },
  ];
  const getLayout = (index: number) => layouts[index];

  it.each(layouts.map((layout, index) => ({ layout, index })))(
    'keeps row $index at its index until it moves',
    ({ layout, index }) => {
      expect(findTargetIndex(getLayout, index, layout)).toBe(index);
    },
  );

  it('passes a taller row when the bottom edge crosses its middle', () => {
    expect(findTargetIndex(getLayout, 0, { y: 150, height: 100 })).toBe(0);
    expect(findTargetIndex(getLayout, 0, { y: 151, height: 100 })).toBe(1);
  });

  it('passes a shorter row when the top edge crosses its middle', () => {
    expect(findTargetIndex(getLayout, 1, { y: 50, height: 300 })).toBe(1);
    expect(findTargetIndex(getLayout, 1, { y: 49, height: 300 })).toBe(0);
  });

  it('stops at both ends of the list', () => {
    expect(findTargetIndex(getLayout, 2, { y: -5000, height: 100 })).toBe(0);
    expect(findTargetIndex(getLayout, 0, { y: 5000, height: 100 })).toBe(3);
  });
});

it.each([
  { sourceIndex: 1, targetIndex: 3, expected: [0, 0, -1, -1, 0] },
  { sourceIndex: 3, targetIndex: 1, expected: [0, 1, 1, 0, 0] },
  { sourceIndex: 2, targetIndex: 2, expected: [0, 0, 0, 0, 0] },
])(
  'getShiftDirection shifts only the rows passed from $sourceIndex to $targetIndex',
  ({ sourceIndex, targetIndex, expected }) => {
    const directions = expected.map((_, index) =>
      getShiftDirection(index, sourceIndex, targetIndex),
    );
    expect(directions).toEqual(expected);
  },
);

describe('getScrollStep', () => {
  const viewportHeight = 800;
  const getStep = (pointerY: number, startY = 400) =>
    getScrollStep(pointerY, startY, viewportHeight);

  it.each([200, 400, 600])('is zero away from the edges, at %i', (pointerY) => {
    expect(getStep(pointerY)).toBeCloseTo(0);
  });

  it('grows towards the bottom edge', () => {
    expect(getStep(750)).toBeGreaterThan(0);
    expect(getStep(790)).toBeGreaterThan(getStep(750));
  });

  it('is mirrored at the top edge', () => {
    expect(getStep(50)).toBe(-getStep(750));
  });

  it('does not grow beyond the viewport', () => {
    expect(getStep(2000)).toBe(getStep(viewportHeight));
  });

  it('is zero for a drag that starts at an edge and moves away from it', () => {
    expect(getStep(770, 780)).toBeCloseTo(0);
  });
});
