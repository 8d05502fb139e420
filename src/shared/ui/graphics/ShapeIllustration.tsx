import Bell from 'lucide-react-native/icons/bell';
import Droplet from 'lucide-react-native/icons/droplet';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { createStyleHook } from '../../theme/createStyleHook';
import type { ShapeColor } from '../../theme/shapes';
import type { IconComponent } from '../icons/Icon';
import { GradientShape } from './GradientShape';

interface ShapeIllustrationProps {
  /** The icon in the large central shape. */
  icon: IconComponent;
  color: ShapeColor;
}

export function ShapeIllustration({ icon, color }: ShapeIllustrationProps): ReactNode {
  const styles = useStyles();

  return (
    <View style={styles.canvas}>
      <GradientShape shape="scallop" color={color} size={112} icon={icon} />
      <View style={styles.topStart}>
        <GradientShape shape="circle" color="orange" size={18} />
      </View>
      <View style={styles.topEnd}>
        <GradientShape shape="square" color="yellow" size={48} icon={Bell} />
      </View>
      <View style={styles.bottomStart}>
        <GradientShape shape="diamond" color="magenta" size={54} icon={Droplet} />
      </View>
      <View style={styles.bottomEnd}>
        <GradientShape shape="triangle" color="teal" size={30} />
      </View>
    </View>
  );
}

const useStyles = createStyleHook(() => ({
  canvas: {
    width: 220,
    height: 144,
    alignSelf: 'center',
    alignItems: 'center',
    justifyContent: 'center',
  },
  topStart: { position: 'absolute', top: 24, start: 22 },
  topEnd: { position: 'absolute', top: 0, end: 5 },
  bottomStart: { position: 'absolute', bottom: 7, start: 0 },
  bottomEnd: { position: 'absolute', bottom: 8, end: 14 },
}));
