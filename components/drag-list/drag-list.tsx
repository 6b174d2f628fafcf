import { type PropsWithChildren, type ReactElement, createContext, use, useRef } from 'react';

import { StyleSheet, View } from 'react-native';

import { FlashList, type FlashListRef } from '@shopify/flash-list';
import { GestureDetector } from 'react-native-gesture-handler';
import Animated, {
  type SharedValue,
  useAnimatedStyle,
  useReducedMotion,
} from 'react-native-reanimated';

import { RADIUS, RAISED_SHADOW, SPACING } from '@/constants/theme';
import { useColors } from '@/hooks/use-colors';

import { getShiftDirection } from './drag-geometry';
import { type Drag, useDrag } from './use-drag';

const ROW_GAP = SPACING.md;

/** Rows just outside the viewport shift into it during a drag. */
const DRAW_DISTANCE = 400;

const DragContext = createContext<{ drag: Drag; targetIndex: number } | null>(null);

interface DragListProps<Item> {
  items: Item[];
  /** A row calls `startDrag` with its index while the pointer is down on it. */
  renderItem: (item: Item, startDrag: (index: number) => void) => ReactElement;
  onMove: (item: Item, targetIndex: number) => void;
  header: ReactElement;
  emptyState: ReactElement;
  bottomPadding: number;
}

/** A virtualized list whose rows, of any height, can be dragged into another order. */
export function DragList<Item extends { id: string }>(props: DragListProps<Item>) {
  const { items, renderItem, onMove, header, emptyState, bottomPadding } = props;
  const listRef = useRef<FlashListRef<Item>>(null);
  const { gesture, drag, targetIndex, pointerY, startDrag } = useDrag({
    listRef,
    itemCount: items.length,
    bottomPadding,
    onMove: (sourceIndex, index) => items[sourceIndex] && onMove(items[sourceIndex], index),
  });
  const draggedItem = drag && items[drag.sourceIndex];

  return (
    <GestureDetector gesture={gesture} touchAction="pan-y">
      <View collapsable={false} style={styles.container}>
        <DragContext value={drag && { drag, targetIndex }}>
          <FlashList
            ref={listRef}
            data={items}
            keyExtractor={(item) => item.id}
            renderItem={({ item, index }) => (
              <ShiftingRow index={index}>{renderItem(item, startDrag)}</ShiftingRow>
            )}
            ListHeaderComponent={header}
            ListEmptyComponent={emptyState}
            scrollEnabled={drag === null}
            drawDistance={DRAW_DISTANCE}
            maintainVisibleContentPosition={{ disabled: true }}
            contentContainerStyle={{ paddingHorizontal: SPACING.lg, paddingBottom: bottomPadding }}
          />
        </DragContext>
        {drag && draggedItem && (
          <FloatingRow pointerY={pointerY} grabOffset={drag.grabOffset}>
            {renderItem(draggedItem, startDrag)}
          </FloatingRow>
        )}
      </View>
    </GestureDetector>
  );
}

/** The shift is a React style, so a drop resets it in the same commit that reorders the rows. */
function ShiftingRow({ index, children }: PropsWithChildren<{ index: number }>) {
  const state = use(DragContext);
  const isMotionReduced = useReducedMotion();
  const shift = state
    ? getShiftDirection(index, state.drag.sourceIndex, state.targetIndex) * state.drag.height
    : 0;
  return (
    <Animated.View
      style={{
        paddingBottom: ROW_GAP,
        opacity: state?.drag.sourceIndex === index ? 0 : 1,
        transform: [{ translateY: shift }],
        transitionProperty: 'transform',
        transitionDuration: state && !isMotionReduced ? 150 : 0,
      }}
    >
      {children}
    </Animated.View>
  );
}

interface FloatingRowProps extends PropsWithChildren {
  pointerY: SharedValue<number>;
  grabOffset: number;
}

function FloatingRow({ pointerY, grabOffset, children }: FloatingRowProps) {
  const colors = useColors();
  const boxShadow = `0 0 0 1.5px ${colors.primary}, ${RAISED_SHADOW}`;
  const positionStyle = useAnimatedStyle(() => ({
    transform: [{ translateY: pointerY.get() - grabOffset }, { scale: 1.02 }],
  }));
  return (
    <Animated.View aria-hidden style={[styles.floating, { boxShadow }, positionStyle]}>
      {children}
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  container: { flex: 1, overflow: 'hidden' },
  floating: {
    position: 'absolute',
    top: 0,
    left: SPACING.lg,
    right: SPACING.lg,
    borderRadius: RADIUS.md,
    pointerEvents: 'none',
  },
});
