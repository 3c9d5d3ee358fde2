import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { useAddImage } from '@/hooks/useUploads';
import { pickImages } from '@/lib/media/pickImages';
import { THUMBNAIL_MAX_EDGE } from '@/lib/media/prepareImage';

import { Avatar } from '../ui/Avatar';
import { Button, TextButton } from '../ui/Button';
import { Row } from '../ui/Layout';

interface ProfilePhotoFieldProps {
  name: string;
  photoUrl: string | null;
  onChange: (photoUrl: string | null) => void;
}

export function ProfilePhotoField({ name, photoUrl, onChange }: ProfilePhotoFieldProps): ReactNode {
  const { t } = useTranslation();
  const addImage = useAddImage();

  async function choosePhoto(): Promise<void> {
    const [asset] = await pickImages(1);
    if (asset) onChange((await addImage(asset.uri, THUMBNAIL_MAX_EDGE)).uri);
  }

  return (
    <Row gap="lg" wrap>
      <Avatar name={name} photoUrl={photoUrl} size={72} />
      <Button size="small" variant="tinted" icon="image" label={t('account.card.choosePhoto')} onPress={choosePhoto} />
      {photoUrl !== null && <TextButton label={t('common.remove')} color="secondary" onPress={() => onChange(null)} />}
    </Row>
  );
}
