import type { ReactNode } from 'react';
import { View } from 'react-native';

import type { DiffFile } from '@/domain/content-schema';
import { createStylesHook } from '@/hooks/create-styles-hook';

import { FileHeader } from './file-header';

interface FileSectionProps {
  file: DiffFile;
  children: ReactNode;
}

/** One file of an edge-to-edge diff. */
export function FileSection({ file, children }: FileSectionProps): ReactNode {
  const styles = useStyles();
  return (
    <View style={styles.section}>
      <FileHeader file={file} />
      {children}
    </View>
  );
}

const useStyles = createStylesHook((colors) => ({
  section: {
    borderTopWidth: 1,
    borderBottomWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
}));
