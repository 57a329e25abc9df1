import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { Banner } from '@/components/common/banner';
import { Button } from '@/components/common/button';
import { Field } from '@/components/common/field';
import { Footer } from '@/components/common/footer';
import { OpenSettingsButton } from '@/components/common/open-settings-button';
import { spacing } from '@/constants/spacing';
import { useTranslation } from '@/context/language-context';

import { PHOTO_LIMITS, type PhotoUploads } from './use-photo-uploads';

interface PhotoSourcesProps {
  photoCount: number;
  uploads: PhotoUploads;
  error?: string;
}

/** The buttons that add photos, their limits, and why the latest ones were not added. */
export function PhotoSources({ photoCount, uploads, error }: PhotoSourcesProps): ReactNode {
  const { t } = useTranslation();
  const { failures } = uploads;
  const isFull = photoCount >= PHOTO_LIMITS.count;
  const isDisabled = isFull || uploads.pendingCount > 0;

  return (
    <>
      {failures.length > 0 && (
        <Banner
          tone="bad"
          title={t('catalogue.photos.notAdded', { count: failures.length })}
          message={[...new Set(failures.map((failure) => failure.message))].join(' ')}
        >
          {failures.some((failure) => failure.retryableAsset) && (
            <Button
              size="small"
              variant="outline"
              title={t('common.retry')}
              onPress={uploads.retryUploads}
            />
          )}
          {failures.some((failure) => failure.isCameraDenied) && <OpenSettingsButton />}
        </Banner>
      )}
      <Field
        hint={t(isFull ? 'catalogue.photos.full' : 'catalogue.photos.hint', PHOTO_LIMITS)}
        error={error}
        style={styles.field}
      >
        <Footer>
          <Button
            size="small"
            variant="outline"
            icon="image-plus-outline"
            title={t('catalogue.photos.choose')}
            disabled={isDisabled}
            onPress={() => void uploads.addFromLibrary()}
          />
          <Button
            size="small"
            variant="outline"
            icon="camera-outline"
            title={t('catalogue.photos.take')}
            disabled={isDisabled}
            onPress={() => void uploads.addFromCamera()}
          />
        </Footer>
      </Field>
    </>
  );
}

const styles = StyleSheet.create({
  field: { gap: spacing.sm },
});
