import {useEffect, useMemo, type ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';
import {GestureDetector} from 'react-native-gesture-handler';
import {
  useDragGesture,
  type DragHandlers,
} from '../../../../hooks/useDragGesture';
import {DragStateContext} from '../../../../hooks/useDragState';
import type {BoardProps} from '../../../../types/board';

interface DragSurfaceProps extends DragHandlers {
  board: Omit<BoardProps<unknown, unknown>, 'onChangeDraft'>;
  background: ReactNode;
  /** Returns the SnapPreview of a piece. */
  renderPreview(pieceIndex: number): ReactNode;
  /** One DragSprite for each piece. */
  sprites: ReactNode;
  /** The top layer: tap areas, buttons and overlays. Screen readers see only this layer. */
  children: ReactNode;
}

/** The root of a board with draggable pieces. All positions are in its coordinates. */
export function DragSurface({
  board: {width, height, draft, marking, isLocked},
  background,
  renderPreview,
  sprites,
  children,
  ...handlers
}: DragSurfaceProps) {
  const {
    gesture,
    drag,
    lastDraggedIndex,
    previewIndex,
    isTouchConsumedRef,
    cancelDrag,
    isPressSuppressed,
  } = useDragGesture(handlers, !isLocked);
  const dragState = useMemo(
    () => ({
      drag,
      lastDraggedIndex,
      isLocked,
      isTouchConsumedRef,
      isPressSuppressed,
    }),
    [drag, lastDraggedIndex, isLocked, isTouchConsumedRef, isPressSuppressed],
  );

  // The draft changes only on a drop, so a cancelled drag cannot lose or double a piece.
  useEffect(cancelDrag, [cancelDrag, width, height, draft, marking, isLocked]);

  return (
    <DragStateContext value={dragState}>
      <GestureDetector gesture={gesture}>
        <View collapsable={false} style={{width, height}}>
          <View
            aria-hidden
            collapsable={false}
            style={[StyleSheet.absoluteFill, styles.artwork]}>
            {background}
            {previewIndex !== null && renderPreview(previewIndex)}
            {sprites}
          </View>
          {children}
        </View>
      </GestureDetector>
    </DragStateContext>
  );
}

const styles = StyleSheet.create({
  artwork: {pointerEvents: 'none'},
});
