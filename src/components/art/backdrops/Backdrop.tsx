import type {BackdropId, BackdropLayer} from '../../../types/backdrop';

interface BackdropProps {
  backdropId: BackdropId;
  /** Draws one layer alone, for parallax. Without it the whole picture is drawn. */
  layer?: BackdropLayer;
}

/** Covers its parent, absolutely positioned. */
export function Backdrop(_props: BackdropProps) {
  return null;
}
