import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { spacing } from '@/constants/tokens';
import type { Listing } from '@/domain/listings/listing';

import { CheckMark } from '../ui/CheckMark';
import { Row } from '../ui/Layout';
import { Photo } from '../ui/Photo';
import { Sheet, type SheetProps } from '../ui/Sheet';
import { Touchable } from '../ui/Touchable';

interface CoverPickerSheetProps extends SheetProps {
  listing: Listing;
  coverIndex: number;
  onSelect: (index: number) => void;
}

/** Picks one of the listing's photos and closes. */
export function CoverPickerSheet({ listing, coverIndex, onSelect, ...sheet }: CoverPickerSheetProps): ReactNode {
  const { t } = useTranslation();

  function selectPhoto(index: number): void {
    sheet.onClose();
    onSelect(index);
  }

  return (
    <Sheet {...sheet}>
      <Row wrap style={styles.grid}>
        {listing.photoUrls.map((url, index) => (
          <Touchable
            key={url}
            label={t('poster.photoNumber', { number: index + 1 })}
            aria-selected={index === coverIndex}
            onPress={() => selectPhoto(index)}
            style={styles.cell}
          >
            <Photo uri={listing.thumbnailUrls[index] ?? url} style={styles.photo}>
              {index === coverIndex && (
                <View style={styles.checkMark}>
                  <CheckMark isChecked />
                </View>
              )}
            </Photo>
          </Touchable>
        ))}
      </Row>
    </Sheet>
  );
}

const styles = StyleSheet.create({
  grid: { margin: -spacing.xs },
  cell: { width: '33.33%', padding: spacing.xs },
  photo: { aspectRatio: 4 / 3 },
  checkMark: { position: 'absolute', top: spacing.xs, right: spacing.xs },
});
