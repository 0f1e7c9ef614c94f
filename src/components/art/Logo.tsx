import {View} from 'react-native';

interface LogoProps {
  /** The height of the layout box, whose width is 3.6 times it. */
  height: number;
}

export function Logo({height}: LogoProps) {
  return <View style={{height, width: height * 3.6}} />;
}
