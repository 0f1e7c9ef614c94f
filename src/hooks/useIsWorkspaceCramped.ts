import {useWindowDimensions} from 'react-native';
import {useMetrics} from './useMetrics';
import {useSafePadding} from './useSafePadding';

/** The smallest padded area in which Workspace gives every drawing grid 44 pt cells. */
const MIN_AREA = {width: 655, height: 363};

/** Whether a drawing grid needs CompactWorkspace. */
export function useIsWorkspaceCramped(): boolean {
  const {width, height, isPhone, isPortrait} = useMetrics();
  const {paddingTop, paddingRight, paddingBottom, paddingLeft} =
    useSafePadding();
  const {fontScale} = useWindowDimensions();
  const isSmall =
    width - paddingLeft - paddingRight < MIN_AREA.width ||
    height - paddingTop - paddingBottom < MIN_AREA.height;
  return isPhone && !isPortrait && (isSmall || fontScale > 1);
}
