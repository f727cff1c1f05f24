import { useRef, type ReactElement } from 'react';
import { ScrollView, View } from 'react-native';

import type { ScanPage } from '@/domain/entities/scanPage';
import { Text } from '@/ui/Text';
import { createStylesHook, RADII, SPACING } from '@/ui/theme';
import { Touchable } from '@/ui/Touchable';

import { PageImage } from './PageImages';

interface PageStripProps {
  pages: ScanPage[];
  selectedPageId?: string;
  onSelect: (page: ScanPage) => void;
}

/** Numbered thumbnails, scrolled to the newest. */
export function PageStrip({ pages, selectedPageId, onSelect }: PageStripProps): ReactElement {
  const styles = useStyles();
  const scrollRef = useRef<ScrollView>(null);
  return (
    <ScrollView
      ref={scrollRef}
      horizontal
      showsHorizontalScrollIndicator={false}
      onContentSizeChange={() => scrollRef.current?.scrollToEnd()}
      style={styles.strip}
      contentContainerStyle={styles.content}
    >
      {pages.map((page, index) => (
        <Touchable
          key={page.id}
          aria-label={`Page ${index + 1}`}
          aria-selected={page.id === selectedPageId}
          onPress={() => onSelect(page)}
          style={[styles.thumbnail, page.id === selectedPageId && styles.selectedThumbnail]}
        >
          <PageImage fileName={page.imageFileName} fit="cover" />
          <View style={styles.number}>
            <Text variant="badge" color="onAccent" allowFontScaling={false} isTabular>
              {index + 1}
            </Text>
          </View>
        </Touchable>
      ))}
    </ScrollView>
  );
}

const useStyles = createStylesHook((colors) => ({
  strip: { flexGrow: 0, flexShrink: 0, height: 56 },
  content: { gap: SPACING.sm },
  thumbnail: {
    width: 44,
    height: 56,
    alignItems: 'flex-end',
    justifyContent: 'flex-end',
    overflow: 'hidden',
    borderWidth: 2,
    borderRadius: RADII.badge,
    borderColor: colors.border,
  },
  selectedThumbnail: { borderColor: colors.accent },
  number: {
    paddingHorizontal: SPACING.xs,
    borderTopLeftRadius: SPACING.xs,
    backgroundColor: colors.accent,
  },
}));
