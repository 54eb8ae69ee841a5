import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { useCities } from '../../../api/catalog';
import { PostCover } from '../../../components/blog/PostCover';
import { Button, Section } from '../../../components/ui';
import { radius } from '../../../theme';
import { ChoiceField } from '../ChoiceField';
import { UploadButton } from '../photos/UploadButton';
import type { Cover } from './usePostForm';

interface CoverFieldsProps {
  cover: Cover;
  onChange: (cover: Cover) => void;
}

export function CoverFields({ cover, onChange }: CoverFieldsProps): ReactElement {
  const { data: cities } = useCities();
  return (
    <Section label="Cover">
      <PostCover post={cover} style={styles.cover} />
      <UploadButton onUploaded={photo => onChange({ ...cover, coverUrl: photo.url })} />
      {cover.coverUrl ? (
        <Button
          variant="plain"
          label="Use a drawing instead"
          onPress={() => onChange({ ...cover, coverUrl: null })}
        />
      ) : (
        <ChoiceField
          label="Or the drawing of a city"
          choices={cities}
          value={cover.cityId}
          onChange={cityId => onChange({ ...cover, cityId })}
        />
      )}
    </Section>
  );
}

const styles = StyleSheet.create({
  cover: { aspectRatio: 2, borderRadius: radius.sheet },
});
