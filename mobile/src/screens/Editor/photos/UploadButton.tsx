import { creditsSchema, LIMITS, type Photo } from '@trip-planner/rules';
import { useState, type ReactElement } from 'react';
import { Image, StyleSheet } from 'react-native';
import { failureMessage } from '../../../api/client';
import { useUploadPhoto } from '../../../api/editor';
import { Button, Field, Notice, Sheet, showToast } from '../../../components/ui';
import { pickPhoto, type PickedPhoto } from '../../../lib/photoPicker';
import { useSchemaForm } from '../../../lib/useSchemaForm';
import { radius } from '../../../theme';

const TOO_LARGE = `Choose a photo of at most ${LIMITS.photoBytes / 1024 ** 2} MB.`;

interface UploadButtonProps {
  /** Left out for a post's cover. */
  attractionId?: string;
  onUploaded: (photo: Photo) => void;
}

/** Picks a photo and asks whose it is. The credits stay filled in for the next one. */
export function UploadButton({ attractionId, onUploaded }: UploadButtonProps): ReactElement {
  const upload = useUploadPhoto();
  const [picked, setPicked] = useState<PickedPhoto>();
  const form = useSchemaForm(
    creditsSchema,
    { credit: '', licence: '', source: '' },
    async credits => {
      if (picked) {
        onUploaded(await upload(picked, { ...credits, attractionId }));
        setPicked(undefined);
      }
    },
  );

  async function pick(): Promise<void> {
    try {
      const photo = await pickPhoto();
      if (photo && photo.bytes > LIMITS.photoBytes) {
        showToast({ message: TOO_LARGE });
      } else {
        form.clearErrors();
        setPicked(photo);
      }
    } catch {
      showToast({ message: 'The photo library could not be opened.' });
    }
  }

  const footer = (
    <>
      {form.failure ? <Notice color="danger" message={failureMessage(form.failure)} /> : null}
      <Button label="Upload" busy={form.submitting} onPress={form.submit} />
    </>
  );
  return (
    <>
      <Button variant="secondary" icon="image-outline" label="Upload a photo" onPress={pick} />
      {picked && (
        <Sheet title="Whose photo is this?" onClose={() => setPicked(undefined)} footer={footer}>
          <Image aria-hidden source={{ uri: picked.uri }} style={styles.preview} />
          <Field label="Credit" hint="Who took it." {...form.field('credit')} />
          <Field label="Licence" hint="Such as CC BY-SA 4.0." {...form.field('licence')} />
          <Field
            label="Source"
            hint="Optional. The page that it came from."
            inputMode="url"
            autoCapitalize="none"
            autoCorrect={false}
            {...form.field('source')}
          />
        </Sheet>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  preview: { height: 140, borderRadius: radius.card },
});
