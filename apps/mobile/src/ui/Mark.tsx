import Svg, { Circle, Path } from 'react-native-svg';

import { useColors } from './theme';

/** The app's mark, as in assets/icon.svg: a T with a coin at its foot. */
export function Mark({ size = 64 }: { size?: number }) {
  const colors = useColors();
  return (
    <Svg aria-hidden width={size} height={size} viewBox="0 0 100 100">
      <Path d="M4 4h84v24H58v68H34V28H4z" fill={colors.ink} />
      <Circle cx={81} cy={81} r={15} fill={colors.live} />
    </Svg>
  );
}
