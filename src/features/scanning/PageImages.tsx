import ImageOff from 'lucide-react-native/icons/image-off';
import { useMemo, type ReactElement, type ReactNode } from 'react';
import { Image, StyleSheet, View, type DimensionValue, type ViewStyle } from 'react-native';

import type { ScanPage } from '@/domain/entities/scanPage';
import type { NameIndex } from '@/domain/privacy/createNameIndex';
import { findNameRegions } from '@/domain/scanning/findNameRegions';
import { getHeaderPreviewRegion } from '@/domain/scanning/pageHeader';
import { getAnalyzedPage, getHeaderHeightRatio } from '@/domain/scanning/scanPageEdits';
import type { AnalyzedPage, PageRegion } from '@/domain/scanning/types';
import { useServices } from '@/services/ServicesContext';
import { Icon } from '@/ui/Icon';
import { createStylesHook, RADII } from '@/ui/theme';

import type { ScanSession } from './useScanSession';

const HEADER_ASPECT_RATIO = 3;

export function formatCssPercent(ratio: number): DimensionValue {
  return `${ratio * 100}%`;
}

function getRegionStyle({ x, y, width, height }: PageRegion): ViewStyle {
  return {
    position: 'absolute',
    left: formatCssPercent(x),
    top: formatCssPercent(y),
    width: formatCssPercent(width),
    height: formatCssPercent(height),
  };
}

/** Returns the regions that `createOutboundImage` redacts by itself. */
export function useNameRegions(page: ScanPage, nameIndex: NameIndex): PageRegion[] {
  return useMemo(() => {
    const analyzedPage = getAnalyzedPage(page);
    return analyzedPage ? findNameRegions(analyzedPage, nameIndex) : [];
  }, [page, nameIndex]);
}

/** Fills its parent with a stored image, decoded at the displayed size. */
export function PageImage(props: { fileName: string; fit?: 'stretch' | 'cover' }): ReactElement {
  const { fileName, fit = 'stretch' } = props;
  const { pageImageStore } = useServices();
  const source = useMemo(
    () => ({ uri: pageImageStore.getImageUri(fileName) }),
    [pageImageStore, fileName],
  );
  return <Image source={source} resizeMode={fit} resizeMethod="resize" style={useStyles().image} />;
}

export function RedactionBoxes({ regions }: { regions: PageRegion[] }): ReactElement {
  const styles = useStyles();
  return (
    <View style={styles.overlay}>
      {regions.map((region, index) => (
        <View key={index} style={[getRegionStyle(region), styles.redaction]} />
      ))}
    </View>
  );
}

interface PageCropProps {
  page: AnalyzedPage;
  region: PageRegion;
  /** Positioned on the whole page. */
  children?: ReactNode;
}

/** Displays `region` of a page at the parent's width. */
function PageCrop({ page, region, children }: PageCropProps): ReactElement {
  const aspectRatio = (region.width * page.width) / (region.height * page.height);
  const pageRegion = {
    x: -region.x / region.width,
    y: -region.y / region.height,
    width: 1 / region.width,
    height: 1 / region.height,
  };
  return (
    <View style={{ width: '100%', aspectRatio, overflow: 'hidden' }}>
      <View style={getRegionStyle(pageRegion)}>
        <PageImage fileName={page.fileName} />
        {children}
      </View>
    </View>
  );
}

interface PagePreviewProps {
  session: ScanSession;
  page: ScanPage;
}

/** The page as it is sent: without its header, and with every redaction. */
export function OutboundPreview({ session, page }: PagePreviewProps): ReactElement | null {
  const styles = useStyles();
  const nameRegions = useNameRegions(page, session.nameIndex);
  const analyzedPage = getAnalyzedPage(page);
  const ratio = getHeaderHeightRatio(page, session.assignment);
  if (analyzedPage === null) return null;
  return (
    <View style={styles.frame}>
      <PageCrop page={analyzedPage} region={{ x: 0, y: ratio, width: 1, height: 1 - ratio }}>
        <RedactionBoxes regions={[...nameRegions, ...page.manualRegions]} />
      </PageCrop>
    </View>
  );
}

/** The written part of the header, for comparison with the matched name. */
export function HeaderPreview({ session, page }: PagePreviewProps): ReactElement {
  const styles = useStyles();
  const analyzedPage = getAnalyzedPage(page);
  const ratio = getHeaderHeightRatio(page, session.assignment);
  return (
    <View aria-hidden style={[styles.frame, styles.headerFrame]}>
      {analyzedPage ? (
        <PageCrop
          page={analyzedPage}
          region={getHeaderPreviewRegion(analyzedPage, ratio, HEADER_ASPECT_RATIO)}
        />
      ) : (
        <Icon icon={ImageOff} color="textSecondary" />
      )}
    </View>
  );
}

const useStyles = createStylesHook((colors) => ({
  image: { position: 'absolute', width: '100%', height: '100%' },
  overlay: { ...StyleSheet.absoluteFill, pointerEvents: 'none' },
  redaction: { backgroundColor: 'black' },
  frame: {
    overflow: 'hidden',
    borderWidth: 1,
    borderRadius: RADII.badge,
    borderColor: colors.border,
    backgroundColor: colors.surfaceMuted,
  },
  headerFrame: {
    width: '38%',
    maxWidth: 180,
    aspectRatio: HEADER_ASPECT_RATIO,
    alignItems: 'center',
    justifyContent: 'center',
  },
}));
