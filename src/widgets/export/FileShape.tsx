import FileLock from 'lucide-react-native/icons/file-lock';
import FileSpreadsheet from 'lucide-react-native/icons/file-spreadsheet';
import HeartPulse from 'lucide-react-native/icons/heart-pulse';
import Pill from 'lucide-react-native/icons/pill';
import Stethoscope from 'lucide-react-native/icons/stethoscope';
import type { ReactNode } from 'react';

import { GradientShape } from '../../shared/ui/graphics/GradientShape';

const FILE_APPEARANCES = {
  backup: { shape: 'scallop', color: 'indigo', icon: FileLock },
  report: { shape: 'square', color: 'blue', icon: Stethoscope },
  doses: { shape: 'hexagon', color: 'teal', icon: Pill },
  readings: { shape: 'circle', color: 'red', icon: HeartPulse },
  import: { shape: 'square', color: 'teal', icon: FileSpreadsheet },
} as const;

export type FileKind = keyof typeof FILE_APPEARANCES;

interface FileShapeProps {
  kind: FileKind;
}

export function FileShape({ kind }: FileShapeProps): ReactNode {
  return <GradientShape {...FILE_APPEARANCES[kind]} />;
}
