import type { ReactNode } from 'react';
import { View } from 'react-native';

import { SPACING } from '@/constants/layout';
import type { DiffFile } from '@/domain/content-schema';
import { countLinesOfKind, getFileName } from '@/domain/diff';
import { createStylesHook } from '@/hooks/create-styles-hook';

import { Icon } from '../ui/icon';
import { Text } from '../ui/text';

/** A longer file name, such as a migration's, leaves no room for a readable directory. */
const MAX_NAME_LENGTH_WITH_DIRECTORY = 32;

interface FileHeaderProps {
  file: DiffFile;
}

/** When the path is too long, the directory is truncated and the file name stays whole. */
export function FileHeader({ file: { path, lines } }: FileHeaderProps): ReactNode {
  const styles = useStyles();
  const fileName = getFileName(path);
  const addedCount = countLinesOfKind(lines, 'add');
  const removedCount = countLinesOfKind(lines, 'del');
  const isUnchanged = addedCount + removedCount === 0;
  const summary = isUnchanged ? 'unchanged' : `${addedCount} added, ${removedCount} removed`;

  return (
    <View accessible role="heading" aria-label={`${path}, ${summary}`} style={styles.header}>
      <Icon name="file-code" size={14} />
      <View style={styles.path}>
        <Text
          variant="codeCaption"
          color="textMuted"
          numberOfLines={1}
          ellipsizeMode="head"
          style={styles.directory}
        >
          {fileName.length <= MAX_NAME_LENGTH_WITH_DIRECTORY && path.slice(0, -fileName.length)}
        </Text>
        <Text variant="codeCaption" style={styles.fileName}>
          {fileName}
        </Text>
      </View>
      {isUnchanged ? (
        <Text variant="badge" color="textMuted">
          Unchanged
        </Text>
      ) : (
        <Text variant="codeCaption" color="success">
          +{addedCount}{' '}
          <Text variant="codeCaption" color="danger">
            −{removedCount}
          </Text>
        </Text>
      )}
    </View>
  );
}

const useStyles = createStylesHook((colors) => ({
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.smallGap,
    paddingHorizontal: SPACING.gap,
    paddingVertical: SPACING.smallGap,
    borderBottomWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  path: { flex: 1, flexDirection: 'row' },
  directory: { flexShrink: 1 },
  fileName: { maxWidth: '100%', flexShrink: 0 },
}));
