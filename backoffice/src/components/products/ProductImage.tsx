import { Avatar } from '@mantine/core';
import { mdiImageOutline } from '@mdi/js';
import { getProductImageUrl } from '@sorrel/domain';
import type { ReactElement } from 'react';
import { useServices } from '../../context/ServicesContext';
import { Icon } from '../Icon';

interface ProductImageProps {
  imageId: string | null;
  /** Replaces the stored image while a new one is unsaved. */
  previewUrl?: string | null;
  size: number;
  alt?: string;
}

export function ProductImage({
  imageId,
  previewUrl,
  size,
  alt = '',
}: ProductImageProps): ReactElement {
  const { functionsBaseUrl } = useServices();
  const storedUrl =
    imageId === null ? null : getProductImageUrl(functionsBaseUrl, imageId);
  return (
    <Avatar src={previewUrl ?? storedUrl} alt={alt} size={size} radius="md">
      <Icon path={mdiImageOutline} size={size / 2} />
    </Avatar>
  );
}
