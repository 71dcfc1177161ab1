import type { ReactElement } from 'react';
import { Image } from 'react-native';

const SIZE = { width: 72, height: 72, borderRadius: 18 };

export function AppMark(): ReactElement {
  return <Image aria-hidden alt="" source={require('../../assets/icon.png')} style={SIZE} />;
}
